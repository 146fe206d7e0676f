import { earningsAt } from "@recovery/common/rules/earnings";
import { MINUTE } from "@recovery/common/rules/time-spans";

import { useNow } from "@/hooks/use-now";
import { useWorkStore } from "@/state/work/work-store";

import { usePagedList } from "./use-paged-list";

/** The pay of each queued Delivered. One whose reply was lost is among the server's `entries` already. */
function unsentEntries(writes, entries) {
  const isListed = (jobId) => entries.some((entry) => entry.jobId === jobId && entry.kind !== "payLine");
  return writes
    .filter(({ earning, jobId }) => earning && !isListed(jobId))
    .map(({ id, jobId, reference, body, earning }) => ({
      id,
      jobId,
      reference,
      ...earning,
      earnedAt: body.at,
      isUnsent: true,
    }))
    .reverse();
}

export function useEarnings() {
  const { query, rows } = usePagedList({
    queryKey: ["earnings"],
    path: "/earnings",
    field: "entries",
    refetchInterval: MINUTE,
  });
  const now = useNow(MINUTE);
  const writes = useWorkStore(({ work }) => work.writes);
  const unsent = unsentEntries(writes, rows);
  const totals = query.data && earningsAt(now, query.data.pages[0], unsent);
  return { query, rows: [...unsent, ...rows], totals };
}
