import { invalid } from "../errors.mjs";

export const PAGE_SIZE = 50;
const CURSOR = /^(\d{4}-[\dT:.-]{18}Z) ([\w-]{1,64})$/;

function readCursor(cursor) {
  const parts = CURSOR.exec(Buffer.from(String(cursor), "base64url").toString());
  if (!parts) throw invalid({ before: "That isn't a cursor from this list." });
  return parts.slice(1);
}

/**
 * One page of `query`, newest first, as `{rows, nextCursor}`. `time` and `id` name the columns to order
 * by; an index that ends with them makes every page cost the same.
 */
export async function readPage(query, { time, id, before, size = PAGE_SIZE }) {
  const found = await query
    .select([`${time} as pageTime`, `${id} as pageId`])
    .$if(Boolean(before), (page) =>
      page.where((eb) => eb(eb.refTuple(time, id), "<", eb.tuple(...readCursor(before)))),
    )
    .orderBy(time, "desc")
    .orderBy(id, "desc")
    .limit(size + 1)
    .execute();
  const rows = found.slice(0, size);
  const last = found.length > size ? rows.at(-1) : null;
  return { rows, nextCursor: last && Buffer.from(`${last.pageTime} ${last.pageId}`).toString("base64url") };
}
