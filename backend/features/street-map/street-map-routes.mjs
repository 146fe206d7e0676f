import { promisify } from "node:util";
import { gunzip } from "node:zlib";

import * as z from "zod";

import { invalid, notFound } from "../../errors.mjs";
import { forAnyone, forStaff, positionIn, positionQuery } from "../../http/route-options.mjs";
import { MAX_ZOOM, MIN_ZOOM } from "./zooms.mjs";

const count = z
  .string()
  .regex(/^\d{1,5}$/)
  .transform(Number);
const tileParams = z
  .object({ version: z.string().max(40), z: count, x: count, y: count })
  .refine((tile) => tile.z >= MIN_ZOOM && tile.z <= MAX_ZOOM && Math.max(tile.x, tile.y) < 2 ** tile.z);

export default function (app) {
  const { context } = app;

  app.get("/dispatch/roads", forStaff({ querystring: positionQuery }), async ({ query }) => {
    const point = positionIn(query);
    if (!point) throw invalid({ [query.lat === undefined ? "lat" : "lng"]: "Give both lat and lng." });
    return { roads: await context.streetMap.roadsAt(point) };
  });

  app.get("/map/tiles/:version/:z/:x/:y", forAnyone({ params: tileParams }), async (request, reply) => {
    const about = await context.streetMap.about();
    const bytes =
      about && (await context.streetMap.gzippedTile({ ...request.params, version: about.version }));
    if (!bytes) throw notFound();
    // A page opened before an import gets the new map, but mustn't keep it under the old one's address.
    if (request.params.version === about.version) reply.header("cache-control", "public, max-age=604800");
    reply.type("application/vnd.mapbox-vector-tile").header("vary", "accept-encoding");
    if (!request.headers["accept-encoding"]?.includes("gzip")) return promisify(gunzip)(bytes);
    reply.header("content-encoding", "gzip");
    return bytes;
  });
}
