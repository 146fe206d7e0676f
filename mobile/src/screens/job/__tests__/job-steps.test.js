import { pointAtOffset } from "@recovery/common/rules/flat-map";
import { fireEvent, screen, userEvent, within } from "@testing-library/react-native";
import { openSettings } from "expo-linking";
import { requestBackgroundPermissionsAsync } from "expo-location";

import "@/state/location/tracking-task";
import { getActiveJob } from "@/state/work/active-job";

import { bodyOf, CARDIFF, withBackend } from "../../../../jest/backend";
import { fillIn, findButton, tap } from "../../../../jest/controls";
import { locationPermission, reportPosition } from "../../../../jest/fakes/expo-location";
import { openJobAt, PICKUP, shootAndKeep, untilJobIs, untilTracking } from "../../../../jest/job-screens";
import { holdReply, intercept, loseReply } from "../../../../jest/network";
import { eventually, setSignal, setTextScale } from "../../../../jest/phone";
import { loadVehicle, takePhotos } from "../../../../jest/shift";

const backend = withBackend();

const cancel = (job, body) => bodyOf(backend.staff.post(`/dispatch/jobs/${job.id}/cancel`, body));
const otherThan = (code) => (code === "1111" ? "2222" : "1111");

describe("Active job", () => {
  test("shows the vehicle, and raises a live lane, a fuel leak and missing keys", async () => {
    const hazards = { liveLane: true, fuelLeak: true, keysPresent: false, notes: "Dog in the back" };
    await openJobAt(backend, "accepted", hazards);

    for (const warning of [/^Live lane/, "Leaking fuel", "No keys"]) {
      expect(screen.getByText(warning)).toBeOnTheScreen();
    }
    const vehicle = within(screen.getByLabelText("Vehicle"));
    for (const fact of ["Ford Focus", "AB12 CDE", "Blue", "Won't start", "Dog in the back"]) {
      expect(vehicle.getByText(fact)).toBeOnTheScreen();
    }
  });

  test("in large text every action is still there, with the photos as the one wide button", async () => {
    setTextScale(2);
    await openJobAt(backend, "arrived");

    for (const name of [
      "Call customer",
      "Text customer",
      "Navigate",
      "Quick messages",
      "Call support 24/7",
    ]) {
      expect(await findButton(name)).toBeEnabled();
    }
    expect(screen.getByText("Next: Loaded")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Loaded" })).toBeNull();
    await tap("Load photos");
    expect(await screen.findByText("0 of 4 taken")).toBeOnTheScreen();
  });

  test("the next step can't be pressed as it appears, so a double tap advances one step", async () => {
    const { job } = await openJobAt(backend, "accepted");
    await findButton("On my way", { disabled: false });
    // Held still, so that the second tap comes at once however slow this machine is.
    jest.useFakeTimers({ doNotFake: ["Date", "performance", "setImmediate", "nextTick", "queueMicrotask"] });
    await fireEvent.press(screen.getByRole("button", { name: "On my way" }));
    await fireEvent.press(await eventually(() => screen.getByRole("button", { name: "Arrived" })));

    expect(screen.getByRole("button", { name: "Arrived" })).toBeDisabled();
    expect(getActiveJob().status).toBe("enRoute");
    await untilJobIs(backend, job, { status: "enRoute" });
  });

  test("within 150 m Arrived is highlighted, and nothing advances by itself", async () => {
    await openJobAt(backend, "enRoute");
    await untilTracking();
    await reportPosition(pointAtOffset(PICKUP, { east: 0, north: 200 }));
    await screen.findByText("220 yd south");
    expect(await findButton("Arrived")).not.toHaveStyle({ outlineWidth: 3 });

    await reportPosition(pointAtOffset(PICKUP, { east: 0, north: 140 }));
    expect(await findButton("Arrived, you are at the pickup")).toHaveStyle({ outlineWidth: 3 });
    expect(getActiveJob().status).toBe("enRoute");
  });

  test("Arrived from over 1 km away asks once", async () => {
    const { job } = await openJobAt(backend, "enRoute");
    await untilTracking();
    await reportPosition(CARDIFF);
    await screen.findByText("4.2 miles north-west");

    await tap("Arrived");
    expect(screen.getByText(/^You seem to be 4.2 miles from the pin/)).toBeOnTheScreen();
    expect(getActiveJob().status).toBe("enRoute");
    await tap("Yes, I'm here");
    await untilJobIs(backend, job, { status: "arrived" });
  });

  test("On my way asks for background location, and a refusal leaves a warning", async () => {
    Object.assign(locationPermission, { background: "undetermined", answer: "denied" });
    const { job } = await openJobAt(backend, "accepted");
    expect(screen.queryByText(/^Shared only while/)).toBeNull();

    await tap("On my way");
    await tap("Continue");

    expect(requestBackgroundPermissionsAsync).toHaveBeenCalledTimes(1);
    await tap("Open settings");
    expect(openSettings).toHaveBeenCalled();
    expect(screen.getByText("Shared only while this app is open")).toBeOnTheScreen();
    await untilJobIs(backend, job, { status: "enRoute" });
  });
});

describe("Deliver", () => {
  test("a code on a hung connection says so, and a wrong one whose reply is lost costs one try", async () => {
    const { job } = await openJobAt(backend, "loaded");
    await tap("Delivered");
    await fillIn({ "Handover code": otherThan(job.handoverCode) });
    let giveUp;
    const hanging = new Promise((resolve) => (giveUp = resolve));
    intercept(/POST .*\/status/, (send) => hanging.then(() => loseReply(send)), 2);
    await userEvent.press(await findButton("Delivered", { disabled: false }));
    await screen.findByText("Still checking the code");

    giveUp();
    await eventually(() => expect(screen.queryByText("Still checking the code")).toBeNull());
    await tap("Delivered");
    expect(await screen.findByText("Wrong code. 4 tries left.")).toBeOnTheScreen();
  });

  test("a vehicle fixed at the roadside ends in those words, in the history too", async () => {
    const { job } = await openJobAt(backend, "arrived");
    await tap("Job menu");
    await tap("Job already done?");
    await tap("Fixed at the roadside", "radio");
    await fillIn({ "Handover code": job.handoverCode });
    await tap("Fixed");

    await screen.findByRole("heading", { name: "Fixed at the roadside" });
    await untilJobIs(backend, job, { status: "delivered", fixedAtRoadside: true });
    await tap("Back to Home");
    await tap("Jobs", "tab");
    expect(await screen.findByText("Fixed at the roadside")).toBeOnTheScreen();
  });

  test("a photo left behind in Job already done? is no proof of a later delivery", async () => {
    await openJobAt(backend, "accepted");
    setSignal(false);
    await takePhotos("delivery", 1);
    await loadVehicle();
    await tap("Delivered");

    await findButton("Add photo: Delivery 1");
    expect(await findButton("Delivered")).toHaveProp("accessibilityHint", "Take a photo");
  });

  test("a wrong code says how many tries are left, and the right one ends on the earnings", async () => {
    const { job } = await openJobAt(backend, "loaded");
    await tap("Delivered");
    await fillIn({ "Handover code": otherThan(job.handoverCode) });
    await tap("Delivered");
    expect(await screen.findByText("Wrong code. 4 tries left.")).toBeOnTheScreen();

    await fillIn({ "Handover code": ` ${[...job.handoverCode].join(" ")}` });
    await tap("Delivered");

    expect(await screen.findByText("Job delivered")).toBeOnTheScreen();
    expect(screen.getByText("£85.00")).toBeOnTheScreen();
    await untilJobIs(backend, job, { status: "delivered", deliveryMethod: "code" });
  });

  test("with no signal it offers a photo, and the delivery follows when the signal does", async () => {
    const { job } = await openJobAt(backend, "loaded");
    setSignal(false);
    await tap("Delivered");
    await screen.findByText("The code needs a signal");
    await tap("Add photo: Delivery 1");
    await shootAndKeep();
    await fillIn({ "Recipient name (optional)": "Sam at the garage" });
    await tap("Delivered");
    expect(await screen.findByText(/^Saved on this phone/)).toBeOnTheScreen();

    setSignal(true);
    await untilJobIs(backend, job, { deliveryMethod: "photo", recipientName: "Sam at the garage" });
  });
});

describe("Report problem", () => {
  test("on a connection that has just hung, it is called reported only once it is", async () => {
    await openJobAt(backend, "enRoute");
    const reply = holdReply(/POST .*\/problems/);
    await tap("Job menu");
    await tap("Report problem");
    await tap("Can't get access", "radio");
    await tap("Send report");
    await screen.findByText("Sending your report…");
    expect(screen.queryByText("Problem reported")).toBeNull();

    reply.release();
    expect(await screen.findByText("Problem reported")).toBeOnTheScreen();
  });

  test("needs a category, takes a photo, and keeps the job", async () => {
    const { job } = await openJobAt(backend, "arrived");
    await tap("Job menu");
    await tap("Report problem");
    await tap("Send report");
    // Under the choices, and again above the button, since the choices may have scrolled away.
    expect(await screen.findAllByText("Choose what the problem is.")).toHaveLength(2);

    await tap("Vehicle differs", "radio");
    expect(screen.queryByText("Choose what the problem is.")).toBeNull();
    await fillIn({ "Details (optional)": "It is a van" });
    await tap("Add a photo");
    await shootAndKeep();
    await tap("Send report");

    expect(await screen.findByText("Problem reported (Vehicle differs): It is a van")).toBeOnTheScreen();
    await untilJobIs(backend, job, {
      status: "arrived",
      reports: [
        { category: "vehicleDiffers", handBack: false, mediaUrl: expect.stringMatching(/^\/media\//) },
      ],
    });
  });

  test("with no signal, neither a report nor a hand-back claims to have reached dispatch", async () => {
    const { job } = await openJobAt(backend, "enRoute");
    setSignal(false);
    await screen.findByText("No signal");
    for (const [item, send, said] of [
      ["Report problem", "Send report", "Report saved, but not sent yet"],
      ["Hand back", "Hand back job", /^Dispatch doesn't know yet/],
    ]) {
      await tap("Job menu");
      await tap(item);
      await tap("Truck breakdown", "radio");
      await tap(send);
      expect(await screen.findByText(said)).toBeOnTheScreen();
    }

    setSignal(true);
    expect(await screen.findByText(/^It will go to another driver/)).toBeOnTheScreen();
    await untilJobIs(backend, job, { status: "open" });
  });

  test("a hand-back with the vehicle loaded needs a written report, and keeps the customer's number", async () => {
    const { job } = await openJobAt(backend, "loaded");
    await tap("Job menu");
    await tap("Hand back");
    await tap("Truck breakdown", "radio");
    await tap("Hand back job");
    expect(getActiveJob().status).toBe("loaded");

    await fillIn({ Details: "Clutch gone, in the lay-by after junction 30" });
    await tap("Hand back job");

    expect(await screen.findByText("The vehicle is still on your truck")).toBeOnTheScreen();
    expect(await findButton("Call customer")).toBeOnTheScreen();
    await untilJobIs(backend, job, { status: "handedBack" });
  });
});

test("a cancellation takes the place of a half-typed report", async () => {
  const { job } = await openJobAt(backend, "enRoute");
  await tap("Job menu");
  await tap("Report problem");
  await fillIn({ "Details (optional)": "The gate is" });
  await cancel(job, { reason: "Customer got it started" });

  expect(await screen.findByText("Cancelled by dispatch")).toBeOnTheScreen();
  expect(screen.getByText("Customer got it started")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Call customer" })).toBeNull();
});

test("an outcome that this release doesn't know still ends the job plainly", async () => {
  const { job } = await openJobAt(backend, "enRoute");
  intercept(new RegExp(`GET /jobs/${job.id}$`), async (send) => {
    const reply = await send();
    return { ...reply, data: reply.data.replaceAll('"cancelled"', '"impounded"') };
  });
  await cancel(job, { reason: "The police have it" });

  expect(await screen.findByText("Job ended")).toBeOnTheScreen();
  expect(await findButton("Back to Home")).toBeOnTheScreen();
});
