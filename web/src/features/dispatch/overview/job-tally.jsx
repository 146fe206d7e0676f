import { isActiveStatus } from "@recovery/common/rules/job-steps";
import { groupThousands } from "@recovery/common/rules/money";

import { useLiveJobs } from "../queries/jobs";

const STAGES = [
  { label: "Need a truck", tone: "good", holds: (status) => !isActiveStatus(status) },
  { label: "Truck coming", tone: "info", holds: (status) => status === "accepted" || status === "enRoute" },
  { label: "Truck arrived", tone: "info", holds: (status) => status === "arrived" },
  { label: "Loaded", tone: "info", holds: (status) => status === "loaded" },
];

/** How many live jobs are at each stage, in the colours of their markers on the map. */
export function JobTally() {
  const jobs = useLiveJobs();
  return (
    <section aria-label="Live jobs by stage">
      <dl className="job-tally">
        {STAGES.map(({ label, tone, holds }) => (
          <div key={label} className="panel" data-tone={tone}>
            <dt className="muted">{label}</dt>
            <dd>{jobs ? groupThousands(jobs.filter(({ status }) => holds(status)).length) : "…"}</dd>
          </div>
        ))}
      </dl>
    </section>
  );
}
