import { readFile } from "node:fs/promises";

import { usePageHeaders } from "../../http/page-headers.mjs";
import { forAnyone } from "../../http/route-options.mjs";
import { withFirstView } from "./first-view.mjs";
import { readTracking } from "./tracking.mjs";

const PAGE = new URL("../../../dist/web/track/index.html", import.meta.url);

export default async function trackingPageRoutes(app) {
  await usePageHeaders(app);

  app.get("/track/*", forAnyone(), async ({ params }, reply) => {
    // Messaging apps sometimes take a following full stop or slash into the link.
    const [token] = /^[\w-]*/.exec(params["*"]);
    // Without a view the page asks for one itself, and explains a dead link or a service that is down.
    const [html, view] = await Promise.all([
      readFile(PAGE, "utf8"),
      readTracking(app.context, token).catch(() => null),
    ]);
    return reply
      .type("text/html; charset=utf-8")
      .send(view ? withFirstView(html, view, app.context.now()) : html);
  });
}
