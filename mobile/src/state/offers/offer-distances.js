// Distances to offers are measured on the phone, so they stay right between polls and with no signal.
import { metresBetween } from "@recovery/common/rules/distance";
import { milesToOffer } from "@recovery/common/rules/offers";

import { usePositionStore } from "@/services/position-store";
import { recentFix, useLocationPermission } from "@/state/location/location-permission-store";
import { useOperator, useSessionStore } from "@/state/session/session-store";

// Distances are shown to a tenth of a mile, so a smaller move, or a parked truck's jitter, changes nothing.
const MOVE_METRES = 160;

let lastPoint = null;
const lastMeasured = new WeakMap();

/** The truck, or home when its position isn't known. The same object until that has really moved. */
export function measuringPoint() {
  const { operator } = useSessionStore.getState();
  if (!operator) return lastPoint;
  const point = recentFix() ?? { lat: operator.homeLat, lng: operator.homeLng };
  if (!lastPoint || metresBetween(lastPoint, point) > Math.max(MOVE_METRES, point.accuracy ?? 0))
    lastPoint = point;
  return lastPoint;
}

export function useMeasuringPoint() {
  // Followed only so that a new home, or a change of permission, measures again.
  useOperator();
  useLocationPermission();
  return usePositionStore(measuringPoint);
}

/** An offer whose distance stands keeps its identity, so that its card doesn't redraw. */
export function withDistance(offer, point) {
  const pickupMiles = milesToOffer(point, offer);
  if (lastMeasured.get(offer)?.pickupMiles !== pickupMiles)
    lastMeasured.set(offer, { ...offer, pickupMiles });
  return lastMeasured.get(offer);
}

/** Equals go by reference, so that they never swap places. */
export function nearestFirst(offers, point) {
  return offers
    .map((offer) => withDistance(offer, point))
    .sort((a, b) => a.pickupMiles - b.pickupMiles || (a.reference < b.reference ? -1 : 1));
}
