import { useQuery } from "@tanstack/react-query";
import { useState } from "react";

import { Pager, Table } from "@/components/ui/table";

import { useDrawer } from "../hooks/use-drawer";
import { QueryResult } from "./query-result";

/** A live list from the server. `rowsKey` names the rows in its reply, and `empty` stands in for none. */
export function PagedTable({ queryFor, filters, rowsKey, empty, ...tableProps }) {
  const { query, paging } = usePagedQuery(queryFor, filters);
  const { open } = useDrawer();
  return (
    <div className="stack">
      {/* Another page or filter is another list, with no rows left over from this one. */}
      <QueryResult key={JSON.stringify([filters, paging.page])} query={query}>
        {({ [rowsKey]: rows }) =>
          rows.length > 0 ? <Table rows={rows} selectedId={open?.id} {...tableProps} /> : empty
        }
      </QueryResult>
      <Pager {...paging} />
    </div>
  );
}

/** One page of a list at a time, so that polling costs the same however far back staff have gone. */
function usePagedQuery(queryFor, filters = {}) {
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
