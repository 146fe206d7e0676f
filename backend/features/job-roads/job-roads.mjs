import { roadPinsOf } from "@recovery/common/rules/road-bundle";

import { notFound } from "../../errors.mjs";
import { isWorkingOn } from "../jobs/assignments.mjs";
import { findJob } from "../jobs/job-queries.mjs";

/** The roads give away the exact pins, so they are for the operator who has the job now. */
export async function readJobRoads({ db, streetMap }, { operator, jobId }) {
  const job = await findJob(db, jobId);
  if (!job || !isWorkingOn(operator, job)) throw notFound();
  const pins = roadPinsOf(job);
  const [pickup, destination] = await Promise.all(
    [pins.pickup, pins.destination].map((pin) => streetMap.run("roadBundleAt", pin)),
  );
  return { pins, pickup, destination };
}
