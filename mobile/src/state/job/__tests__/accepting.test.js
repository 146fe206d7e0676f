import { screen, userEvent } from "@testing-library/react-native";

import { acceptOffer, deliverWithPhotos, takeStep } from "@/state/job/job-actions";
import { refreshAccount } from "@/state/session/session-store";
import { getActiveJob } from "@/state/work/active-job";
import { getWork } from "@/state/work/work-store";

import { bodyOf, withBackend } from "../../../../jest/backend";
import {
  allowSocket,
  answerWith,
  dropRequest,
  holdReply,
  intercept,
  loseReply,
} from "../../../../jest/network";
import { coldStart, eventually, setSignal, signInAs } from "../../../../jest/phone";
import { renderApp } from "../../../../jest/render-app";
import { acceptNewJob, alertTitles, flushQueue, startShift, takePhotos } from "../../../../jest/shift";

import NetInfo, { reportConnection } from "../../../../jest/fakes/@react-native-community__netinfo";

const backend = withBackend();

async function openHomeWithAnOffer() {
  await signInAs(await backend.addOperator());
  await backend.addJob();
  await renderApp();
  return screen.findByRole("button", { name: /^Accept/ });
}

test.each([
  ["the reply is", 1],
  ["every reply is", Infinity],
])("the server takes Accept but %s lost, and the operator lands on Active job", async (_, times) => {
  const accept = await openHomeWithAnOffer();
  allowSocket(false);
  intercept(/POST .*\/accept/, loseReply, times);
  await userEvent.press(accept);

  expect(await screen.findByRole("button", { name: /^On my way/ })).toBeOnTheScreen();
  expect(screen.queryByText(/Taken by another driver/)).toBeNull();
});

test("NetInfo says offline but the server answers, and Accept works", async () => {
  const accept = await openHomeWithAnOffer();
  reportConnection(false);
  await userEvent.press(accept);

  expect(await screen.findByRole("button", { name: /^On my way/ })).toBeOnTheScreen();
  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: `${backend.url}/health` }),
  );
});

test("the exact pin comes from Accept's reply alone, and outlives a cold start with no signal", async () => {
  await startShift(backend);
  intercept(/^GET/, dropRequest);
  const { pickupLat, pickupLng, customerPhone } = await acceptNewJob(backend);
  expect(getActiveJob()).toMatchObject({ pickupLat, pickupLng, customerPhone });

  setSignal(false);
  await coldStart();
  expect(getActiveJob()).toMatchObject({ pickupLat, pickupLng, customerPhone, status: "accepted" });
});

test("the operator's own Accept raises no alert, even when a poll shows the job first", async () => {
  await startShift(backend);
  const job = await backend.addJob();
  const reply = holdReply(/POST .*\/accept/);
  const accepting = acceptOffer(job.id);
  await reply.answered;
  await refreshAccount();
  reply.release();

  expect(await accepting).toBe("ok");
  expect(alertTitles()).not.toContain("You have a job");
});

test("a job that another operator has is taken", async () => {
  await startShift(backend);
  const job = await backend.addJob();
  await bodyOf((await backend.addOperator()).post(`/jobs/${job.id}/accept`));

  expect(await acceptOffer(job.id)).toBe("taken");
  expect(getActiveJob()).toBeNull();
});

test("Accept with no signal fails, and is not queued", async () => {
  await startShift(backend);
  const job = await backend.addJob();
  setSignal(false);

  await expect(acceptOffer(job.id)).rejects.toMatchObject({ noSignal: true });
  expect(getWork().writes).toEqual([]);
});

test("Accept first sends the last job's Delivered, without which the operator would be busy", async () => {
  await startShift(backend);
  const first = await acceptNewJob(backend);
  const recover = intercept(
    /POST .*\/status/,
    answerWith(503, "unavailable", "Later.", { "retry-after": "600" }),
  );
  await takePhotos("delivery", 1);
  await deliverWithPhotos({ retroactive: true });
  await flushQueue();
  recover();

  const second = await acceptNewJob(backend);
  expect((await backend.readJob(first.id)).status).toBe("delivered");
  expect(getActiveJob().id).toBe(second.id);
});

describe("a slow reply from /me", () => {
  async function overtakePoll(act) {
    await refreshAccount();
    const poll = holdReply(/GET \/me/);
    const polling = refreshAccount();
    await poll.answered;
    await act();
    // With later polls silenced, nothing could hide what the slow one did.
    intercept(/GET \/me/, dropRequest);
    poll.release();
    await polling;
  }

  beforeEach(async () => {
    allowSocket(false);
    await startShift(backend);
  });

  test("does not undo a newer Accept", async () => {
    await overtakePoll(() => acceptNewJob(backend));
    expect(getActiveJob().status).toBe("accepted");
    expect(getWork().ending).toBeNull();
  });

  test("does not undo a newer step", async () => {
    await acceptNewJob(backend);
    await overtakePoll(async () => {
      await takeStep("enRoute");
      await eventually(() => expect(getWork().writes).toEqual([]));
    });
    expect(getActiveJob().status).toBe("enRoute");
  });

  test("does not bring back a delivered job", async () => {
    await acceptNewJob(backend);
    await takePhotos("delivery", 1);
    await overtakePoll(async () => {
      await deliverWithPhotos({ retroactive: true });
      await flushQueue();
    });
    expect(getActiveJob()).toBeNull();
    expect(getWork().ending.outcome).toBe("delivered");
  });
});
