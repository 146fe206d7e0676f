import { useDeferredValue } from "react";

import { Pager, Table } from "@/components/ui/table";

import { useDrawer } from "../hooks/use-drawer";
import { usePagedQuery } from "../hooks/use-paged-query";
import { Loaded } from "./loaded";

/**
 * A live list from the server. `rowsKey` names the rows in its reply, and `empty` stands in for none.
 * With `firstRows`, the first frame waits for only that many, and the rest follow at once.
 */
export function PagedTable({ queryFor, filters, rowsKey, empty, firstRows = Infinity, ...tableProps }) {
  const { query, paging } = usePagedQuery(queryFor, filters);
  const { open } = useDrawer();
  const mostRows = useDeferredValue(Infinity, firstRows);
  return (
    <div className="stack">
      <Loaded query={query}>
        {({ [rowsKey]: rows }) =>
          rows.length > 0 ? (
            <Table rows={rows.slice(0, mostRows)} selectedId={open?.id} {...tableProps} />
          ) : (
            empty
          )
        }
      </Loaded>
      <Pager {...paging} />
    </div>
  );
}
