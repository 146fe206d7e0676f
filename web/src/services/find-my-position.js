import { POOR_ACCURACY_METRES } from "@recovery/common/rules/positions";

const GOOD_ACCURACY_METRES = POOR_ACCURACY_METRES / 4;
const WAIT_FOR_BETTER_MILLIS = 6000;
const WAIT_FOR_FIRST_MILLIS = 20_000;
const FAILURES = {
  refused: "This page isn't allowed to use your location. Allow it in your browser's settings, or call us.",
  notFound: "Your phone couldn't find where you are. Turn on location and try again, or call us.",
};

/** A phone's first fix is often from masts and far out, so this waits a little for GPS. */
export function findMyPosition() {
  let watch, timer, best;
  return new Promise((resolve, reject) => {
    watch = navigator.geolocation.watchPosition(
      ({ coords: { latitude, longitude, accuracy } }) => {
        if (!best || accuracy <= best.accuracy) best = { lat: latitude, lng: longitude, accuracy };
        if (accuracy <= GOOD_ACCURACY_METRES) resolve(best);
        timer ??= setTimeout(() => resolve(best), WAIT_FOR_BETTER_MILLIS);
      },
      (error) => {
        const reason = error.code === error.PERMISSION_DENIED ? "refused" : "notFound";
        if (!best) reject(Object.assign(new Error(FAILURES[reason]), { reason }));
      },
      { enableHighAccuracy: true, maximumAge: 0, timeout: WAIT_FOR_FIRST_MILLIS },
    );
  }).finally(() => {
    navigator.geolocation.clearWatch(watch);
    clearTimeout(timer);
  });
}
