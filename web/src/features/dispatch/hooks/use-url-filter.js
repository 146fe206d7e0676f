import { useSearchParams } from "wouter";

/** A filter that lives in the address, so that a reload or a shared link shows the same list. */
export function useUrlFilter(name, fallback = "") {
  const [params, setParams] = useSearchParams();

  function setValue(value) {
    const next = new URLSearchParams(window.location.search);
    if (value === fallback) next.delete(name);
    else next.set(name, value);
    setParams(next, { replace: true });
  }

  return [params.get(name) ?? fallback, setValue];
}
