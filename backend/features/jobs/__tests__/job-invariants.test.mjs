import assert from "node:assert/strict";
import { it } from "node:test";

import { isActiveStatus, JOB_STEPS, nextStep, STEP_TIME_FIELDS } from "@recovery/common/rules/job-steps";
import { MINUTE } from "@recovery/common/rules/time-spans";
import fc from "fast-check";

import { bodyOf, CARDIFF } from "../../../../e2e/support/service-client.mjs";
import { idsOf, photoRecord, withKey, wrongCodeFor } from "../../../__tests__/support/job-checks.mjs";
import { describeOnEachDatabase } from "../../../__tests__/support/test-service.mjs";
import { LAY_BY } from "../../../__tests__/support/vehicle-checks.mjs";

const [OPERATORS, JOBS] = [3, 2];

/** Each move answers its last reply, if it makes a request. */
const MOVES = {
  accept: ({ write }) => write("accept"),
  async nextStep({ write, job, read }) {
    const status = nextStep((await read()).status) ?? "delivered";
    if (status === "loaded") await Promise.all([1, 2, 3, 4].map(() => write("photos", photoRecord("load"))));
    return write("status", { status, code: job.handoverCode });
  },
  skipStep: ({ write }) => write("status", { status: "arrived" }),
  guess: ({ write, job }) =>
    write("status", { status: "delivered", retroactive: true, code: wrongCodeFor(job) }),
  alreadyDone: ({ write, job }) =>
    write("status", { status: "delivered", retroactive: true, code: job.handoverCode }),
  lateLoaded: ({ write }) => write("status", { status: "loaded" }),
  lateDelivered: ({ write }) => write("status", { status: "delivered" }),
  dropOff: ({ write }) => write("drop-off", CARDIFF),
  confirmDelivery: ({ dispatch }) => dispatch("confirm-delivery"),
  handBack: ({ write }) =>
    write("problems", { category: "breakdown", text: "Clutch gone", handBack: true, ...LAY_BY }),
  cancel: ({ dispatch }) => dispatch("cancel", { reason: "Started", dropOff: "Our yard" }),
  release: ({ dispatch }) => dispatch("release", { reason: "No answer" }),
  reassign: ({ dispatch, operator }) => dispatch("reassign", { operatorId: operator.id }),
  reoffer: ({ dispatch }) => dispatch("reoffer"),
  markDelivered: ({ dispatch }) => dispatch("deliver", { note: "The garage rang" }),
  async wait({ service }) {
    service.advanceClock(6 * MINUTE);
    await service.runTasks("expire-offers");
  },
};
// Weighted so that most jobs get well along before something ends them.
const WEIGHTS = {
  accept: 6,
  nextStep: 20,
  handBack: 3,
  reassign: 3,
  reoffer: 2,
  release: 3,
  lateLoaded: 3,
  dropOff: 2,
};

const move = fc.record({
  name: fc.oneof(
    ...Object.keys(MOVES).map((name) => ({ weight: WEIGHTS[name] ?? 1, arbitrary: fc.constant(name) })),
  ),
  operator: fc.nat(OPERATORS - 1),
  job: fc.nat(JOBS - 1),
  byAssignee: fc.boolean(),
});
// The moves of one round are made at once.
const rounds = fc.array(fc.array(move, { minLength: 1, maxLength: 4 }), { minLength: 8, maxLength: 14 });

function assertJobHolds(job) {
  const working = isActiveStatus(job.status) || job.status === "delivered";
  if (job.status !== "cancelled") assert.equal(Boolean(job.assignedOperatorId), working, job.status);
  if (isActiveStatus(job.status)) {
    const stamped = JOB_STEPS.filter((step) => job[STEP_TIME_FIELDS[step]]);
    // Given back as loaded, a job has only the steps that its phone sent.
    const isResumed = job.timeline.some(({ detail }) => detail.asLoaded);
    if (!isResumed) assert.deepEqual(stamped, JOB_STEPS.slice(0, JOB_STEPS.indexOf(job.status) + 1));
  }
  if (job.assignments.some(({ loadedAt }) => loadedAt)) {
    assert.ok(job.status === "delivered" || job.custody || job.droppedOff || job.deliveryClaim);
  }
  if (job.status === "loaded") assert.equal(job.custody.operator.id, job.assignedOperatorId);
  if (job.status === "open") assert.equal(job.pickupEmpty, false);
  for (const ending of ["delivered", "cancelled"]) {
    assert.equal(job.messages.filter(({ kind }) => kind === ending).length, Number(job.status === ending));
  }
}

async function assertOperatorHolds(operator, jobs) {
  const paths = ["/me", "/earnings", "/jobs/history", "/jobs/open"];
  const [me, earnings, history, offers] = await Promise.all(paths.map((path) => bodyOf(operator.get(path))));
  const theirs = jobs.filter(({ assignedOperatorId }) => assignedOperatorId === operator.id);
  const delivered = idsOf(theirs.filter(({ status }) => status === "delivered")).sort();

  assert.deepEqual(
    idsOf(theirs.filter(({ status }) => isActiveStatus(status))),
    me.activeJob ? [me.activeJob.id] : [],
  );
  const held = jobs.filter(
    ({ custody, status }) => custody?.operator.id === operator.id && status !== "loaded",
  );
  assert.deepEqual(me.custody.map(({ jobId }) => jobId).sort(), idsOf(held).sort());
  assert.deepEqual(earnings.entries.map(({ jobId }) => jobId).sort(), delivered);
  assert.deepEqual(idsOf(history.jobs.filter(({ outcome }) => outcome === "delivered")).sort(), delivered);
  const offered = jobs.filter(({ id, status }) => status === "open" && !idsOf(history.jobs).includes(id));
  assert.deepEqual(
    idsOf(offers.jobs)
      .filter((id) => idsOf(jobs).includes(id))
      .sort(),
    idsOf(offered).sort(),
  );
}

describeOnEachDatabase("Any run of steps, hand-backs and cancellations", (start) => {
  it("keeps one operator to a job, one job to an operator, one earning to a delivery, and track of each vehicle", async () => {
    const service = await start();
    const statusesReached = new Set();

    function makeMove({ name, byAssignee, ...chosen }, operators, jobs) {
      const job = jobs[chosen.job];
      const assignee = byAssignee && operators.find(({ id }) => id === job.assignedOperatorId);
      const operator = assignee || operators[chosen.operator];
      return MOVES[name]({
        service,
        operator,
        job,
        read: () => service.readJob(job.id),
        write: (action, body) => operator.post(`/jobs/${job.id}/${action}`, body, withKey()),
        dispatch: (action, body) => service.staff.post(`/dispatch/jobs/${job.id}/${action}`, body),
      });
    }

    async function play(script) {
      const operators = await Promise.all(Array.from({ length: OPERATORS }, () => service.addOperator()));
      let jobs = await Promise.all(Array.from({ length: JOBS }, () => service.addJob()));
      for (const round of script) {
        const replies = await Promise.all(round.map((each) => makeMove(each, operators, jobs)));
        assert.deepEqual(
          replies.filter((reply) => reply?.status >= 500),
          [],
        );
        const earlier = jobs;
        jobs = await Promise.all(jobs.map(({ id }) => service.readJob(id)));
        for (const [index, job] of jobs.entries()) {
          assertJobHolds(job);
          statusesReached.add(job.status);
          const { status, version } = earlier[index];
          if (["delivered", "cancelled"].includes(status)) assert.equal(job.status, status);
          assert.ok(job.status === status ? job.version >= version : job.version > version);
        }
        await Promise.all(operators.map((operator) => assertOperatorHolds(operator, jobs)));
      }
    }

    await fc.assert(fc.asyncProperty(rounds, play), { seed: 2027, numRuns: 20, endOnFailure: true });
    assert.deepEqual(
      ["open", ...JOB_STEPS, "cancelled"].filter((status) => !statusesReached.has(status)),
      [],
    );
  });
});
