import { customerPickupSchema, customerSideSchema } from "@recovery/common/schemas/tracking";

import { forAnyone } from "../../http/route-options.mjs";
import { confirmSide, movePickupAsCustomer, readSides } from "./customer-pickup.mjs";
import { readTracking } from "./tracking.mjs";

export default function trackingRoutes(app) {
  const { context } = app;

  // The token in the path is the customer's only credential.
  app.get("/tracking/:token", forAnyone(), ({ params }) => readTracking(context, params.token));
  app.post("/tracking/:token/pickup", forAnyone({ body: customerPickupSchema }), ({ params, body }) =>
    movePickupAsCustomer(context, { token: params.token, place: body }),
  );
  // Apart from the view, so that the status and code never wait for the street map.
  app.get("/tracking/:token/sides", forAnyone(), ({ params }) => readSides(context, params.token));
  app.post("/tracking/:token/side", forAnyone({ body: customerSideSchema }), ({ params, body }) =>
    confirmSide(context, { token: params.token, side: body.side }),
  );
}
