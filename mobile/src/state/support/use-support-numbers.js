import { supportPhoneAt } from "@recovery/common/rules/rota";
import { SECOND } from "@recovery/common/rules/time-spans";

import { useNow } from "@/hooks/use-now";

import { orBuiltIn, useSupportStore } from "./support-store";

/** The number that takes calls now, and another to try, or null when there is no other. */
export function useSupportNumbers() {
  const numbers = orBuiltIn(useSupportStore((state) => state.numbers));
  const current = supportPhoneAt(numbers, useNow(5 * SECOND));
  const backup = [numbers.backupPhone, numbers.phone].find((phone) => phone && phone !== current) ?? null;
  return { current, backup };
}
