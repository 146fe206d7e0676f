import path from "node:path";

import serveFiles from "@fastify/static";

import { usePageHeaders } from "../../http/page-headers.mjs";
import { forAnyone } from "../../http/route-options.mjs";

const BUILT = path.resolve(import.meta.dirname, "../../../dist");
const NAMED_BY_CONTENT = /[\\/](assets|_expo)[\\/]/;

export default async function (app) {
  await usePageHeaders(app);
  await app.register(serveFiles, {
    root: BUILT,
    serve: false,
    preCompressed: true,
    cacheControl: false,
    suppressWarning: true,
  });

  function send(reply, build, file) {
    const caching = NAMED_BY_CONTENT.test(`/${file}`) ? "public, max-age=31536000, immutable" : "no-cache";
    return reply.header("cache-control", caching).sendFile(file, path.join(BUILT, build));
  }

  app.get("/", forAnyone(), (request, reply) => send(reply, "web", "index.html"));
  app.get("/assets/*", forAnyone(), (request, reply) => send(reply, "web", `assets/${request.params["*"]}`));

  app.get("/locate/*", forAnyone(), (request, reply) => send(reply, "web", "locate/index.html"));

  app.get("/office", forAnyone(), (request, reply) => reply.redirect("/office/"));
  app.get("/office/*", forAnyone(), (request, reply) => send(reply, "web", "office/index.html"));

  app.get("/driver", forAnyone(), (request, reply) => reply.redirect("/driver/"));
  app.get("/driver/*", forAnyone(), (request, reply) => {
    const file = request.params["*"];
    // Anything but a file is one of the app's own screens.
    return send(reply, "driver", path.extname(file) ? file : "index.html");
  });
}
