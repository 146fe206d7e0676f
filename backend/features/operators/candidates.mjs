import { milesBetween, roundMiles } from "@recovery/common/rules/distance";

import { areaOf, homeOf } from "./operators.mjs";
import { isQuiet } from "./presence.mjs";

/** Who to give a job to, best first: the nearest of those with the least against them. */
export function rankCandidates(operators, { vehicle, now, pastOperatorIds }) {
  return operators
    .map((operator) => ({
      operator,
      busy: Boolean(operator.activeJobId),
      hadIt: pastOperatorIds.includes(operator.id),
      offline: !operator.online,
      quiet: Boolean(operator.online) && isQuiet(operator, now),
      miles: milesBetween(areaOf(operator, now), vehicle),
    }))
    .sort(
      (a, b) =>
        a.busy - b.busy ||
        a.hadIt - b.hadIt ||
        a.offline - b.offline ||
        a.quiet - b.quiet ||
        a.miles - b.miles,
    )
    .map(({ operator }) => operator);
}

/** How far a candidate is from the vehicle, and what that is measured from. */
export function candidateDistanceView(operator, { vehicle, now }) {
  const area = areaOf(operator, now);
  return {
    homeMiles: roundMiles(milesBetween(homeOf(operator), vehicle)),
    miles: roundMiles(milesBetween(area, vehicle)),
    milesFrom: area.at ? "position" : "home",
    positionAt: area.at,
  };
}
