import { ChevronLeft, ChevronRight } from "lucide-react";

import { useSteadyRows } from "@/hooks/use-steady-rows";

import { Button } from "./button";
import "./table.css";

/**
 * A column is `{ heading, cell(row), minor?, end?, width? }`. Minor columns give way when the table is narrow.
 * A `width` in per cent keeps a column still as rows come and go.
 * `toneOf(row)` makes a row stand out, and the row with `selectedId` is marked as the open one.
 */
export function Table({ label, columns, rows: latestRows, toneOf, selectedId }) {
  const { rows, listProps, rowProps } = useSteadyRows(latestRows);
  const placing = ({ minor, end }) => ({ "data-minor": minor, "data-end": end });
  return (
    <div className="table-frame" {...listProps}>
      <table aria-label={label}>
        <thead>
          <tr>
            {columns.map((column) => (
              <th key={column.heading} scope="col" style={{ width: column.width }} {...placing(column)}>
                {column.heading}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {rows.map((row, index) => (
            <tr
              key={row.id}
              data-tone={toneOf?.(row)}
              aria-current={row.id === selectedId || undefined}
              {...rowProps(row, index)}
            >
              {columns.map((column) => (
                <td key={column.heading} {...placing(column)}>
                  {column.cell(row)}
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}

/** A cell's main line, with a quieter one beneath. */
export function TwoLines({ detail, children }) {
  return (
    <div className="two-lines">
      <div>{children}</div>
      {detail && <div className="muted">{detail}</div>}
    </div>
  );
}

export function Pager({ page, onNewer, onOlder }) {
  if (!onNewer && !onOlder) return null;
  return (
    <div className="pager">
      <Button icon={ChevronLeft} disabled={!onNewer} onClick={onNewer}>
        Newer
      </Button>
      <span className="muted">Page {page}</span>
      <Button icon={ChevronRight} disabled={!onOlder} onClick={onOlder}>
        Older
      </Button>
    </div>
  );
}
