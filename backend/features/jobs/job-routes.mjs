import { id, optional } from "@recovery/common/schemas/fields";
import { acceptSchema } from "@recovery/common/schemas/offers";
import {
  contactSchema,
  dropOffSchema,
  fixSchema,
  photoBytesSchema,
  photoSchema,
  pickupHereSchema,
  problemSchema,
  stepSchema,
  tapSchema,
} from "@recovery/common/schemas/operator-jobs";

import { idempotencyKeyOf } from "../../http/request-reading.mjs";
import {
  forApproved,
  forOperator,
  forVetted,
  idParams,
  pageQuery,
  positionIn,
  positionQuery,
} from "../../http/route-options.mjs";
import { acceptOffer } from "./accept-offer.mjs";
import { markNote } from "./dispatch-notes.mjs";
import { dropOff } from "./drop-offs.mjs";
import { addPhoto, completePhoto } from "./job-photos.mjs";
import { recordContact, setPickupHere, takeStep } from "./job-steps.mjs";
import { listHistory, readJobAs, readPastAssignment } from "./operator-jobs.mjs";
import { recordPosition } from "./positions.mjs";
import { reportProblem } from "./problem-reports.mjs";

const noteParams = idParams.extend({ noteId: id });
const jobQuery = positionQuery.extend({ assignmentId: optional(id) });

// Open in every account status, so that the queue of an operator suspended mid-job still reaches dispatch.
const queuedWrite = (body, params = idParams) => forOperator({ params, body });

function writeOf(request) {
  const { operator, tokenHash: session, params } = request;
  return { operator, session, jobId: params.id, key: idempotencyKeyOf(request) };
}

export default function operatorJobRoutes(app) {
  const { context } = app;

  app.get(
    "/jobs/:id",
    forOperator({ params: idParams, querystring: jobQuery }),
    async ({ operator, params, query }) => {
      const { assignmentId } = query;
      const read = assignmentId ? readPastAssignment : readJobAs;
      return {
        job: await read(context, { operator, jobId: params.id, assignmentId, position: positionIn(query) }),
      };
    },
  );

  app.post("/jobs/:id/accept", forApproved({ params: idParams, body: acceptSchema }), (request) =>
    acceptOffer(context, { ...writeOf(request), terms: request.body.terms }),
  );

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
  app.post("/jobs/:id/pickup", queuedWrite(pickupHereSchema), (request) =>
    setPickupHere(context, { ...writeOf(request), fix: request.body }),
  );
  app.post("/jobs/:id/drop-off", queuedWrite(dropOffSchema), (request) =>
    dropOff(context, { ...writeOf(request), tap: request.body }),
  );
  for (const [name, acknowledged] of Object.entries({ received: false, acknowledge: true })) {
    app.post(`/jobs/:id/notes/:noteId/${name}`, queuedWrite(tapSchema, noteParams), (request) =>
      markNote(context, {
        ...writeOf(request),
        ...request.body,
        noteId: request.params.noteId,
        acknowledged,
      }),
    );
  }

  app.post("/location", forApproved({ body: fixSchema }), (request) =>
    recordPosition(context, { ...writeOf(request), fix: request.body }),
  );
  app.get("/jobs/history", forVetted({ querystring: pageQuery }), ({ operator, query }) =>
    listHistory(context, { operator, ...query }),
  );
}
