import { useQuery } from "@tanstack/react-query";
import { create } from "zustand";
import { persist } from "zustand/middleware";

import { attentionQuery, describeAttention, sortByUrgency } from "../overview/attention";
import { queryClient } from "../queries/desk-api";

const useSilencedStore = create(persist(() => ({ keys: [] }), { name: "office-silenced" }));

// Silencing one tab silences the others.
window.addEventListener("storage", () => useSilencedStore.persist.rehydrate());

// With its time, so that a job which expires a second time rings again.
const keyOf = ({ kind, id, since }) => `${kind} ${id} ${since}`;
const alarmsIn = (attention) => attention?.items.filter(({ kind }) => describeAttention(kind).rings) ?? [];

/** What is ringing this desk, most urgent first. */
export function useJobAlarms() {
  const { data } = useQuery(attentionQuery);
  const silenced = useSilencedStore((state) => state.keys);
  return sortByUrgency(alarmsIn(data).filter((alarm) => !silenced.includes(keyOf(alarm))));
}

/** Silences one job's alarms, or all of them. They stay under Needs attention. */
export function silenceAlarms(jobId) {
  const alarms = alarmsIn(queryClient.getQueryData(attentionQuery.queryKey));
  useSilencedStore.setState(({ keys }) => ({
    keys: alarms.filter((alarm) => !jobId || alarm.jobId === jobId || keys.includes(keyOf(alarm))).map(keyOf),
  }));
}
