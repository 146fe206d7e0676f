import { customerPickupSchema } from "@recovery/common/schemas/tracking";

import { forAnyone } from "../../http/route-options.mjs";
import { movePickupAsCustomer, readTracking } from "./tracking.mjs";

export default function trackingRoutes(app) {
  const { context } = app;

  // The token in the path is the customer's only credential.
  app.get("/tracking/:token", forAnyone(), ({ params }) => readTracking(context, params.token));
  app.post("/tracking/:token/pickup", forAnyone({ body: customerPickupSchema }), ({ params, body }) =>
    movePickupAsCustomer(context, { token: params.token, place: body }),
  );
}
