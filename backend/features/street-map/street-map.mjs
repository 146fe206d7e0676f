import { existsSync, statSync } from "node:fs";

import { MINUTE } from "@recovery/common/rules/time-spans";
import { LRUCache } from "lru-cache";

import { createWorkerPool } from "../../worker-pool.mjs";
import { mapPath } from "./map-queries.mjs";

const WORKER = new URL("map-worker.mjs", import.meta.url);
const TILE_CACHE = { max: 5000, maxSize: 32 * 1024 * 1024, sizeCalculation: (bytes) => bytes.length };
const THREADS = { idleTimeout: 30 * MINUTE };

const pinOf = ({ lat, lng, radiusMetres, side }) => ({ lat, lng, radiusMetres, side });

/** Changes when an import replaces the file. Asked directly, as the file threads may be busy with photos. */
function stampOf(file) {
  if (!existsSync(file)) return null;
  const { ino, mtimeMs } = statSync(file);
  return `${ino} ${mtimeMs}`;
}

/** The imported map, if there is one. It is read on worker threads, since SQLite blocks the one that calls it. */
export function openStreetMap({ dataDir }, log) {
  const file = mapPath(dataDir);
  const lookUps = createWorkerPool(WORKER, { ...THREADS, maxThreads: 2, maxWaiting: 500 });
  // Anyone may ask for tiles, so they have a thread of their own, which gives way to all others.
  const cutter = createWorkerPool(WORKER, { ...THREADS, maxThreads: 1, maxWaiting: 100, niceIncrement: 10 });
  let known = null;

  /** A map that can't be read counts as none, so that bookings and pages go on without it. */
  async function current() {
    const stamp = stampOf(file);
    if (!stamp) return null;
    if (known?.stamp === stamp && known.about) return known;
    const about = await lookUps.run({ file, stamp, task: "about" }).catch((error) => {
      if (known?.stamp !== stamp)
        log.error({ err: error.cause }, "Couldn't read the street map. Import it again");
      return null;
    });
    known = { stamp, about };
    return about && known;
  }

  async function run(task, input, pool = lookUps) {
    const map = await current();
    return map && pool.run({ file, stamp: map.stamp, task, input });
  }

  function runOr(fallback, task, pin) {
    return run(task, pinOf(pin)).then(
      (answer) => answer ?? fallback,
      (error) => {
        log.warn({ err: error.cause }, "Couldn't find a pin's road");
        return fallback;
      },
    );
  }

  const tiles = new LRUCache({
    ...TILE_CACHE,
    ignoreFetchAbort: true,
    fetchMethod: async (key, stale, { context: tile }) => {
      const bytes = await run("gzippedTile", tile, cutter);
      return bytes ? Buffer.from(bytes) : undefined;
    },
  });

  return {
    run,
    about: async () => (await current())?.about ?? null,
    roadsAt: async (point) => (await run("roadsAt", pinOf(point))) ?? [],
    sidesAt: (pin) => runOr([], "sidesAt", pin),
    namePin: (pin) => runOr({ road: null, side: pin.side ?? null }, "namePin", pin),
    gzippedTile: ({ version, z, x, y }) => tiles.fetch(`${version}/${z}/${x}/${y}`, { context: { z, x, y } }),
    close: () => Promise.all([lookUps.close(), cutter.close()]),
  };
}
