import { formatCoordinates } from "@recovery/common/rules/distance";
import { gridReferenceOf } from "@recovery/common/rules/grid-reference";

/** "51.48160, -3.17910 · ST 1821 7644" */
export function describePoint(point) {
  return [formatCoordinates(point), gridReferenceOf(point)].filter(Boolean).join(" · ");
}
