import { MINUTE } from "@recovery/common/rules/time-spans";

import { usePagedList } from "./use-paged-list";

/** Read again each minute, so that "Today" starts afresh at midnight on a phone left in its cradle. */
export function useEarnings() {
  const list = usePagedList({
    queryKey: ["earnings"],
    path: "/earnings",
    field: "entries",
    refetchInterval: MINUTE,
  });
  return { ...list, totals: list.query.data?.pages[0] };
}
