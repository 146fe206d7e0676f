import helmet from "@fastify/helmet";

const SELF = "'self'";
const GOOGLE_MAP_HOSTS = ["https://*.googleapis.com", "https://*.gstatic.com"];

/** The origin of a tile address, with Leaflet's `{s}` as a wildcard. */
function tileOrigin(mapTileUrl) {
  return /^https?:\/\/[^/]+/.exec(mapTileUrl)[0].replace("{s}", "*");
}

function policy({ googleMapsBrowserKey, mapTileUrl }) {
  const google = googleMapsBrowserKey ? GOOGLE_MAP_HOSTS : [];
  const tiles = mapTileUrl ? [tileOrigin(mapTileUrl)] : [];
  // Photos need a token, so pages fetch them and show them as blobs.
  const inMemory = ["blob:", "data:"];
  return {
    defaultSrc: [SELF],
    scriptSrc: [SELF, ...google],
    // React Native for Web and Leaflet write their styles at run time.
    styleSrc: [SELF, "'unsafe-inline'", ...google],
    imgSrc: [SELF, ...inMemory, ...google, ...tiles],
    fontSrc: [SELF, "data:", ...google],
    connectSrc: [SELF, ...inMemory, ...google],
    workerSrc: [SELF, "blob:"],
    objectSrc: ["'none'"],
    baseUri: ["'none'"],
    formAction: [SELF],
    frameAncestors: [SELF],
  };
}

/** Gives every route of a route file the headers that a browser page needs. */
export async function usePageHeaders(app) {
  const { config } = app.context;
  // Anything that presumes HTTPS would break a trial over plain HTTP on a local network.
  const isHttps = config.publicUrl?.startsWith("https:") ?? false;
  await app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: policy(config) },
    strictTransportSecurity: isHttps && { includeSubDomains: false },
    crossOriginOpenerPolicy: isHttps,
    originAgentCluster: isHttps,
    // A map key is restricted by origin. The path, which may hold a tracking token, is never sent.
    referrerPolicy: { policy: "strict-origin" },
  });
  app.addHook("onRequest", async (request, reply) => void reply.header("x-robots-tag", "noindex, nofollow"));
}
