import { customerPickupSchema } from "@recovery/common/schemas/tracking";

import { movePickupAsCustomer, readTracking } from "../services/tracking.mjs";

export default function trackingRoutes(app) {
  const { context } = app;
  // The token in the path is the customer's only credential.
  const config = { access: "public" };

  app.get("/tracking/:token", { config }, ({ params }) => readTracking(context, params.token));
  app.post(
    "/tracking/:token/pickup",
    { config, schema: { body: customerPickupSchema } },
    ({ params, body }) => movePickupAsCustomer(context, { token: params.token, place: body }),
  );
}
