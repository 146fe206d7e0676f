import assert from "node:assert/strict";
import { describe, it } from "node:test";

import { absentReportText, canReportAbsent } from "../contact-attempts.js";
import { PROBLEM_TEXT_MAX } from "../job-steps.js";

const at = (time) => `2027-07-01T${time}:00.000Z`;
const opened = (kind, time, to = "customer") => ({ kind: "contact", at: at(time), detail: { kind, to } });
const jobWith = (timeline, status = "arrived") => ({ status, acceptedAt: at("02:00"), timeline });

describe("tries at reaching the customer", () => {
  const twoCalls = [opened("call", "02:05"), opened("call", "02:09")];

  it("allow a report of absence after two calls, until the vehicle is loaded", () => {
    assert.equal(canReportAbsent(jobWith(twoCalls)), true);
    assert.equal(canReportAbsent(jobWith([opened("call", "02:05"), opened("text", "02:06")])), false);
    assert.equal(canReportAbsent(jobWith(twoCalls, "loaded")), false);
  });

  it("leave out the garage, an earlier assignment and a number that has since been corrected", () => {
    const oneCall = opened("call", "02:20");
    for (const others of [
      [opened("call", "02:05", "destination")],
      [opened("call", "01:30")],
      [...twoCalls, { kind: "phoneChanged", at: at("02:10") }],
    ]) {
      assert.equal(canReportAbsent(jobWith([...others, oneCall])), false);
    }
  });

  it("are written out in UK time", () => {
    assert.equal(
      absentReportText(jobWith([opened("text", "02:10"), ...twoCalls.toReversed()])),
      "No answer from the customer. I tried 2 calls (03:05, 03:09) and 1 text (03:10).",
    );
  });

  it("fit the report however many there were", () => {
    const text = absentReportText(
      jobWith(
        Array(200)
          .fill([opened("call", "02:05"), opened("text", "02:06")])
          .flat(),
      ),
    );
    assert.match(text, /200 calls \(latest 03:05/);
    assert.ok(text.length <= PROBLEM_TEXT_MAX);
  });
});
