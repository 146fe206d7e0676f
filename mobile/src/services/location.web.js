import { SECOND } from "@recovery/common/rules/time-spans";

const REPEAT_MILLIS = 2 * SECOND;
const STATUSES = { granted: "granted", denied: "denied", prompt: "undetermined" };

let taskListener = null;
let stopWatching = null;
// Safari and Firefox go on saying "prompt" after an answer that they were not told to remember.
let lastAnswer = null;

export function onLocation(listener) {
  taskListener = listener;
}

async function readStatus() {
  // Browsers hide location from plain-HTTP pages.
  if (!navigator.geolocation) return "denied";
  const permission = await navigator.permissions?.query({ name: "geolocation" });
  const status = STATUSES[permission?.state ?? "prompt"];
  return status === "undetermined" ? (lastAnswer ?? status) : status;
}

async function request() {
  if ((await readStatus()) === "granted" || !navigator.geolocation) return;
  lastAnswer = await new Promise((resolve) => {
    navigator.geolocation.getCurrentPosition(
      () => resolve("granted"),
      (error) => resolve(error.code === error.PERMISSION_DENIED ? "denied" : "granted"),
      { maximumAge: Infinity, timeout: 5 * SECOND },
    );
  });
}

function watch(listener) {
  let coords = null;
  const report = () => coords && listener({ coords, timestamp: Date.now() });
  const watchId = navigator.geolocation.watchPosition(
    (position) => {
      coords = position.coords;
      report();
    },
    () => (coords = null),
    { enableHighAccuracy: true },
  );
  // A browser reports only changes, so while its watch runs, silence means standing still.
  const timer = setInterval(() => document.hidden || report(), REPEAT_MILLIS);
  return () => {
    navigator.geolocation.clearWatch(watchId);
    clearInterval(timer);
  };
}

export const deviceLocation = {
  async readPermissions() {
    const status = await readStatus();
    return { foreground: status, background: status };
  },

  requestForeground: request,

  requestBackground: request,

  async follow() {
    stopWatching?.();
    stopWatching = watch(taskListener);
  },

  async stop() {
    stopWatching?.();
    stopWatching = null;
  },

  watchInFront: async (listener) => watch(listener),
};
