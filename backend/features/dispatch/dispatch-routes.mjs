import {
  cancellationSchema,
  jobActionSchema,
  jobChangeSchema,
  markDeliveredSchema,
  newJobSchema,
  noteSchema,
  payLineSchema,
  pinDecisionSchema,
  reassignmentSchema,
  releaseSchema,
  reofferSchema,
  resolutionSchema,
  vehicleLeftSchema,
} from "@recovery/common/schemas/dispatch-jobs";
import { calendarDate, choice, datesInOrder, line, optional } from "@recovery/common/schemas/fields";

import { idempotencyKeyOf } from "../../http/request-reading.mjs";
import { forStaff, idParams, pageQuery } from "../../http/route-options.mjs";
import { listReports, resolveReport } from "../jobs/problem-reports.mjs";
import { dismissText, resendText } from "../texts/failed-texts.mjs";
import { dispatchMessageView } from "../texts/text-views.mjs";
import { readAttention } from "./attention.mjs";
import {
  cancelJob,
  confirmDelivery,
  decidePickupMove,
  eraseCustomer,
  markDelivered,
  payOperator,
  recordVehicleLeft,
  releaseJob,
  reviewJob,
  sendNoteToOperator,
} from "./dispatch-actions.mjs";
import { listJobs, readDispatchJob, readOverview } from "./dispatch-jobs.mjs";
import { bookJob } from "./job-booking.mjs";
import { editJob } from "./job-editing.mjs";
import { reassignJob, reofferJob } from "./next-truck.mjs";

const jobsQuery = pageQuery
  .extend({
    view: optional(choice(["live", "active", "ended", "all"], "Choose live, active, ended or all.")),
    q: optional(line(100)),
    from: optional(calendarDate),
    to: optional(calendarDate),
  })
  .superRefine(datesInOrder);
const reportsQuery = pageQuery.extend({
  status: optional(choice(["open", "resolved"], "Choose open or resolved.")),
});

const OPERATOR = ["assignmentId", "endedAt"];
const PROGRESS = ["enRouteAt", "arrivedAt", "loadedAt"];
const VEHICLE = ["custodyOperatorId", "pickupEmpty", "strandedTruck", "droppedOff", "deliveryClaim"];
const PICKUP = ["pickupLat", "pickupLng"];
const PAY_LINES = ["payLinesPence"];
const DESTINATION = ["destLat", "destLng", "destAddress"];
const TERMS = [...PICKUP, ...DESTINATION, "make", "model", "earningsPence"];

/** Each action's use case, its body, and the columns that must be as they were in the `version` on screen. */
const ACTIONS = {
  cancel: [cancelJob, cancellationSchema, [...OPERATOR, ...VEHICLE, ...PAY_LINES]],
  release: [releaseJob, releaseSchema, [...OPERATOR, ...PROGRESS, ...PAY_LINES]],
  reassign: [reassignJob, reassignmentSchema, [...OPERATOR, ...PROGRESS, ...VEHICLE, ...TERMS, ...PAY_LINES]],
  reoffer: [reofferJob, reofferSchema, [...OPERATOR, ...VEHICLE, ...TERMS, "offerExpiresAt"]],
  deliver: [
    markDelivered,
    markDeliveredSchema,
    [...OPERATOR, ...DESTINATION, "deliveryClaim", "earningsPence"],
  ],
  "confirm-delivery": [confirmDelivery, jobActionSchema, [...OPERATOR, "deliveryClaim"]],
  "drop-off": [recordVehicleLeft, vehicleLeftSchema, [...OPERATOR, ...VEHICLE, ...PICKUP]],
  "pickup-move": [decidePickupMove, pinDecisionSchema, [...PICKUP, "pendingPickup", "endedAt"]],
  notes: [sendNoteToOperator, noteSchema, OPERATOR],
  review: [reviewJob, jobActionSchema, ["deliveryClaim", "endedAt"]],
  "pay-lines": [payOperator, payLineSchema, [...OPERATOR, ...PAY_LINES]],
  "erase-customer": [eraseCustomer, jobActionSchema, ["endedAt", ...VEHICLE]],
};

function actionOf(request, action) {
  const { body, staff, params } = request;
  return { ...body, staff, action, jobId: params.id, key: idempotencyKeyOf(request) };
}

export default function dispatchJobRoutes(app) {
  const { context } = app;

  app.get("/dispatch/attention", forStaff(), () => readAttention(context));
  app.get("/dispatch/overview", forStaff(), () => readOverview(context));
  app.get("/dispatch/jobs", forStaff({ querystring: jobsQuery }), ({ query }) => listJobs(context, query));
  app.post(
    "/dispatch/jobs",
    forStaff({ body: newJobSchema, needsNoVersion: "It makes a new job." }),
    (request) =>
      bookJob(context, { staff: request.staff, key: idempotencyKeyOf(request), booking: request.body }),
  );
  app.get("/dispatch/jobs/:id", forStaff({ params: idParams }), ({ params }) =>
    readDispatchJob(context, params.id),
  );
  app.patch("/dispatch/jobs/:id", forStaff({ params: idParams, body: jobChangeSchema }), (request) =>
    editJob(context, actionOf(request, "edit")),
  );
  for (const [name, [act, body, restsOn]] of Object.entries(ACTIONS)) {
    app.post(`/dispatch/jobs/:id/${name}`, forStaff({ params: idParams, body }), (request) =>
      act(context, { ...actionOf(request, name), restsOn }),
    );
  }

  app.get("/dispatch/reports", forStaff({ querystring: reportsQuery }), ({ query }) =>
    listReports(context, query),
  );
  app.post(
    "/dispatch/reports/:id/resolve",
    forStaff({
      params: idParams,
      body: resolutionSchema,
      needsNoVersion: "A report never changes, and its first resolution stands.",
    }),
    (request) => {
      const { staff, params, body } = request;
      return resolveReport(context, { ...body, staff, reportId: params.id, key: idempotencyKeyOf(request) });
    },
  );

  const onText = forStaff({
    params: idParams,
    needsNoVersion: "A text is worded from the job as it stands.",
  });
  app.post("/dispatch/messages/:id/resend", onText, async (request) => {
    const resend = { staff: request.staff, key: idempotencyKeyOf(request), id: request.params.id };
    return { message: dispatchMessageView(await resendText(context, resend)) };
  });
  app.post("/dispatch/messages/:id/dismiss", onText, async ({ params }) => ({
    message: dispatchMessageView(await dismissText(context, params.id)),
  }));
}
