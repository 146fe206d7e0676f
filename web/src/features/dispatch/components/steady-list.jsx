import { useSteadyRows } from "@/hooks/use-steady-rows";

/** For any live list with buttons that is not a table. `children(item)` draws each, and items have an `id`. */
export function SteadyList({ items, className = "stack", children }) {
  const { rows, listProps, rowProps } = useSteadyRows(items);
  return (
    <ul className={`${className} bare-list`} {...listProps}>
      {rows.map((item, index) => (
        <li key={item.id} {...rowProps(item, index)}>
          {children(item)}
        </li>
      ))}
    </ul>
  );
}
