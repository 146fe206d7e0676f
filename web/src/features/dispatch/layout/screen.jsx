import { useJobAlarms } from "../alarms/job-alarms";
import { describeAttention } from "../overview/attention";
import { useWaitingCalls } from "../support/waiting-calls";

/** A section's heading and body. The tab's title counts calls and ringing jobs, for staff in another tab. */
export function Screen({ title, lead, actions, children }) {
  const alarms = useJobAlarms();
  const waiting = useWaitingCalls().filter((call) => call.status === "open").length + alarms.length;
  const subject = alarms.length > 0 ? describeAttention(alarms[0].kind).title : title;
  return (
    <div className="screen">
      <title>{`${waiting ? `(${waiting}) ` : ""}${subject} · Back office`}</title>
      <div className="screen-head">
        <div>
          <h1>{title}</h1>
          {lead && <p className="soft">{lead}</p>}
        </div>
        {actions && <div className="cluster">{actions}</div>}
      </div>
      {children}
    </div>
  );
}
