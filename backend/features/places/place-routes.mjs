import { readPostcode } from "@recovery/common/rules/postcodes";
import * as z from "zod";

import { invalid, notFound } from "../../errors.mjs";
import { forAnyone, forStaff, positionIn, positionQuery } from "../../http/route-options.mjs";
import { findPlaces } from "./find-places.mjs";
import { lookUpPostcode } from "./postcodes.mjs";

const placesQuery = positionQuery.extend({ q: z.string().default("") });

export default function (app) {
  app.get("/dispatch/places", forStaff({ querystring: placesQuery }), ({ query }) =>
    findPlaces(app.context, query.q, positionIn(query)),
  );

  app.get("/geo/postcode/:code", forAnyone(), async ({ params }) => {
    // Not a params schema, whose failures answer 404.
    const { value, error } = readPostcode(params.code);
    if (error) throw invalid({ postcode: error });
    const place = lookUpPostcode(app.context, value);
    if (!place) throw notFound("We don't know that postcode. Check it and try again.");
    return place;
  });
}
