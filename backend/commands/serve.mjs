import { readConfig } from "../config.mjs";

const NO_STAFF = "Nobody can sign in to the back office yet. Run: recovery-driver staff add EMAIL";

async function serve() {
  const config = readConfig(process.env);
  const { serveUntilSignalled, startServer } = await import("../server.mjs");
  const { hasStaff } = await import("../features/staff/staff-accounts.mjs");
  const server = await startServer(config);
  if (!(await hasStaff(server.context))) console.log(NO_STAFF);
  serveUntilSignalled(server);
}

export default function (program) {
  program.command("serve").description("run the API, the back office and the tracking page").action(serve);
}
