import { forVetted, pageQuery } from "../../http/route-options.mjs";
import { readEarnings } from "./earnings.mjs";

export default function payRoutes(app) {
  const { context } = app;

  app.get("/earnings", forVetted({ querystring: pageQuery }), ({ operator, query }) =>
    readEarnings(context, { operator, ...query }),
  );
}
