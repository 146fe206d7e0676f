import { forOperator, idParams } from "../../http/route-options.mjs";
import { readJobRoads } from "./job-roads.mjs";

export default function (app) {
  app.get("/jobs/:id/roads", forOperator({ params: idParams }), ({ operator, params }) =>
    readJobRoads(app.context, { operator, jobId: params.id }),
  );
}
