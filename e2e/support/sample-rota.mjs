// A rota, and what it should give worked out another way: by hand, from the time-zone database.
import { SUPPORT_BACKUP_PHONE, SUPPORT_PHONE } from "./service-client.mjs";

const MINUTE = 60_000;
export const NIGHT_LINE = "+442079460002";
const WEEKEND_LINE = "+442079460003";
const HANDOVER_LINE = "+442079460004";

export const SAMPLE_SUPPORT = {
  phone: SUPPORT_PHONE,
  backupPhone: SUPPORT_BACKUP_PHONE,
  rota: [
    // Begins in the hour that March skips and October repeats.
    { days: [7], from: "01:30", to: "02:15", phone: HANDOVER_LINE },
    { days: [1, 2, 3, 4, 6, 7], from: "22:00", to: "06:00", phone: NIGHT_LINE },
    { days: [6], from: "00:00", to: "00:00", phone: WEEKEND_LINE },
  ],
};

function expectedPhone(day, time) {
  if (day === "Sun" && time >= 130 && time < 215) return HANDOVER_LINE;
  if ((day !== "Fri" && time >= 2200) || (day !== "Sat" && time < 600)) return NIGHT_LINE;
  return day === "Sat" ? WEEKEND_LINE : SUPPORT_PHONE;
}

/** `{ at, phone }` for every minute of a year. */
export function expectedYear(year) {
  const london = new Intl.DateTimeFormat("en-GB", {
    timeZone: "Europe/London",
    weekday: "short",
    hour: "2-digit",
  });
  const minutes = [];
  for (let hour = Date.UTC(year, 0); hour < Date.UTC(year + 1, 0); hour += 60 * MINUTE) {
    const parts = Object.fromEntries(london.formatToParts(hour).map(({ type, value }) => [type, value]));
    for (let minute = 0; minute < 60; minute += 1) {
      minutes.push({
        at: hour + minute * MINUTE,
        phone: expectedPhone(parts.weekday, parts.hour * 100 + minute),
      });
    }
  }
  return minutes;
}
