import { useQuery } from "@tanstack/react-query";
import { CircleCheck } from "lucide-react";

import { NothingHere } from "@/components/ui/nothing-here";
import { TwoLines } from "@/components/ui/table";

import { DrawerLink } from "../components/links";
import { QueryResult } from "../components/query-result";
import { Elapsed } from "../components/times";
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
  return (
    <ul className="attention bare-list">
      {sortByUrgency(items).map((item) => (
        <AttentionItem key={`${item.kind}-${item.id}`} item={item} />
      ))}
      {unlisted > 0 && <li className="muted">{unlisted} more will show as these are cleared.</li>}
    </ul>
  );
}

function AttentionItem({ item: { kind, label, since, jobId, operatorId } }) {
  const { title, icon: Icon, tone } = describeAttention(kind);
  return (
    <li data-tone={tone}>
      <DrawerLink kind={jobId ? "job" : "operator"} id={jobId ?? operatorId}>
        <span className="attention-icon">
          <Icon size={18} aria-hidden />
        </span>
        <TwoLines detail={label}>
          <strong>{title}</strong>
        </TwoLines>
        <span className="muted unbroken">
          <Elapsed since={since} />
        </span>
      </DrawerLink>
    </li>
  );
}
