/** A set of callbacks. `add` returns the function that removes one. */
export function createListeners() {
  const listeners = new Set();
  return {
    add(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    tell: (...values) => listeners.forEach((listener) => listener(...values)),
  };
}
