import { returnToApp } from "@/services/return-to-app";
import { dismissNoAnswer, reach, useCallStore } from "@/state/support/call-store";

import { recordContact } from "./job-actions";

// Only what opened is recorded, so a call cancelled at the phone's own prompt never counts as a try.

export async function callCustomer(job) {
  if (!(await reach({ who: job.customerName, number: job.customerPhone }))) return;
  await Promise.all([recordContact({ kind: "call", to: "customer" }), returnToApp()]);
  useCallStore.setState({ backFromCustomer: { jobId: job.id, status: job.status } });
}

export async function textCustomer(job, message) {
  if (!(await reach({ who: job.customerName, number: job.customerPhone, message }))) return;
  await recordContact({ kind: "text", to: "customer" });
}

export async function callDestination(job) {
  if (!(await reach({ who: "Garage or yard", number: job.destPhone }))) return;
  // Left up, its "Call again" would seem to mean the garage.
  dismissNoAnswer();
  await recordContact({ kind: "call", to: "destination" });
}
