import { Search, Truck } from "lucide-react";

import { NothingHere } from "@/components/ui/nothing-here";

import { DateFilter, FilterChoice, SearchBox, useUrlFilter, wholeDate } from "../components/filters";
import { Screen } from "../layout/screen";
import { JobsTable, NewJobButton } from "./jobs-table";

const VIEWS = { live: "Live", active: "With a truck", ended: "Ended", all: "All" };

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
          <DateFilter label="Booked from" value={from} onChange={setFrom} />
          <DateFilter label="Booked until" value={to} onChange={setTo} />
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
