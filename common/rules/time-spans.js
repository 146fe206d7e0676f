export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Rules take an instant as a Date, an ISO string or epoch milliseconds. */
export function toMillis(instant) {
  return typeof instant === "number" ? instant : new Date(instant).getTime();
}

/** "9:05", for a countdown. */
export function formatCountdown(millisLeft) {
  const seconds = Math.max(0, Math.ceil(millisLeft / SECOND));
  const twoDigits = (value) => String(value).padStart(2, "0");
  const minutes = Math.floor(seconds / 60);
  if (minutes < 60) return `${minutes}:${twoDigits(seconds % 60)}`;
  return `${Math.floor(minutes / 60)}:${twoDigits(minutes % 60)}:${twoDigits(seconds % 60)}`;
}

/** "40 s", "12 min", "2 h 5 min", "3 days". */
export function formatSpan(millis) {
  const span = Math.max(0, millis);
  if (span < MINUTE) return `${Math.floor(span / SECOND)} s`;
  if (span < HOUR) return `${Math.floor(span / MINUTE)} min`;
  if (span >= 2 * DAY) return `${Math.floor(span / DAY)} days`;
  const minutes = Math.floor((span % HOUR) / MINUTE);
  return `${Math.floor(span / HOUR)} h${minutes ? ` ${minutes} min` : ""}`;
}

export function formatAge(instant, now) {
  const age = toMillis(now) - toMillis(instant);
  return age < 5 * SECOND ? "just now" : `${formatSpan(age)} ago`;
}
