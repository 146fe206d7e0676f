import { callerFixSchema, locateLinkSchema, locateProgressSchema } from "@recovery/common/schemas/locate";

import { bearerToken } from "../../auth/guard.mjs";
import { idempotencyKeyOf } from "../../http/request-reading.mjs";
import { forAnyone, forStaff, idParams } from "../../http/route-options.mjs";
import { answerAsCaller, answerOfFix, createLocateLink, readLocateLink } from "./locate-links.mjs";

export default function (app) {
  const { context } = app;

  app.post(
    "/dispatch/locate",
    forStaff({ body: locateLinkSchema, needsNoVersion: "there is no job yet" }),
    (request) =>
      createLocateLink(context, {
        ...request.body,
        staff: request.staff,
        key: idempotencyKeyOf(request),
        sessionToken: bearerToken(request.headers),
      }),
  );
  app.get("/dispatch/locate/:id", forStaff({ params: idParams }), ({ params }) =>
    readLocateLink(context, params.id),
  );

  // The token in the path is the caller's only credential.
  app.post("/locate/:token/progress", forAnyone({ body: locateProgressSchema }), ({ params, body }) =>
    answerAsCaller(context, params.token, body),
  );
  app.post("/locate/:token/position", forAnyone({ body: callerFixSchema }), ({ params, body }) =>
    answerAsCaller(context, params.token, answerOfFix(body)),
  );
}
