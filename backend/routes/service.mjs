import { checkHealth } from "../services/health.mjs";
import { clientConfigView } from "../views/client-config.mjs";

const PUBLIC = { config: { access: "public" } };

export default function (app) {
  const { context } = app;

  app.get("/health", PUBLIC, () => checkHealth(context));
  app.get("/client-config", PUBLIC, async () => clientConfigView(context.config, await context.demo?.()));
}
