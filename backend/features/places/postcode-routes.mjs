import { readPostcode } from "@recovery/common/rules/postcodes";

import { invalid, notFound } from "../../errors.mjs";
import { forAnyone } from "../../http/route-options.mjs";
import { lookUpPostcode } from "./postcodes.mjs";

export default function (app) {
  app.get("/geo/postcode/:code", forAnyone(), async ({ params }) => {
    // Not a params schema, whose failures answer 404.
    const { value, error } = readPostcode(params.code);
    if (error) throw invalid({ postcode: error });
    const place = lookUpPostcode(app.context, value);
    if (!place) throw notFound("We don't know that postcode. Check it and try again.");
    return place;
  });
}
