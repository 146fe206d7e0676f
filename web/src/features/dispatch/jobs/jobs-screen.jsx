import { Search, Truck } from "lucide-react";

import { NothingHere } from "@/components/ui/nothing-here";

import { FilterChoice, SearchBox, useUrlFilter } from "../components/filters";
import { Screen } from "../layout/screen";
import { JobsTable, NewJobButton } from "./jobs-table";

const VIEWS = { live: "Live", active: "With a truck", ended: "Ended", all: "All" };

export function JobsScreen() {
  const [view, setView] = useUrlFilter("view", "live");
  const [q, setQ] = useUrlFilter("q");

  function showView(chosen) {
    setQ("");
    setView(chosen);
  }

  return (
    <Screen title="Jobs" actions={<NewJobButton />}>
      <div className="filters">
        <FilterChoice labels={VIEWS} value={q ? "all" : view} onChange={showView} />
        <SearchBox
          label="Find a job"
          placeholder="Reference, registration or phone"
          value={q}
          onSearch={setQ}
        />
      </div>
      <JobsTable
        label="Jobs"
        filters={q ? { view: "all", q } : { view }}
        empty={
          q ? (
            <NothingHere icon={Search} title="No job matches that">
              Type the whole reference, registration or customer's phone number.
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
