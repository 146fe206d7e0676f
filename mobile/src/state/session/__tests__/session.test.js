import { MINUTE, SECOND, toMillis } from "@recovery/common/rules/time-spans";

import { standInOperator } from "@/mock/stand-in-operators";
import { api } from "@/services/api-client";
import { serverNow } from "@/services/server-clock";
import { takeStep } from "@/state/job/job-actions";
import { queryClient } from "@/state/query-client";
import { signIn } from "@/state/session/account-actions";
import {
  refreshAccount,
  setOperator,
  signOut,
  startSession,
  useSessionStore,
} from "@/state/session/session-store";
import { getActiveJob } from "@/state/work/active-job";
import { getWork } from "@/state/work/work-store";

import { bodyOf, withBackend } from "../../../../jest/backend";
import { files } from "../../../../jest/fakes/expo-file-system";
import { AFTER_FIRST_UNLOCK, keychain } from "../../../../jest/fakes/expo-secure-store";
import {
  allowSocket,
  dropRequest,
  holdReply,
  intercept,
  network,
  requestsTo,
} from "../../../../jest/network";
import { coldStart, eventually, killApp, setSignal, signInAs } from "../../../../jest/phone";
import { acceptNewJob, everythingOnDisk, flushQueue, startShift, takePhotos } from "../../../../jest/shift";

const backend = withBackend();
const session = useSessionStore.getState;
const realNow = Date.now;

async function signInAgain({ email, password }) {
  await startSession(await api.post("/auth/login", { email, password }));
}

test.each([20, -20])("the phone's clock is out by %i minutes, and times are right", async (minutes) => {
  jest.spyOn(Date, "now").mockImplementation(() => realNow() + minutes * MINUTE);
  await startShift(backend);
  const job = await acceptNewJob(backend);
  setSignal(false);
  await coldStart();

  // Countdowns read serverNow. The allowance covers a header in whole seconds and a busy test machine.
  const error = (instant) => Math.abs(toMillis(instant) - realNow());
  expect(error(serverNow())).toBeLessThan(30 * SECOND);
  await takeStep("enRoute");
  await takePhotos("problem", 1);
  expect(error(getActiveJob().enRouteAt)).toBeLessThan(30 * SECOND);

  setSignal(true);
  await flushQueue();
  const stored = await backend.readJob(job.id);
  expect(error(stored.enRouteAt)).toBeLessThan(30 * SECOND);
  expect(error(stored.photos[0].takenAt)).toBeLessThan(30 * SECOND);
});

test("reading the token throws on a locked phone, and the operator stays signed in", async () => {
  await startShift(backend);
  const job = await acceptNewJob(backend);
  expect([...keychain.items.values()]).toMatchObject([
    { options: { keychainAccessible: AFTER_FIRST_UNLOCK } },
  ]);
  keychain.isLocked = true;
  await coldStart();
  await takeStep("enRoute");
  await flushQueue();
  await refreshAccount();
  expect(session().phase).toBe("signedIn");
  expect(requestsTo(/status/)).toEqual([]);

  keychain.isLocked = false;
  await flushQueue();
  expect((await backend.readJob(job.id)).status).toBe("enRoute");
});

test.each(["pending", "approved", "rejected", "suspended"])(
  "a cold start with no signal keeps a %s account",
  async (status) => {
    setSignal(false);
    await startSession({ token: "stand-in", operator: standInOperator(status) });
    await coldStart();
    expect(session()).toMatchObject({ phase: "signedIn", operator: standInOperator(status) });
  },
);

test("a 401 signs out and forgets the customer, but the queue waits for the same operator alone", async () => {
  const operator = await startShift(backend);
  const job = await acceptNewJob(backend);
  setSignal(false);
  await takeStep("enRoute");
  await bodyOf(operator.post("/auth/logout"));
  setSignal(true);
  await eventually(() => expect(session()).toMatchObject({ phase: "signedOut", wasExpired: true }));
  await eventually(() => expect(everythingOnDisk()).not.toContain(job.customerPhone));

  network.requests = [];
  await signInAs(await backend.addOperator());
  await flushQueue();
  expect(getActiveJob()).toBeNull();
  expect(requestsTo(/status/)).toEqual([]);

  await signOut();
  await signInAgain(operator);
  await eventually(async () => expect((await backend.readJob(job.id)).status).toBe("enRoute"));
  await eventually(() => expect(getActiveJob()).toMatchObject({ id: job.id, status: "enRoute" }));
});

test("a job cancelled while the operator was signed out is told on their return", async () => {
  const operator = await startShift(backend);
  const job = await acceptNewJob(backend);
  await signOut();
  await bodyOf(backend.staff.post(`/dispatch/jobs/${job.id}/cancel`, { reason: "Car restarted" }));
  await signInAgain(operator);
  await eventually(() =>
    expect(getWork().ending).toMatchObject({ outcome: "cancelled", endReason: "Car restarted" }),
  );
});

test("a late 401 for an old token leaves the new session alone", async () => {
  allowSocket(false);
  const operator = await backend.addOperator();
  await signInAs(operator);
  await bodyOf(operator.post("/auth/logout"));
  const reply = holdReply(/GET \/earnings/);
  const asking = api.get("/earnings");
  await reply.answered;
  await signInAgain(operator);
  reply.release();

  await expect(asking).rejects.toMatchObject({ status: 401 });
  expect(session().phase).toBe("signedIn");
});

test("a slow poll does not put an operator back online", async () => {
  await signInAs(await backend.addOperator());
  const poll = holdReply(/GET \/me/);
  const polling = refreshAccount();
  await poll.answered;
  setOperator((await api.patch("/me", { online: false })).operator);
  intercept(/GET \/me/, dropRequest);
  poll.release();
  await polling;
  expect(session().operator.online).toBe(false);
});

test("signing out ends the server's session and empties the cache and the vault", async () => {
  const operator = await startShift(backend);
  queryClient.setQueryData(["earnings"], { todayPence: 8500 });
  await signOut();
  await coldStart();

  expect(session()).toMatchObject({ phase: "signedOut", operator: null });
  expect(queryClient.getQueryData(["earnings"])).toBeUndefined();
  expect(keychain.items.size).toBe(0);
  expect((await operator.get("/me")).status).toBe(401);
});

describe("signing out with no signal", () => {
  async function signOutUnheard() {
    const operator = await startShift(backend);
    setSignal(false);
    await signOut();
    expect(session().phase).toBe("signedOut");
    return operator;
  }

  test("ends the session and goes offline once there is signal, even after a restart", async () => {
    const operator = await signOutUnheard();
    await coldStart();
    expect((await bodyOf(operator.get("/me"))).operator.online).toBe(true);

    setSignal(true);
    await eventually(() => expect(keychain.items.size).toBe(0));
    expect((await operator.get("/me")).status).toBe(401);
    const { email, password } = operator;
    expect((await api.post("/auth/login", { email, password })).operator.online).toBe(false);
  });

  test("reaches the server before the next sign-in does", async () => {
    const { email, password } = await signOutUnheard();
    await killApp();
    setSignal(true);
    network.requests = [];
    await signIn({ email, password });

    expect(requestsTo(/auth/).map(({ path }) => path)).toEqual(["/auth/logout", "/auth/login"]);
  });

  test("leaves a later session alone when the old one has already ended", async () => {
    const operator = await signOutUnheard();
    await killApp();
    await bodyOf(operator.post("/auth/logout"));
    setSignal(true);
    await signInAs(await backend.addOperator());
    await coldStart();

    await eventually(() => expect(keychain.items.size).toBe(1));
    expect(requestsTo(/logout/).at(-1).status).toBe(401);
    expect(session().phase).toBe("signedIn");
  });
});

test("erasing leaves nothing of the operator on the phone", async () => {
  const operator = await startShift(backend);
  const job = await acceptNewJob(backend);
  setSignal(false);
  await takePhotos("problem", 1);
  await signOut({ erase: true });

  expect(files.size).toBe(0);
  expect(everythingOnDisk()).not.toContain(job.id);
  expect(everythingOnDisk()).not.toContain(operator.email);
});

test("a tap that comes just as the session ends is refused, not shown as done", async () => {
  await startShift(backend);
  await acceptNewJob(backend);
  await signOut();
  await expect(takeStep("enRoute")).rejects.toThrow("signed out");
});

test("a phone that has signed in before is not locked out by a stranger's guesses", async () => {
  const { email, password } = await backend.addOperator();
  await signIn({ email, password });
  await signOut();
  const guess = () => backend.anyone.post("/auth/login", { email, password: "a guess" });
  await Promise.all(Array.from({ length: 15 }, guess));

  await signIn({ email, password });
  expect(session().phase).toBe("signedIn");
});
