import assert from "node:assert/strict";
import { before, beforeEach, describe, it } from "node:test";

import fc from "fast-check";

import { bodyOf } from "../../../../e2e/support/service-client.mjs";
import { withKey } from "../../../__tests__/support/job-checks.mjs";
import { describeOnEachDatabase } from "../../../__tests__/support/test-service.mjs";
import { mergeSupport } from "../rota-merge.mjs";

const line = (number) => `+442079460${100 + number}`;
const shift = (day, number = day) => ({ days: [day], from: "22:00", to: "06:00", phone: line(number) });
const withRota = (...rota) => ({ phone: line(0), backupPhone: null, rota });
const SEEN = withRota(shift(1), shift(2), shift(3));

describe("Merging two edits of the rota", () => {
  const merge = (mine, saved) =>
    mergeSupport({ seen: SEEN, mine: withRota(...mine), saved: withRota(...saved) });

  it("keeps both whenever they touch different shifts", () => {
    const EDITS = {
      none: (row) => [row],
      number: (row) => [{ ...row, phone: line(50 + row.days[0]) }],
      hours: (row) => [{ ...row, from: "20:00" }],
      removal: () => [],
    };
    const edit = fc.record({ isMine: fc.boolean(), kind: fc.constantFrom(...Object.keys(EDITS)) });
    const keepsBoth = (edits) => {
      const editedBy = (...sides) =>
        SEEN.rota.flatMap((row, index) =>
          EDITS[sides.includes(edits[index].isMine) ? edits[index].kind : "none"](row),
        );
      assert.deepEqual(merge(editedBy(true), editedBy(false)), {
        settings: withRota(...editedBy(true, false)),
        clashes: [],
      });
    };
    fc.assert(fc.property(fc.tuple(edit, edit, edit), keepsBoth), { seed: 1, numRuns: 500 });
  });

  it("follows a shift that the other has moved, and keeps what each added", () => {
    const edited = [shift(1), shift(2, 9), shift(3), shift(4)];
    const moved = [shift(2), shift(1), shift(3), shift(5)];
    const expected = { settings: withRota(shift(2, 9), shift(1), shift(3), shift(5), shift(4)), clashes: [] };
    assert.deepEqual([merge(edited, moved), merge(moved, edited)], [expected, expected]);
  });

  it("names a removed shift, two numbers for one new shift, and two new orders", () => {
    const untouched = [shift(2), shift(3)];
    assert.deepEqual(merge([shift(1, 9), ...untouched, shift(4, 7)], [...untouched, shift(4, 8)]).clashes, [
      "The shift for Thu, 22:00 to 06:00 is now Thu, 22:00 to 06:00 on 020 7946 0108.",
      "The shift for Mon, 22:00 to 06:00 has been removed.",
    ]);
    assert.deepEqual(merge([shift(2), shift(1), shift(3)], [shift(1), shift(3), shift(2)]).clashes, [
      "The shifts have been put in another order.",
    ]);
  });
});

describeOnEachDatabase("Two staff saving the rota", (start) => {
  let service;
  const save = (settings) => service.staff.put("/dispatch/support", settings);
  const savedRota = async () => (await bodyOf(service.anyone.get("/support"))).rota;
  before(async () => (service = await start()));
  beforeEach(() => bodyOf(save(SEEN)));

  it("each keep their own row, at the same moment and when a save is repeated", async () => {
    const edits = [0, 1, 2, 0].map((index) =>
      withRota(...SEEN.rota.with(index, shift(index + 1, 7 + index))),
    );
    await Promise.all(edits.map((edit) => bodyOf(save({ ...edit, version: SEEN }))));
    assert.deepEqual(await savedRota(), [shift(1, 7), shift(2, 8), shift(3, 9)]);
  });

  it("don't undo a later save by retrying one whose reply was lost", async () => {
    const key = withKey();
    const saveMine = () => bodyOf(service.staff.put("/dispatch/support", withRota(shift(1, 7)), key));
    const readActions = () => bodyOf(service.staff.get("/dispatch/actions"));
    await saveMine();
    await bodyOf(save(SEEN));
    const logged = await readActions();
    assert.deepEqual([(await saveMine()).rota, await readActions()], [SEEN.rota, logged]);
  });

  it("are told of a clash, and going ahead replaces only what clashed", async () => {
    const theirs = withRota(shift(1, 7), shift(2, 8), shift(3));
    const mine = withRota(shift(1, 9), shift(2), shift(3));
    await bodyOf(save(theirs));
    const { status, body } = await save({ ...mine, version: SEEN });
    assert.deepEqual([status, body.error.code, await savedRota()], [409, "changed", theirs.rota]);
    assert.match(body.error.changes.join(), /Mon.*020 7946 0107\.$/);

    await bodyOf(save({ ...mine, version: body.error.version }));
    assert.deepEqual(await savedRota(), [shift(1, 9), shift(2, 8), shift(3)]);
  });
});
