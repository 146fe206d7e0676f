import { useSignalStore } from "@/services/signal";

/** Whether the server answered the latest request. */
export function useHasSignal() {
  return useSignalStore((state) => state.hasSignal);
}
