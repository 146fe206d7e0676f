import { UNITS_PER_DEGREE } from "../lines.mjs";

// Ids need more than 32 bits, so they are filed in pages, which hold only the remainder.
const PAGE_SPAN = 2 ** 26;
const UNPLACED = -(2 ** 31);

/** The first place in the page whose id is `id` or more. Ids mostly come in order, so it tries the last place first. */
function seek(page, id) {
  const { ids, count, cursor } = page;
  let low = 0;
  let high = count;
  if (cursor < count && ids[cursor] < id) {
    low = cursor + 1;
    if (low < count && ids[low] >= id) high = low;
  } else if (cursor === 0 || ids[cursor - 1] < id) return cursor;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (ids[middle] < id) low = middle + 1;
    else high = middle;
  }
  return (page.cursor = low);
}

/**
 * The positions of the nodes that the map needs, at 12 bytes each: the UK has tens of millions.
 * Call `want` for each, then `seal`, then `place` for every node of the file, and then `find`.
 */
export function createNodePositions() {
  const pages = new Map();
  let page;

  /** Turns to the id's page, and answers its place there, or -1. */
  function turnTo(id) {
    const number = Math.floor(id / PAGE_SPAN);
    if (page?.number !== number) page = pages.get(number);
    if (!page) return -1;
    const remainder = id - number * PAGE_SPAN;
    const index = seek(page, remainder);
    return index < page.count && page.ids[index] === remainder ? index : -1;
  }

  return {
    want(id) {
      const number = Math.floor(id / PAGE_SPAN);
      if (page?.number !== number) page = pages.get(number);
      if (!page)
        pages.set(number, (page = { number, ids: new Int32Array(16), count: 0, cursor: 0, units: null }));
      if (page.count === page.ids.length) {
        const full = page.ids;
        page.ids = new Int32Array(Math.ceil(page.count * 1.5));
        page.ids.set(full);
      }
      page.ids[page.count++] = id - number * PAGE_SPAN;
    },
    seal() {
      for (const each of pages.values()) {
        const sorted = each.ids.subarray(0, each.count).sort();
        each.ids = sorted.filter((id, index) => index === 0 || id !== sorted[index - 1]);
        each.count = each.ids.length;
        each.units = new Int32Array(2 * each.count).fill(UNPLACED);
      }
    },
    place({ id, lat, lng }) {
      const index = turnTo(id);
      if (index < 0) return;
      page.units[2 * index] = lat;
      page.units[2 * index + 1] = lng;
    },
    /** Null for a node beyond the edge of an extract. */
    find(id) {
      const index = turnTo(id);
      if (index < 0 || page.units[2 * index] === UNPLACED) return null;
      return {
        lat: page.units[2 * index] / UNITS_PER_DEGREE,
        lng: page.units[2 * index + 1] / UNITS_PER_DEGREE,
      };
    },
  };
}
