import { Truck } from "lucide-react";

import { NothingHere } from "@/components/ui/nothing-here";

import { JobsTable, NewJobButton } from "../jobs/jobs-table";
import { Screen } from "../layout/screen";
import { jobsQuery, overviewQuery } from "../queries/jobs";
import { AttentionPanel } from "./attention-panel";
import { JobTally } from "./job-tally";
import { TrucksMap } from "./trucks-map";
import "./overview.css";

const liveJobsQuery = (filters) => (filters.before ? jobsQuery(filters) : overviewQuery);

export function OverviewScreen() {
  return (
    <Screen title="Overview" actions={<NewJobButton />}>
      <JobTally />
      <div className="overview-pair">
        <AttentionPanel />
        <TrucksMap />
      </div>
      <div className="stack">
        <h2>Live jobs</h2>
        <JobsTable
          label="Live jobs"
          queryFor={liveJobsQuery}
          filters={{ view: "live" }}
          empty={
            <NothingHere icon={Truck} title="No live jobs">
              Press New job when a customer rings.
            </NothingHere>
          }
        />
      </div>
    </Screen>
  );
}
