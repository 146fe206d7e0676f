import { DOCUMENT_LABELS } from "@recovery/common/rules/accounts";
import { screen } from "@testing-library/react-native";
import { ImageManipulator } from "expo-image-manipulator";
import { router } from "expo-router";

import { keepDocumentDrafts } from "@/state/session/document-uploads";

import { bodyOf, runJobTo, withBackend } from "../../../../jest/backend";
import { findButton, tap } from "../../../../jest/controls";
import { files } from "../../../../jest/fakes/expo-file-system";
import { answerWith, allowSocket, dropRequest, holdReply, intercept } from "../../../../jest/network";
import { eventually, killApp, signInAs } from "../../../../jest/phone";
import { renderApp } from "../../../../jest/render-app";

const backend = withBackend();

async function openAs(profile) {
  const operator = await backend.addOperator(profile);
  await signInAs(operator);
  await renderApp();
  return operator;
}

test("a document shows its progress and waits out a lost signal, and a failed one can be retried", async () => {
  await openAs({ status: "pending", documents: false });
  intercept(/POST \/media/, answerWith(500, "server_error", "Something went wrong."), 1);
  await tap("Library: Selfie");
  await screen.findByText("Something went wrong.");

  const upload = holdReply(/POST \/media/);
  intercept(/POST \/media/, dropRequest, 2);
  await tap("Retry: Selfie");
  await screen.findByRole("progressbar", { name: "Uploading: Selfie" });
  upload.release();

  await eventually(() => expect(screen.queryByText("3 more photos needed")).toBeOnTheScreen());
  expect(await findButton("Submit documents")).toBeDisabled();
});

test("documents that were uploaded before the app was killed need not be taken again", async () => {
  await openAs({ status: "pending", documents: false });
  const [last, ...others] = Object.values(DOCUMENT_LABELS);
  for (const label of others) await tap(`Library: ${label}`);
  await screen.findByText("1 more photo needed");

  await killApp();
  await renderApp();
  await screen.findByText("1 more photo needed");
  await tap(`Library: ${last}`);
  await tap("Submit documents");

  expect(await screen.findByText("Pending")).toBeOnTheScreen();
});

test("a kept upload that the server no longer has is asked for again", async () => {
  const stranger = await backend.addOperator();
  const { mediaUrl } = await bodyOf(stranger.upload());
  const operator = await backend.addOperator({ status: "pending", documents: false });
  await keepDocumentDrafts(operator.id, { selfie: mediaUrl });
  await signInAs(operator);
  await renderApp();
  const { selfie, ...others } = DOCUMENT_LABELS;
  for (const label of Object.values(others)) await tap(`Library: ${label}`);

  await tap("Submit documents");
  await screen.findByText("1 more photo needed");
  await tap(`Library: ${selfie}`);
  await tap("Submit documents");

  expect(await screen.findByText("Pending")).toBeOnTheScreen();
});

test("a rejected operator sends four new documents, and none stays on the phone", async () => {
  await openAs({ status: "rejected" });
  await tap("Send new documents");

  for (const label of Object.values(DOCUMENT_LABELS)) await tap(`Library: ${label}`);
  await tap("Submit documents");

  await screen.findByText("Pending");
  expect(router.canGoBack()).toBe(false);
  expect([...files.keys()].filter((uri) => !uri.includes("/cache/"))).toEqual([]);
});

test("approval reaches the status screen by polling when the socket can't connect", async () => {
  allowSocket(false);
  const { id } = await openAs({ status: "pending" });
  await screen.findByText("Pending");

  await bodyOf(backend.staff.post(`/dispatch/operators/${id}/status`, { status: "approved" }));

  await eventually(() => expect(screen.queryByRole("switch", { name: "Online" })).toBeOnTheScreen());
});

test("suspension takes Home away and gives the reason", async () => {
  const { id } = await openAs();
  await screen.findByText("No jobs nearby right now");

  const suspension = { status: "suspended", reason: "Insurance has lapsed" };
  await bodyOf(backend.staff.post(`/dispatch/operators/${id}/status`, suspension));

  await screen.findByText("Insurance has lapsed");
  expect(screen.queryAllByRole("tab")).toHaveLength(0);
});

test("a suspended operator sees their jobs and pay, and sends only the photo that is asked for", async () => {
  const operator = await backend.addOperator();
  await runJobTo(operator, await backend.addJob(), "delivered");
  const suspension = { status: "suspended", reason: "Licence expired", retake: ["licenceFront"] };
  await bodyOf(backend.staff.post(`/dispatch/operators/${operator.id}/status`, suspension));
  await signInAs(operator);
  await renderApp();

  for (const list of ["Jobs", "Earnings"]) {
    await tap(list);
    await tap(/^Ford Focus/);
    await screen.findByText("Delivered with the code");
    await tap("Back");
    await tap("Back");
  }
  await tap("Send new documents");
  await screen.findByText("1 more photo needed");
  await tap(`Library: ${DOCUMENT_LABELS.licenceFront}`);
  await tap("Submit documents");

  await screen.findByText("Dispatch has your new documents.");
  expect(router.canGoBack()).toBe(false);
});

test("a damaged image is refused in plain words", async () => {
  await openAs({ status: "pending", documents: false });
  const renderAsync = () => Promise.reject(new Error("Could not load the bitmap"));
  jest.spyOn(ImageManipulator, "manipulate").mockReturnValueOnce({ renderAsync });

  await tap("Library: Selfie");

  expect(await screen.findByText(/^That photo can't be opened/)).toBeOnTheScreen();
});
