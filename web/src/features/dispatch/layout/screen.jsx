import { useWaitingCalls } from "../support/waiting-calls";

/** A section's heading and body. The tab's title counts the waiting calls, for staff in another tab. */
export function Screen({ title, lead, actions, children }) {
  const waiting = useWaitingCalls().filter((call) => call.status === "open").length;
  return (
    <div className="screen">
      <title>{`${waiting ? `(${waiting}) ` : ""}${title} · Back office`}</title>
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
