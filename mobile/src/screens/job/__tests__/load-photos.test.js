import { act, screen } from "@testing-library/react-native";
import { ImageManipulator } from "expo-image-manipulator";
import { launchCameraAsync } from "expo-image-picker";

import { refreshAccount } from "@/state/session/session-store";
import { getActiveJob } from "@/state/work/active-job";

import { setAppState } from "../../../../jest/app-state";
import { withBackend } from "../../../../jest/backend";
import { findButton, tap } from "../../../../jest/controls";
import { cameraHardware, capturePhotoToFile } from "../../../../jest/fakes/react-native-vision-camera";
import { openJobAt, shootAndKeep, untilJobIs } from "../../../../jest/job-screens";
import { answerWith, intercept } from "../../../../jest/network";
import { setSignal } from "../../../../jest/phone";
import { flushQueue, takePhotos } from "../../../../jest/shift";

const backend = withBackend();
const camera = () => screen.getByTestId("camera").props;
const uploaded = (count) => ({ photos: Array(count).fill({ stage: "load", uploadState: "done" }) });
let job;

beforeEach(async () => {
  ({ job } = await openJobAt(backend, "arrived"));
  await tap("Load photos");
});

test("the camera guides each side in turn, and Loaded says why it waits until the fourth", async () => {
  expect(await findButton("Loaded", { disabled: true })).toHaveTextContent(/Take 4 more photos first/);
  expect(screen.getByText("Rear")).toBeOnTheScreen();
  expect(screen.getAllByRole("button", { name: /^Add photo/ })).toHaveLength(1);
  await tap("Add photo: Front");
  for (const side of [/^The front/, /^The rear/, /^The whole left side/]) {
    await screen.findByText(side);
    await shootAndKeep();
  }
  await screen.findByText(/^The whole right side/);
  await tap("Close camera");
  expect(await findButton("Loaded", { disabled: true })).toHaveTextContent(/Take 1 more photo first/);

  await tap("Add photo: Right side");
  await shootAndKeep();
  await tap("Loaded");

  expect(await findButton("Delivered")).toBeOnTheScreen();
  await untilJobIs(backend, job, { status: "loaded", ...uploaded(4) });
});

test("no ninth photo is offered", async () => {
  await takePhotos("load", 7);
  await tap("Add photo: Damage 4");
  await shootAndKeep();

  expect(await screen.findByText("8 taken, 8 at most")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /^Add photo/ })).toBeNull();
});

test("a dark shot has the torch, a preview and a retake", async () => {
  await tap("Add photo: Front");
  await tap("Take photo");
  expect((await screen.findByLabelText("The photo just taken")).props.source.uri).toBe(
    "file:///cache/shot-1.jpg",
  );
  expect(camera().outputs[0].options.containerFormat).toBe("jpeg");

  await tap("Retake");
  expect(camera().torchMode).toBe("off");
  await tap("Torch on");
  expect(camera().torchMode).toBe("on");
  await shootAndKeep();

  await screen.findByText("Photo 2 of 4");
  expect(camera().torchMode).toBe("on");
  expect(capturePhotoToFile).toHaveBeenCalledTimes(2);
  expect(getActiveJob().photos).toHaveLength(1);
});

test("a camera with no torch is never asked for one, and rests while the app is away", async () => {
  cameraHardware.hasTorch = false;
  await tap("Add photo: Front");
  await findButton("Take photo", { disabled: false });
  expect(await findButton("Torch on")).toBeDisabled();
  expect(camera().torchMode).toBeUndefined();

  await act(() => setAppState("background"));
  expect(camera().isActive).toBe(false);
});

test("a shot that fails says so, and the next one works", async () => {
  capturePhotoToFile.mockRejectedValueOnce(new Error("Capture failed"));
  await tap("Add photo: Front");
  await tap("Take photo");
  expect(await screen.findByText(/^The camera didn't take that one/)).toBeOnTheScreen();

  await shootAndKeep();
  await untilJobIs(backend, job, uploaded(1));
});

test("a damaged shot is not blamed on a full phone, nor a full phone on the shot", async () => {
  const fail = () => Promise.reject(new Error("A library's own words"));
  const release = () => {};
  jest
    .spyOn(ImageManipulator, "manipulate")
    .mockReturnValueOnce({ renderAsync: fail })
    .mockReturnValueOnce({ renderAsync: async () => ({ saveAsync: fail, release }), release });
  await tap("Add photo: Front");
  await tap("Take photo");
  await tap("Use photo");
  expect(await screen.findByText(/^That photo can't be opened/)).toBeOnTheScreen();
  await tap("Use photo");
  expect(await screen.findByText(/Free some space/)).toBeOnTheScreen();
});

test("a refused camera leads to settings alone, since a library photo would pass as just taken", async () => {
  cameraHardware.answer = "denied";
  await tap("Add photo: Front");
  await findButton("Open settings");
  expect(screen.queryByRole("button", { name: /Choose a photo|camera app/ })).toBeNull();
});

test("when the camera won't start, the phone's camera app takes the photo", async () => {
  cameraHardware.isBroken = true;
  await tap("Add photo: Front");
  await tap("Use the camera app");
  await tap("Use photo");

  await untilJobIs(backend, job, uploaded(1));
  expect(launchCameraAsync).toHaveBeenCalledTimes(1);
});

test("a photo that the server refuses is shown for retaking", async () => {
  intercept(/POST \/media/, answerWith(413, "too_large"), 1);
  await takePhotos("load", 4);

  await tap("View photo: Front, not sent");
  await tap("Replace photo");
  await shootAndKeep();

  await untilJobIs(backend, job, uploaded(4));
  expect(await findButton("View photo: Front, sent")).toBeOnTheScreen();
});

test("a refused photo can be seen and sent again, also when it was its record that was refused", async () => {
  intercept(/POST \/media/, answerWith(422, "invalid"), 1);
  await takePhotos("load", 1);
  await tap("View photo: Front, not sent");
  await tap("Send again");
  await untilJobIs(backend, job, uploaded(1));

  intercept(/POST .*\/photos/, answerWith(422, "invalid"), 1);
  await takePhotos("load", 1);
  await tap("1 item could not be sent", "link");
  await screen.findByLabelText(`Photo, job ${job.reference}`);
  await tap(/^Send again/);
  await untilJobIs(backend, job, uploaded(2));
});

test("a mistaken photo is replaced in its place, with no signal", async () => {
  setSignal(false);
  const [, mistakenId] = await takePhotos("load", 3);
  await tap(/^View photo: Rear/);
  await tap("Replace photo");
  await shootAndKeep();
  await screen.findByText("3 of 4 taken");
  const shownIds = () => getActiveJob().photos.map(({ id }) => id);
  const unsent = shownIds();
  expect(unsent).not.toContain(mistakenId);

  setSignal(true);
  await flushQueue();
  expect(shownIds()).toEqual(unsent);
  expect(await refreshAccount()).toBe(true);
  expect(shownIds()).toEqual(unsent);
});
