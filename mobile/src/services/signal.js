import { create } from "zustand";

/** Signal means that the server answers. */
export const useSignalStore = create(() => ({ hasSignal: true, answers: 0 }));

export function noteAnswer() {
  useSignalStore.setState(({ answers }) => ({ hasSignal: true, answers: answers + 1 }));
}

/** Call as a request leaves. The result reports its silence, which counts only if nothing has answered since. */
export function watchForSilence() {
  const { answers } = useSignalStore.getState();
  return () => {
    if (useSignalStore.getState().answers === answers) useSignalStore.setState({ hasSignal: false });
  };
}

/** Whether the server answered the latest request. */
export function useHasSignal() {
  return useSignalStore((state) => state.hasSignal);
}
