import { approximatePin } from "@recovery/common/rules/offers";
import { Platform, Vibration } from "react-native";

import { replayScriptedOffers } from "@/mock/scripted-offers";
import { standInOperator } from "@/mock/stand-in-operators";
import { api } from "@/services/api-client";
import { onLive } from "@/services/live-socket";
import { usePositionStore } from "@/services/position-store";
import { PushChannel } from "@/services/push-channel";
import { serverInstant } from "@/services/server-clock";
import { measuringPoint, nearestFirst } from "@/state/offers/offer-distances";
import { offersQuery, pollOffers } from "@/state/offers/offers";
import { queryClient } from "@/state/query-client";
import { requestPushPermission } from "@/state/session/push-permission";
import { refreshAccount, setOperator, startSession } from "@/state/session/session-store";

import { setAppState } from "../../../../jest/app-state";
import { bodyOf, CARDIFF, milesNorthOf, pickupAt, withBackend } from "../../../../jest/backend";
import {
  AndroidImportance,
  notificationPermission,
  setNotificationChannelAsync,
  shownNotifications,
} from "../../../../jest/fakes/expo-notifications";
import {
  allowSocket,
  dropRequest,
  holdReply,
  intercept,
  network,
  requestsTo,
} from "../../../../jest/network";
import { eventually, killApp, setSignal, signInAs } from "../../../../jest/phone";
import { acceptNewJob, alertTitles, startShift, wakeWithFix } from "../../../../jest/shift";

const backend = withBackend();
const POLL = /GET \/jobs\/open/;

const cachedList = () => queryClient.getQueryData(offersQuery.queryKey);
const listed = () => nearestFirst(cachedList().jobs, measuringPoint());
const pointsSent = () => requestsTo(POLL).map(({ params }) => params.lat);
const listedIds = () => listed().map(({ id }) => id);
const addJobAt = (miles) => backend.addJob(pickupAt(milesNorthOf(CARDIFF, miles)));
const standAt = (place) => usePositionStore.setState({ fix: { ...place, accuracy: 8, at: serverInstant() } });

/** Events only reach a socket that is open, and the app catches up as each one opens. */
async function startShiftWithSocket() {
  const opened = new Promise((resolve) => onLive("connect", resolve));
  const operator = await startShift(backend);
  await opened;
  await pollOffers(0);
  return operator;
}

describe("polling", () => {
  beforeEach(async () => signInAs(await backend.addOperator()));

  test("an unchanged poll from a parked truck is a 304 that keeps the same list, despite GPS jitter", async () => {
    await addJobAt(5);
    standAt(CARDIFF);
    await pollOffers(0);
    const first = cachedList();
    standAt({ lat: CARDIFF.lat + 0.0003, lng: CARDIFF.lng - 0.0004 });
    await pollOffers(0);

    expect(requestsTo(POLL).map(({ status }) => status)).toEqual([200, 304]);
    expect(cachedList()).toBe(first);
  });

  test("an older offer that comes into range is fetched whole", async () => {
    const far = await addJobAt(160);
    await pollOffers(0);
    expect(listedIds()).not.toContain(far.id);
    await api.patch("/me", { homePostcode: "M1 1AE" });
    await pollOffers(0);
    expect(listedIds()).toContain(far.id);
  });

  test("an unchanged offer keeps its identity when a nearer one pushes it down", async () => {
    await addJobAt(9);
    await pollOffers(0);
    const [far] = listed();
    await addJobAt(2);
    await pollOffers(0);
    expect(listed()[1]).toBe(far);
  });

  test("order and distances follow a truck that has really moved, with no new list", async () => {
    const [near, far] = [await addJobAt(2), await addJobAt(20)];
    standAt(CARDIFF);
    await pollOffers(0);
    standAt(milesNorthOf(CARDIFF, 19));
    await pollOffers(0);
    expect(listed()).toMatchObject([
      { id: far.id, pickupMiles: expect.closeTo(1, 0) },
      { id: near.id, pickupMiles: expect.closeTo(17, 0) },
    ]);
    expect(requestsTo(POLL)).toMatchObject([{ params: approximatePin(CARDIFF) }, { status: 304 }]);
  });

  test("a position outside the UK is left out", async () => {
    const job = await addJobAt(5);
    standAt({ lat: 37.33, lng: -122.03 });
    await pollOffers(0);
    expect(pointsSent()).toEqual([undefined]);
    expect(listedIds()).toEqual([job.id]);
  });

  test("several new jobs raise one alert, and only once", async () => {
    await Promise.all([addJobAt(2), addJobAt(9)]);
    await pollOffers(0);
    await pollOffers(0);
    expect(alertTitles()).toEqual(["2 new jobs"]);
  });
});

describe("live events", () => {
  test("add and remove offers with no poll, in order, each with one loud alert", async () => {
    await startShiftWithSocket();
    const recover = intercept(POLL, dropRequest);
    const [far, near] = [await addJobAt(9), await addJobAt(2)];
    await eventually(() => expect(listedIds()).toEqual([near.id, far.id]));
    await bodyOf((await backend.addOperator()).post(`/jobs/${near.id}/accept`));
    await eventually(() => expect(cachedList()).toMatchObject({ jobs: [{ id: far.id }], total: 1 }));

    recover();
    await pollOffers(0);
    const trigger = Platform.OS === "android" ? { channelId: "new-jobs" } : null;
    const loud = {
      title: "New job: £85.00",
      sound: "new_job.wav",
      interruptionLevel: "timeSensitive",
      trigger,
    };
    expect(shownNotifications).toMatchObject([loud, loud]);
    const channels = setNotificationChannelAsync.mock.calls.map(([, { importance }]) => importance);
    expect(new Set(channels)).toEqual(new Set(trigger ? [AndroidImportance.HIGH] : []));
  });

  test("are not undone by a poll that left before them", async () => {
    await startShiftWithSocket();
    const poll = holdReply(POLL);
    const polling = pollOffers(0);
    await poll.answered;
    const job = await addJobAt(2);
    await eventually(() => expect(listedIds()).toEqual([job.id]));
    poll.release();
    await polling;
    expect(listedIds()).toEqual([job.id]);
  });

  test("spare an idle operator most polls of the account", async () => {
    await startShiftWithSocket();
    await refreshAccount();
    network.requests = [];
    await eventually(() => expect(requestsTo(POLL)).toHaveLength(2));
    expect(requestsTo(/GET \/me/).length).toBeLessThan(2);
  });

  test("are covered by the poll when the socket is down", async () => {
    allowSocket(false);
    await startShift(backend);
    await pollOffers(0);
    await addJobAt(2);
    await eventually(() => expect(alertTitles()).toEqual(["New job: £85.00"]));
  });
});

describe("alerts", () => {
  test("come from the location task with the screen off, and no position leaves the phone", async () => {
    await startShift(backend);
    await killApp();
    setAppState("background");
    await addJobAt(2);
    const before = requestsTo(POLL).length;
    await wakeWithFix(CARDIFF);

    expect(alertTitles()).toEqual(["New job: £85.00"]);
    expect(pointsSent().slice(before)).toEqual([undefined, undefined]);
    const receipt = { params: { heard: cachedList().revision }, status: 304 };
    expect(requestsTo(POLL).slice(before)).toMatchObject([{ params: { heard: 0 } }, receipt]);
    expect(requestsTo(/POST \/location/)).toEqual([]);
  });

  test("never reach an offline operator, even from a poll that was already on its way", async () => {
    await signInAs(await backend.addOperator());
    await addJobAt(2);
    const poll = holdReply(POLL);
    const polling = pollOffers(0);
    await poll.answered;
    setOperator((await api.patch("/me", { online: false })).operator);
    poll.release();
    await polling;

    await addJobAt(3);
    await pollOffers(0);
    await replayScriptedOffers();
    expect(alertTitles()).toEqual([]);
  });

  test("don't disturb an operator who is on a job, whose phone doesn't poll for offers", async () => {
    await startShiftWithSocket();
    await acceptNewJob(backend);
    network.requests = [];
    const other = await backend.addJob({ earningsPence: 9900 });
    await eventually(() => expect(listedIds()).toEqual([other.id]));
    await pollOffers(0);
    expect(requestsTo(POLL)).toEqual([]);
    expect(alertTitles()).not.toContain("New job: £99.00");
  });

  test("when refused, leave offers arriving with a buzz, and ask for texts", async () => {
    notificationPermission.status = "denied";
    const vibrate = jest.spyOn(Vibration, "vibrate").mockImplementation(() => {});
    await startShiftWithSocket();
    const job = await addJobAt(2);

    await eventually(() => expect(vibrate).toHaveBeenCalled());
    expect(requestsTo(POLL).at(-1).params.muted).toBe(1);
    expect(listedIds()).toEqual([job.id]);
    expect(alertTitles()).toEqual([]);
  });
});

describe("PushChannel", () => {
  test("registers a token with the account once permission is given", async () => {
    const operator = await backend.addOperator();
    await signInAs(operator);
    notificationPermission.status = "undetermined";

    expect(await requestPushPermission()).toBe("granted");
    await eventually(async () =>
      expect((await bodyOf(operator.get("/me"))).operator.pushToken).toBe(`local:${Platform.OS}`),
    );
  });

  test("gives no token when permission is refused", async () => {
    Object.assign(notificationPermission, { status: "undetermined", answer: "denied" });
    expect(await PushChannel.register()).toBeNull();
    expect(await PushChannel.test()).toBe(false);
  });

  test("hands its test and the scripted offers to onMessage", async () => {
    setSignal(false);
    await startSession({ token: "stand-in", operator: standInOperator("approved") });
    const messages = [];
    const stop = PushChannel.onMessage((message) => messages.push(message));
    await PushChannel.test();
    await replayScriptedOffers();
    stop();

    expect(messages).toMatchObject([
      { title: "Test alert", shown: true },
      { title: "New job: £85.00", body: "Ford Focus, 5 miles away, to Newport" },
      { title: "New job to quote for" },
    ]);
  });
});
