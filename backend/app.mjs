import { hash } from "node:crypto";

import compress from "@fastify/compress";
import etag from "@fastify/etag";
import Fastify, { LogController } from "fastify";

import { installGuard } from "./auth/guard.mjs";
import { openContext } from "./context.mjs";
import { installAuditLog } from "./features/staff/audit-log.mjs";
import { ensureFirstStaff } from "./features/staff/staff-accounts.mjs";
import { findTrackedJobId } from "./features/tracking/tracking.mjs";
import { replyNotFound, replyWithError } from "./http/error-replies.mjs";
import {
  installRequestReading,
  MAX_BODY_BYTES,
  WebSocketOnlyRequest,
  ZOD_COMPILERS,
} from "./http/request-reading.mjs";
import { attachSockets } from "./live/socket-server.mjs";
import { loadFeatureFiles } from "./loading.mjs";
import { loggerOptions } from "./logging.mjs";

// Long enough for a photo over one bar of signal.
const REQUEST_TIMEOUT_MILLIS = 5 * 60 * 1000;
const REPLY_HEADERS = { "cache-control": "no-store", "x-content-type-options": "nosniff" };
// Up to the size of an offer list, handing a reply to another thread costs more than compressing it.
const COMPRESSION = {
  encodings: ["gzip"],
  threshold: 512,
  syncThreshold: 128 * 1024,
  globalDecompression: false,
};

export function listeningUrl(app) {
  const { address, port } = app.server.address() ?? { address: "127.0.0.1", port: app.context.config.port };
  return `http://${address.includes(":") ? `[${address}]` : address}:${port}`;
}

function createServer(config, { logStream }) {
  return Fastify({
    http: { IncomingMessage: WebSocketOnlyRequest },
    logger: loggerOptions(config, logStream),
    logController: new LogController({ disableRequestLogging: true }),
    // A logger of its own for each request costs more than most requests do.
    childLoggerFactory: (logger) => logger,
    trustProxy: config.trustProxy > 0 && ((address, hop) => hop < config.trustProxy),
    schemaController: { compilersFactory: ZOD_COMPILERS },
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MILLIS,
    // A request that arrives on an open connection while draining is answered, and its connection closed.
    return503OnClosing: false,
    frameworkErrors: (error, request, reply) => replyNotFound(request, reply),
  });
}

function installHooks(app) {
  app.decorate("routeTable", []);
  app.addHook("onRoute", ({ method, url, config, schema }) => {
    app.routeTable.push({ method, url, access: config?.access, schema });
  });
  app.addHook("onRequest", (request, reply, done) => {
    reply.headers(REPLY_HEADERS);
    done();
  });
  if (app.log.isLevelEnabled("debug")) {
    app.addHook("onResponse", async (request, reply) => {
      app.log.debug(
        { req: request, status: reply.statusCode, millis: Math.round(reply.elapsedTime) },
        "Answered",
      );
    });
  }
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler(replyNotFound);
  installGuard(app);
  installRequestReading(app);
  installAuditLog(app);
}

/** The whole service, apart from listening and periodic work. `options` are those of `openContext`. */
export async function buildApp(config, options = {}) {
  const app = createServer(config, options);
  const context = await openContext(config, { ...options, log: app.log });
  context.publicUrl = () => config.publicUrl ?? listeningUrl(app);
  app.decorate("context", context);
  app.addHook("onClose", () => context.close());

  try {
    context.live = await attachSockets(app, { findTrackedJobId });
    installHooks(app);
    await app.register(etag, { weak: true, hashFn: (body) => hash("sha1", body, "base64url").slice(0, 12) });
    await app.register(compress, COMPRESSION);
    const [routeFiles] = await Promise.all([loadFeatureFiles("routes"), ensureFirstStaff(context)]);
    for (const routes of routeFiles) app.register(async (scope) => void (await routes(scope)));
    await app.ready();
  } catch (error) {
    await app.close();
    throw error;
  }
  return app;
}
