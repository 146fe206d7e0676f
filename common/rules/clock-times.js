import { formatMinuteOfDay } from "./rota.js";
import { tidyTyped } from "./typed-text.js";

/** Reads "22:00", "6.30", "0630" or "6pm" into "HH:MM". Midnight may be typed as 24:00. */
export function readClockTime(typed) {
  const parts = /^(\d{1,2})(?:[:. ]?(\d{2}))? ?(am|pm)?$/i.exec(tidyTyped(typed));
  const error = "Enter a time on the 24-hour clock, such as 22:00.";
  if (!parts) return { error };
  const [hours, minutes, half] = [Number(parts[1]), Number(parts[2] ?? 0), parts[3]?.toLowerCase()];
  if (minutes > 59 || hours * 60 + minutes > 24 * 60 || (half && hours > 12)) return { error };
  const hour = half ? (hours % 12) + (half === "pm" ? 12 : 0) : hours % 24;
  return { value: formatMinuteOfDay(hour * 60 + minutes) };
}
