import { UsageError } from "../../../errors.mjs";
import { UNITS_PER_DEGREE } from "../lines.mjs";

// Several times what the UK needs.
const MOST_NODES = 2 ** 28;
const NODES_PER_GROWTH = 2 ** 16;
const BYTES_EACH = 8;
const UNPLACED = -(2 ** 31);

/** These grow without being copied, and give their memory back as soon as they shrink. */
const resizableBuffer = () => new ArrayBuffer(0, { maxByteLength: MOST_NODES * BYTES_EACH });

/**
 * The positions of the nodes that the map needs, at 16 bytes each: the UK has tens of millions.
 * Call `want` for each, then `seal`, then `place` for every node of the file, then `find`, and last `free`.
 */
export function createNodePositions() {
  const ids = new Float64Array(resizableBuffer());
  const units = new Int32Array(resizableBuffer());
  let [count, cursor] = [0, 0];

  /** The id's place, or -1. It is mostly near the last one, so the search widens from there. */
  function seek(id) {
    let low = cursor;
    let high = cursor;
    for (let step = 1; high < count && ids[high] < id; step *= 16) {
      low = high + 1;
      high = Math.min(count, high + step);
    }
    for (let step = 1; low > 0 && ids[low - 1] >= id; step *= 16) {
      high = low - 1;
      low = Math.max(0, low - step);
    }
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (ids[middle] < id) low = middle + 1;
      else high = middle;
    }
    cursor = low;
    return low < count && ids[low] === id ? low : -1;
  }

  return {
    want(id) {
      if (count === MOST_NODES)
        throw new UsageError("The file is too large. Use one of the UK, or of part of it.");
      if (count % NODES_PER_GROWTH === 0) ids.buffer.resize((count + NODES_PER_GROWTH) * BYTES_EACH);
      ids[count++] = id;
    },
    seal() {
      const wanted = count;
      ids.buffer.resize(wanted * BYTES_EACH);
      ids.sort();
      count = 0;
      for (let index = 0; index < wanted; index += 1) {
        if (count === 0 || ids[index] !== ids[count - 1]) ids[count++] = ids[index];
      }
      for (const { buffer } of [ids, units]) buffer.resize(count * BYTES_EACH);
      units.fill(UNPLACED);
    },
    place(id, lat, lng) {
      const index = seek(id);
      if (index < 0) return;
      units[2 * index] = lat;
      units[2 * index + 1] = lng;
    },
    /** Null for a node beyond the edge of an extract. */
    find(id) {
      const index = seek(id);
      if (index < 0 || units[2 * index] === UNPLACED) return null;
      return { lat: units[2 * index] / UNITS_PER_DEGREE, lng: units[2 * index + 1] / UNITS_PER_DEGREE };
    },
    free() {
      for (const { buffer } of [ids, units]) buffer.resize(0);
    },
  };
}
