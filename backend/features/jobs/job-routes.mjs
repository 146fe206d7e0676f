import { id } from "@recovery/common/schemas/fields";
import {
  contactSchema,
  fixSchema,
  photoBytesSchema,
  photoSchema,
  problemSchema,
  stepSchema,
} from "@recovery/common/schemas/operator-jobs";

import { idempotencyKeyOf } from "../../http/request-reading.mjs";
import { forApproved, forOperator } from "../../http/route-access.mjs";
import { idParams, pageQuery } from "../../http/route-schemas.mjs";
import { readEarnings } from "../pay/earnings.mjs";
import { recordContact } from "./job-contacts.mjs";
import { addPhoto, completePhoto } from "./job-photos.mjs";
import { takeStep } from "./job-steps.mjs";
import { recordPosition } from "./positions.mjs";
import { listHistory } from "./operator-jobs.mjs";
import { reportProblem } from "./problem-reports.mjs";

// Open in every account status, so that the queue of an operator suspended mid-job still reaches dispatch.
const queuedWrite = (body, params = idParams) => forOperator({ params, body });

function writeOf(request) {
  return { operator: request.operator, jobId: request.params.id, key: idempotencyKeyOf(request) };
}

export default function operatorJobRoutes(app) {
  const { context } = app;

  app.post("/jobs/:id/status", queuedWrite(stepSchema), (request) =>
    takeStep(context, { ...writeOf(request), step: request.body }),
  );
  app.post("/jobs/:id/photos", queuedWrite(photoSchema), (request) =>
    addPhoto(context, { ...writeOf(request), photo: request.body }),
  );
  app.patch(
    "/jobs/:id/photos/:photoId",
    queuedWrite(photoBytesSchema, idParams.extend({ photoId: id })),
    (request) =>
      completePhoto(context, { ...writeOf(request), photoId: request.params.photoId, ...request.body }),
  );
  app.post("/jobs/:id/problems", queuedWrite(problemSchema), (request) =>
    reportProblem(context, { ...writeOf(request), problem: request.body }),
  );
  app.post("/jobs/:id/contacts", queuedWrite(contactSchema), (request) =>
    recordContact(context, { ...writeOf(request), contact: request.body }),
  );

  app.post("/location", forApproved({ body: fixSchema }), (request) =>
    recordPosition(context, { ...writeOf(request), fix: request.body }),
  );
  app.get("/jobs/history", forApproved({ querystring: pageQuery }), ({ operator, query }) =>
    listHistory(context, { operator, ...query }),
  );
  app.get("/earnings", forApproved({ querystring: pageQuery }), ({ operator, query }) =>
    readEarnings(context, { operator, ...query }),
  );
}
