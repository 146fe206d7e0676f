import { pingDatabase } from "../../db/connection.mjs";
import { unavailable } from "../../errors.mjs";
import { forAnyone } from "../../http/route-options.mjs";
import { pick } from "../../pick.mjs";

async function checkHealth(context) {
  await pingDatabase(context.db).catch((error) => {
    throw unavailable(error);
  });
  return { status: "ok" };
}

function clientConfigView(config, streetMap, demo = null) {
  return {
    ...pick(config, ["firmName", "googleMapsBrowserKey", "mapTileUrl", "mapTileCredit"]),
    streetMap,
    demo,
  };
}

export default function (app) {
  const { context } = app;

  app.get("/health", forAnyone(), () => checkHealth(context));
  app.get("/client-config", forAnyone(), async () =>
    clientConfigView(context.config, await context.streetMap.about(), await context.demo?.()),
  );
}
