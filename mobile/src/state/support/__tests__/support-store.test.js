import { runInThisContext } from "node:vm";

import { currentSupportPhone, useSupportStore } from "@/state/support/support-store";

import { expectedYear, NIGHT_LINE, SAMPLE_SUPPORT } from "../../../../../e2e/support/sample-rota.mjs";
import { bodyOf, SUPPORT_PHONE, withBackend } from "../../../../jest/backend";
import { holdReply, intercept, network, requestsTo } from "../../../../jest/network";
import { coldStart, eventually, launchApp, setSignal, signInAs } from "../../../../jest/phone";

const backend = withBackend();
const saveNumbers = (numbers) => bodyOf(backend.staff.put("/dispatch/support", { rota: [], ...numbers }));
const dialsEventually = (phone) => eventually(() => expect(currentSupportPhone()).toBe(phone));

describe("the support numbers on the phone", () => {
  it("are the built-in one on a first launch with no signal, and the desk's once there is one", async () => {
    await saveNumbers({ phone: NIGHT_LINE });
    setSignal(false);
    await launchApp();
    expect(currentSupportPhone()).toBe(SUPPORT_PHONE);

    setSignal(true);
    await dialsEventually(NIGHT_LINE);
  });

  it("survive a restart with no signal", async () => {
    await saveNumbers({ phone: NIGHT_LINE });
    await launchApp();
    await dialsEventually(NIGHT_LINE);

    setSignal(false);
    await coldStart();
    await dialsEventually(NIGHT_LINE);
  });

  it("follow a change made while signed in, and one missed for lack of signal", async () => {
    await signInAs(await backend.addOperator());
    await launchApp();
    await eventually(() => expect(network.sockets.size).toBe(1));
    await saveNumbers({ phone: "+442079460011" });
    await dialsEventually("+442079460011");

    setSignal(false);
    await saveNumbers({ phone: "+442079460012" });
    setSignal(true);
    await dialsEventually("+442079460012");
  });

  it("are not replaced by a Wi-Fi sign-in page", async () => {
    await saveNumbers({ phone: NIGHT_LINE });
    await launchApp();
    await dialsEventually(NIGHT_LINE);

    intercept(/GET \/support$/, () => ({
      status: 200,
      headers: {},
      data: "<h1>Welcome to the services</h1>",
    }));
    network.requests.length = 0;
    await coldStart();
    await eventually(() => expect(requestsTo(/GET \/support$/)[0].status).toBe(200));
    expect(currentSupportPhone()).toBe(NIGHT_LINE);
  });

  it("are not set back by an old reply that arrives late", async () => {
    await saveNumbers({ phone: "+442079460013" });
    const slow = holdReply(/GET \/support$/);
    await launchApp();
    await slow.answered;
    await saveNumbers({ phone: "+442079460014" });
    await dialsEventually("+442079460014");

    slow.release();
    await eventually(() => expect(requestsTo(/GET \/support$/)[0].status).toBe(200));
    expect(currentSupportPhone()).toBe("+442079460014");
  });
});

describe("the rota on the phone", () => {
  const year = expectedYear(2027);
  // Jest hands tests a copy of the environment, and only the real one sets the time zone.
  const { env } = runInThisContext("process");

  /** Runs `work` on a phone set to `zone` that has no `Intl`, giving it a way to set the clock. */
  function onPhoneIn(zone, work) {
    const [machineZone, machineIntl, machineNow] = [env.TZ, Intl, Date.now];
    env.TZ = zone;
    delete globalThis.Intl;
    try {
      return work((at) => (Date.now = () => at));
    } finally {
      Object.assign(globalThis, { Intl: machineIntl });
      Date.now = machineNow;
      if (machineZone) env.TZ = machineZone;
      else delete env.TZ;
    }
  }

  // The server's tests hold GET /support to the same year.
  it.each([
    ["Europe/London", -60],
    ["Pacific/Auckland", -720],
  ])("gives every minute of a year its one number on a phone set to %s", async (zone, julyOffset) => {
    await saveNumbers(SAMPLE_SUPPORT);
    await launchApp();
    await eventually(() => expect(useSupportStore.getState().numbers).toEqual(SAMPLE_SUPPORT));

    const wrong = onPhoneIn(zone, (setClock) => {
      expect(new Date("2027-07-01").getTimezoneOffset()).toBe(julyOffset);
      return year.filter(({ at, phone }) => setClock(at + 30_000) && currentSupportPhone() !== phone);
    });
    expect(year).toHaveLength(365 * 24 * 60);
    expect(wrong.slice(0, 3)).toEqual([]);
  });
});
