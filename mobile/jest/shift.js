// An operator's work, done through the app's own actions with no screens.
import { acceptOffer, takeStep } from "@/state/job/job-actions";
import { addPhoto } from "@/state/job/photo-actions";
import { takeReading } from "@/state/location/tracking";
import { photoQueue } from "@/state/queue/photo-queue";
import { supportQueue } from "@/state/queue/support-queue";
import { writeQueue } from "@/state/queue/write-queue";

import { stored } from "./fakes/@react-native-async-storage__async-storage";
import { shownNotifications } from "./fakes/expo-notifications";
import { launchApp, signInAs } from "./phone";

export const CAMERA_URI = "file:///app/cache/camera/shot.jpg";

export async function startShift(backend, profile) {
  const operator = await backend.addOperator(profile);
  await signInAs(operator);
  await launchApp();
  return operator;
}

export async function acceptNewJob(backend, overrides) {
  const job = await backend.addJob(overrides);
  expect(await acceptOffer(job.id)).toBe("ok");
  return job;
}

/** Resolves to the photos' ids. */
export async function takePhotos(stage, count) {
  const ids = [];
  while (ids.length < count) ids.push(await addPhoto({ stage, uri: CAMERA_URI }));
  return ids;
}

/** From Accepted to Loaded. Resolves to the ids of the load photos. */
export async function loadVehicle() {
  await takeStep("enRoute");
  await takeStep("arrived");
  const ids = await takePhotos("load", 4);
  await takeStep("loaded");
  return ids;
}

/** What the system does when it has a new fix, whether or not the app is open. */
export function wakeWithFix({ lat, lng }) {
  return takeReading({
    coords: { latitude: lat, longitude: lng, heading: 90, accuracy: 5 },
    timestamp: Date.now(),
  });
}

/** Tries every queue once, without waiting out any pause. */
export async function flushQueue() {
  await supportQueue.flush();
  await writeQueue.flush();
  await photoQueue.flush();
}

export const stepsOf = (job) =>
  job.timeline.filter(({ kind }) => kind === "step").map(({ detail }) => detail.status);
export const everythingOnDisk = () => [...stored.values()].join("\n");
export const alertTitles = () => shownNotifications.map(({ title }) => title);
