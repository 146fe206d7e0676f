import { useQuery } from "@tanstack/react-query";
import { CircleCheck } from "lucide-react";

import { NothingHere } from "@/components/ui/nothing-here";
import { TwoLines } from "@/components/ui/table";

import { silenceAlarms } from "../alarms/job-alarms";
import { ActionButton } from "../components/buttons";
import { DrawerLink } from "../components/links";
import { QueryResult } from "../components/query-result";
import { SteadyList } from "../components/steady-list";
import { Elapsed } from "../components/times";
import { dismissText } from "../queries/jobs";
import { attentionQuery, describeAttention, sortByUrgency } from "./attention";

export function AttentionPanel() {
  const query = useQuery(attentionQuery);
  return (
    <section className="overview-part" aria-label="Needs attention">
      <h2>Needs attention</h2>
      <QueryResult query={query}>{(attention) => <AttentionList {...attention} />}</QueryResult>
    </section>
  );
}

function AttentionList({ items, counts }) {
  if (items.length === 0) {
    return (
      <NothingHere icon={CircleCheck} title="All clear">
        Stalled jobs, quotes, reports and new operators will show here.
      </NothingHere>
    );
  }
  const unlisted = Object.values(counts).reduce((sum, count) => sum + count, 0) - items.length;
  const rows = sortByUrgency(items).map((item) => ({ id: `${item.kind}-${item.id}`, item }));
  return (
    <div className="attention">
      <SteadyList items={rows} className="attention-list">
        {({ item }) => <AttentionItem item={item} />}
      </SteadyList>
      {unlisted > 0 && <p className="muted">{unlisted} more will show as these are cleared.</p>}
    </div>
  );
}

function AttentionItem({ item }) {
  const { id, kind, label, since } = item;
  const { title, icon: Icon, tone } = describeAttention(kind);
  return (
    <>
      <Subject item={item} className="attention-item" data-tone={tone}>
        <span className="attention-icon">
          <Icon size={18} aria-hidden />
        </span>
        <TwoLines detail={label}>
          <strong>{title}</strong>
        </TwoLines>
        <span className="muted unbroken">
          <Elapsed since={since} />
        </span>
      </Subject>
      {kind === "failedText" && (
        <ActionButton aria-label={`Clear ${label}`} action={() => dismissText(id)} done="Cleared">
          Clear
        </ActionButton>
      )}
    </>
  );
}

/** Opens the item's job or operator. A text to the firm's own staff has neither. */
function Subject({ item: { jobId, operatorId }, ...props }) {
  if (jobId) return <DrawerLink kind="job" id={jobId} onClick={() => silenceAlarms(jobId)} {...props} />;
  return operatorId ? <DrawerLink kind="operator" id={operatorId} {...props} /> : <div {...props} />;
}
