import { Search, Truck } from "lucide-react";

import { TextField } from "@/components/ui/field";
import { NothingHere } from "@/components/ui/nothing-here";

import { FilterChoice, SearchBox, useUrlFilter } from "../components/filters";
import { Screen } from "../layout/screen";
import { JobsTable, NewJobButton } from "./jobs-table";

const VIEWS = { live: "Live", active: "With a truck", ended: "Ended", all: "All" };
// Without a limit, the browser's box takes a year of six figures.
const LAST_DATE = "2999-12-31";

/** A year that is still being typed reads as 0002 or 0020. */
const wholeDate = (date) => (date >= "2000" ? date : "");

export function JobsScreen() {
  const [view, setView] = useUrlFilter("view", "live");
  const [q, setQ] = useUrlFilter("q");
  const [from, setFrom] = useUrlFilter("from");
  const [to, setTo] = useUrlFilter("to");
  const search = { q, from: wholeDate(from), to: wholeDate(to) };
  const isSearching = Object.values(search).some(Boolean);

  function showView(chosen) {
    for (const set of [setQ, setFrom, setTo]) set("");
    setView(chosen);
  }

  return (
    <Screen title="Jobs" actions={<NewJobButton />}>
      <div className="filters">
        <FilterChoice labels={VIEWS} value={isSearching ? "all" : view} onChange={showView} />
        <SearchBox
          label="Find a job"
          placeholder="Name, plate, reference or phone"
          value={q}
          onSearch={setQ}
        />
        <div className="cluster">
          <TextField label="Booked from" type="date" max={LAST_DATE} value={from} onChange={setFrom} />
          <TextField label="Booked until" type="date" max={LAST_DATE} value={to} onChange={setTo} />
        </div>
      </div>
      <JobsTable
        label="Jobs"
        filters={isSearching ? { view: "all", ...search } : { view }}
        empty={
          isSearching ? (
            <NothingHere icon={Search} title="No job matches that">
              Type part of a name or plate, or a whole reference or phone number, and check the dates.
            </NothingHere>
          ) : (
            <NothingHere icon={Truck} title="No jobs here">
              Press New job when a customer rings.
            </NothingHere>
          )
        }
      />
    </Screen>
  );
}
