import { readPostcode } from "@recovery/common/rules/postcodes";
import { typedField } from "@recovery/common/schemas/fields";
import * as z from "zod";

import { notFound } from "../errors.mjs";
import { lookUpPostcode } from "../services/postcodes.mjs";

const params = z.object({ code: typedField(readPostcode) });

export default function (app) {
  app.get("/geo/postcode/:code", { config: { access: "public" }, schema: { params } }, async (request) => {
    const place = lookUpPostcode(app.context, request.params.code);
    if (!place) throw notFound("We don't know that postcode. Check it and try again.");
    return place;
  });
}
