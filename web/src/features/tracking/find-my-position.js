import { POOR_ACCURACY_METRES } from "@recovery/common/rules/positions";

const GOOD_ACCURACY_METRES = POOR_ACCURACY_METRES / 4;
const WAIT_FOR_BETTER_MILLIS = 6000;
const WAIT_FOR_FIRST_MILLIS = 20_000;
const REFUSED =
  "This page isn't allowed to use your location. Allow it in your browser's settings, or call us.";
const NOT_FOUND = "Your phone couldn't find where you are. Turn on location and try again, or call us.";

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
        if (!best) reject(new Error(error.code === error.PERMISSION_DENIED ? REFUSED : NOT_FOUND));
      },
      { enableHighAccuracy: true, maximumAge: 0, timeout: WAIT_FOR_FIRST_MILLIS },
    );
  }).finally(() => {
    navigator.geolocation.clearWatch(watch);
    clearTimeout(timer);
  });
}
