import { useShallow } from "zustand/react/shallow";

import { selectActiveJob } from "./active-job";
import { useWorkStore } from "./work-store";

function select(state) {
  return { job: selectActiveJob(state), ending: state.work.ending, notices: state.work.notices };
}

/** `job` has the queued writes laid over it. `ending` is how the last job ended, until it is dismissed. */
export function useActiveJob() {
  return useWorkStore(useShallow(select));
}

/** One plain value out of `useActiveJob()`, for what must not be redrawn on every change to the job. */
export function useJobFact(pick) {
  return useWorkStore((state) => pick(select(state)));
}
