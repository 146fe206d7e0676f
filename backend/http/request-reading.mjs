import { IncomingMessage } from "node:http";

import { serializerCompiler, validatorCompiler } from "fastify-type-provider-zod";

import { invalid, notFound } from "../errors.mjs";

export const MAX_BODY_BYTES = 64 * 1024;
const KEY_MAX_LENGTH = 200;

/** Routes give zod schemas. Replacing both of Fastify's compilers saves loading Ajv at start-up. */
export const ZOD_COMPILERS = {
  buildValidator: () => validatorCompiler,
  buildSerializer: () => serializerCompiler,
};

/**
 * Node hands every request that offers an upgrade to Socket.IO, which drops all but its own. With this class,
 * one that offers HTTP/2 (`Upgrade: h2c`) is answered in HTTP/1.1.
 */
export class WebSocketOnlyRequest extends IncomingMessage {
  get upgrade() {
    return this.offersUpgrade && this.headers.upgrade?.toLowerCase() === "websocket";
  }

  set upgrade(offered) {
    this.offersUpgrade = offered;
  }
}

/** Bodies are JSON. An empty one, however it is labelled, is `{}`. */
export function installRequestReading(app) {
  const parseJson = app.getDefaultJsonParser("error", "error");
  const refuse = (request, text, done) => done(invalid({ body: "Send JSON, as application/json." }));
  const unlessEmpty = (parse) => (request, text, done) =>
    text ? parse(request, text, done) : done(null, {});

  app.removeAllContentTypeParsers();
  app.addContentTypeParser("application/json", { parseAs: "string" }, unlessEmpty(parseJson));
  app.addContentTypeParser("*", { parseAs: "string" }, unlessEmpty(refuse));

  app.addHook("preValidation", (request, reply, done) => {
    request.body ??= {};
    // Nothing is named with a NUL, and PostgreSQL fails a query that holds one.
    done(request.url.includes("%00") ? notFound() : undefined);
  });
}

export function idempotencyKeyOf(request) {
  const key = request.headers["idempotency-key"];
  if (key?.length > KEY_MAX_LENGTH) {
    throw invalid({ "Idempotency-Key": `Use at most ${KEY_MAX_LENGTH} characters.` });
  }
  return key;
}
