import { MINUTE } from "@recovery/common/rules/time-spans";

import { isoNow } from "../../clock.mjs";
import { jobsEndedBetween } from "../jobs/job-queries.mjs";
import { LINK_OUTLIVES_JOB } from "./tracking.mjs";

// Several runs long, so that a late or failed one misses no link.
const LOOK_BACK = 5 * MINUTE;

async function closeLapsedLinks(context) {
  const span = [isoNow(context, -LINK_OUTLIVES_JOB - LOOK_BACK), isoNow(context, -LINK_OUTLIVES_JOB)];
  for (const { id } of await jobsEndedBetween(context.db, ...span)) context.live.closeCustomer(id);
}

export default {
  "close-tracking-links": { everyMillis: MINUTE, run: closeLapsedLinks },
};
