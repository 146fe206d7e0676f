import { forAnyone } from "../../http/route-access.mjs";
import { checkHealth } from "./health.mjs";
import { clientConfigView } from "./client-config.mjs";

export default function (app) {
  const { context } = app;

  app.get("/health", forAnyone(), () => checkHealth(context));
  app.get("/client-config", forAnyone(), async () =>
    clientConfigView(context.config, await context.demo?.()),
  );
}
