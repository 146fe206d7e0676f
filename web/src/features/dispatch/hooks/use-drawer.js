import { useLocation, useSearchParams } from "wouter";

const KINDS = ["job", "operator", "call"];

/** The open drawer lives in the address, as `?job=ID`, `?operator=ID` or `?call=ID`, over any section. */
export function useDrawer() {
  const [path, navigate] = useLocation();
  const [params] = useSearchParams();
  const openKind = KINDS.find((kind) => params.get(kind));

  function hrefOf(kind, id) {
    const next = new URLSearchParams(params);
    for (const other of KINDS) next.delete(other);
    if (kind) next.set(kind, id);
    return next.size > 0 ? `${path}?${next}` : path;
  }

  return {
    open: openKind ? { kind: openKind, id: params.get(openKind) } : null,
    hrefOf,
    close: () => navigate(hrefOf()),
  };
}
