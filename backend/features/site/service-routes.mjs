import { forAnyone } from "../../http/route-options.mjs";
import { pick } from "../../pick.mjs";
import { checkParts, checkReady } from "./health.mjs";

function clientConfigView(config, streetMap, demo = null) {
  return {
    ...pick(config, ["firmName", "googleMapsBrowserKey", "mapTileUrl", "mapTileCredit"]),
    streetMap,
    demo,
  };
}

export default function (app) {
  const { context } = app;

  app.get("/health", forAnyone(), () => checkReady(context));
  app.get("/health/parts", forAnyone(), async (request, reply) => {
    const health = await checkParts(context);
    return reply.code(health.status === "ok" ? 200 : 503).send(health);
  });
  app.get("/client-config", forAnyone(), async () =>
    clientConfigView(context.config, await context.streetMap.about(), await context.demo?.()),
  );
}
