import { pick } from "../../pick.mjs";

export function staffView(staff) {
  return pick(staff, ["id", "email"]);
}

export function staffActionView({ jobId, reference, operatorId, name, ...action }) {
  return {
    ...pick(action, ["id", "staffEmail", "action", "subjectId", "at"]),
    job: jobId && { id: jobId, reference },
    operator: operatorId && { id: operatorId, name },
  };
}
