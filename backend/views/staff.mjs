import { pick } from "./pick.mjs";

export function staffView(staff) {
  return pick(staff, ["id", "email"]);
}

export function staffActionView(action) {
  return pick(action, ["id", "staffEmail", "action", "subjectId", "at"]);
}
