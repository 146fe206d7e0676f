import { Link } from "wouter";

import { useDrawer } from "../hooks/use-drawer";

/** Opens a job, operator or call over the current section. `fillsRow` stretches it over its row. */
export function DrawerLink({ kind, id, fillsRow = false, ...linkProps }) {
  const { hrefOf } = useDrawer();
  return <Link href={hrefOf(kind, id)} className={fillsRow ? "row-link" : undefined} {...linkProps} />;
}
