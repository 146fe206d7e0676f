import { createPasswordHasher } from "./auth/passwords.mjs";
import { prepareDataFolder } from "./data-folder.mjs";
import { openDatabase } from "./db/connection.mjs";
import { UsageError } from "./errors.mjs";
import { openPhotoStorage } from "./features/media/photo-storage.mjs";
import { createPresence } from "./features/operators/presence.mjs";
import { openStreetMap } from "./features/street-map/street-map.mjs";

/** A command has no sockets; the serving processes notice its changes for themselves. */
const NO_SOCKETS = { closeSessions() {} };

async function connect(config, log) {
  try {
    prepareDataFolder(config);
    return await openDatabase(config, log);
  } catch (error) {
    if (error instanceof UsageError) throw error;
    const setting = config.databaseUrl ? "DATABASE_URL" : "DATA_DIR";
    throw new UsageError(`${setting}: Couldn't open the database (${error.message || error.code}).`);
  }
}

/** What every service is given. `demo()` answers the demo's sign-ins; `passwords` and `now` are for tests. */
export async function openContext(
  config,
  { now = Date.now, log = console, passwords = createPasswordHasher(), demo = null } = {},
) {
  const context = {
    config,
    now,
    log,
    demo,
    live: NO_SOCKETS,
    photos: await openPhotoStorage(config),
    db: await connect(config, log),
    passwords,
    streetMap: openStreetMap(config, log),
    async close() {
      await context.presence.flush();
      await Promise.all([context.passwords.close(), context.streetMap.close(), context.db.destroy()]);
    },
  };
  context.presence = createPresence(context);
  return context;
}

/** For commands: runs `work(context)`, then closes everything. */
export async function withContext(config, work) {
  const context = await openContext(config);
  try {
    return await work(context);
  } finally {
    await context.close();
  }
}
