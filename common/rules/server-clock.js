import { SECOND } from "./time-spans.js";

// The Date header counts whole seconds, and servers cache it for up to one more.
const HEADER_LAG = 2 * SECOND;

/**
 * What to add to this device's clock to get the server's. The server stamped `dateHeader` between `sentAt`
 * and `receivedAt`, so the known offset moves only if that rules it out.
 */
export function nextClockOffset(known, { dateHeader, sentAt, receivedAt }) {
  const stamped = Date.parse(dateHeader);
  const least = stamped - receivedAt;
  const isRuledOut = known < least || known > stamped + HEADER_LAG - sentAt;
  return isRuledOut ? least + SECOND / 2 : known;
}
