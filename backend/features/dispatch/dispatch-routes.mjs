import {
  cancellationSchema,
  jobChangeSchema,
  markDeliveredSchema,
  newJobSchema,
  pinDecisionSchema,
  reassignmentSchema,
  releaseSchema,
  reofferSchema,
  resolutionSchema,
} from "@recovery/common/schemas/dispatch-jobs";
import { choice, line, optional } from "@recovery/common/schemas/fields";

import { idempotencyKeyOf } from "../../http/request-reading.mjs";
import { forStaff, idParams, pageQuery } from "../../http/route-options.mjs";
import { listReports, resolveReport } from "../jobs/problem-reports.mjs";
import { dismissText, resendText } from "../texts/failed-texts.mjs";
import { dispatchMessageView } from "../texts/text-views.mjs";
import { readAttention } from "./attention.mjs";
import {
  cancelJob,
  decidePickupMove,
  markDelivered,
  reassignJob,
  releaseJob,
  reofferJob,
  reviewJob,
} from "./dispatch-actions.mjs";
import { listJobs, readDispatchJob } from "./dispatch-jobs.mjs";
import { bookJob } from "./job-booking.mjs";
import { editJob } from "./job-editing.mjs";

const jobsQuery = pageQuery.extend({
  view: optional(choice(["live", "active", "ended", "all"], "Choose live, active, ended or all.")),
  q: optional(line(100)),
});
const reportsQuery = pageQuery.extend({
  status: optional(choice(["open", "resolved"], "Choose open or resolved.")),
});

const ACTIONS = {
  cancel: [cancelJob, cancellationSchema],
  release: [releaseJob, releaseSchema],
  reassign: [reassignJob, reassignmentSchema],
  deliver: [markDelivered, markDeliveredSchema],
  reoffer: [reofferJob, reofferSchema],
  "pickup-move": [decidePickupMove, pinDecisionSchema],
};

export default function dispatchJobRoutes(app) {
  const { context } = app;

  app.get("/dispatch/attention", forStaff(), () => readAttention(context));
  app.get("/dispatch/jobs", forStaff({ querystring: jobsQuery }), ({ query }) => listJobs(context, query));
  app.post("/dispatch/jobs", forStaff({ body: newJobSchema }), (request) =>
    bookJob(context, { staff: request.staff, key: idempotencyKeyOf(request), booking: request.body }),
  );
  app.get("/dispatch/jobs/:id", forStaff({ params: idParams }), ({ params }) =>
    readDispatchJob(context, params.id),
  );
  app.patch(
    "/dispatch/jobs/:id",
    forStaff({ params: idParams, body: jobChangeSchema }),
    ({ staff, params, body }) => editJob(context, { staff, jobId: params.id, edits: body }),
  );
  for (const [name, [act, schema]] of Object.entries(ACTIONS)) {
    app.post(
      `/dispatch/jobs/:id/${name}`,
      forStaff({ params: idParams, body: schema }),
      ({ staff, params, body }) => act(context, { ...body, staff, jobId: params.id }),
    );
  }
  app.post("/dispatch/jobs/:id/review", forStaff({ params: idParams }), ({ staff, params }) =>
    reviewJob(context, { staff, jobId: params.id }),
  );

  app.get("/dispatch/reports", forStaff({ querystring: reportsQuery }), ({ query }) =>
    listReports(context, query),
  );
  app.post(
    "/dispatch/reports/:id/resolve",
    forStaff({ params: idParams, body: resolutionSchema }),
    ({ staff, params, body }) => resolveReport(context, { ...body, staff, reportId: params.id }),
  );

  app.post("/dispatch/messages/:id/resend", forStaff({ params: idParams }), async ({ params }) => ({
    message: dispatchMessageView(await resendText(context, params.id)),
  }));
  app.post("/dispatch/messages/:id/dismiss", forStaff({ params: idParams }), async ({ params }) => ({
    message: dispatchMessageView(await dismissText(context, params.id)),
  }));
}
