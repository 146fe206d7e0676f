import { useQuery } from "@tanstack/react-query";
import { useState } from "react";

/** One page of a list at a time, so that polling costs the same however far back staff have gone. */
export function usePagedQuery(queryFor, filters = {}) {
  const filterKey = JSON.stringify(filters);
  const [trail, setTrail] = useState({ filterKey, cursors: [] });
  const cursors = trail.filterKey === filterKey ? trail.cursors : [];
  const query = useQuery(queryFor({ ...filters, before: cursors.at(-1) }));
  const nextCursor = query.data?.nextCursor;
  const goTo = (next) => () => setTrail({ filterKey, cursors: next });

  return {
    query,
    paging: {
      page: cursors.length + 1,
      onNewer: cursors.length > 0 ? goTo(cursors.slice(0, -1)) : null,
      onOlder: nextCursor ? goTo([...cursors, nextCursor]) : null,
    },
  };
}
