import { MINUTE } from "@recovery/common/rules/time-spans";

import { readDesk } from "./desk-api";

export function payTotalsQuery(dates) {
  return { queryKey: ["pay", "totals", dates], queryFn: () => readDesk("/pay", dates) };
}

export function payLinesQuery(filters) {
  return { queryKey: ["pay", "lines", filters], queryFn: () => readDesk("/pay/lines", filters) };
}

/** A plain link couldn't carry the staff token. */
export async function downloadPay(filters) {
  const file = await readDesk("/pay.csv", filters, { as: "blob", timeoutMillis: 5 * MINUTE });
  const href = URL.createObjectURL(file);
  const download = `pay-${filters.from}-to-${filters.to}.csv`;
  Object.assign(document.createElement("a"), { href, download }).click();
  setTimeout(() => URL.revokeObjectURL(href), MINUTE);
}
