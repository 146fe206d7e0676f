// Puts a job on the phone's screen, for tests of the job screens.
import { screen } from "@testing-library/react-native";

import { bodyOf, runJobTo } from "./backend";
import { tap } from "./controls";
import { runningTasks } from "./fakes/expo-location";
import { eventually, signInAs } from "./phone";
import { renderApp } from "./render-app";

export const PICKUP = { lat: 51.52791, lng: -3.24213 };
export const DESTINATION = { lat: 51.5842, lng: -2.9977 };

/** Opens the app on a job that has reached `status`. `job` is dispatch's view of it when it was booked. */
export async function openJobAt(backend, status, overrides) {
  const operator = await backend.addOperator();
  const job = await backend.addJob(overrides);
  await runJobTo(operator, job, status);
  await signInAs(operator);
  await renderApp("/job");
  await screen.findByText("Active job");
  return { operator, job, desk: deskFor(backend, job) };
}

export function untilTracking() {
  return eventually(() => expect(runningTasks.size).toBe(1));
}

export async function shootAndKeep() {
  await tap("Take photo");
  await tap("Use photo");
}

export function untilJobIs(backend, { id }, fields) {
  return eventually(async () => expect(await backend.readJob(id)).toMatchObject(fields));
}

/** What dispatch can do to a job: `desk.post("cancel", body)` and `desk.edit(fields)`. */
export function deskFor({ staff }, { id }) {
  return {
    post: (action, body) => bodyOf(staff.post(`/dispatch/jobs/${id}/${action}`, body)),
    edit: (fields) => bodyOf(staff.patch(`/dispatch/jobs/${id}`, fields)),
  };
}
