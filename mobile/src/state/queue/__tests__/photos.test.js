import { HOUR, MINUTE } from "@recovery/common/rules/time-spans";

import { deliverWithPhotos, reportProblem, takeStep } from "@/state/job/job-actions";
import { addPhoto, retakePhoto } from "@/state/job/photo-actions";
import { getActiveJob } from "@/state/work/active-job";
import { getWork } from "@/state/work/work-store";

import { bodyOf, CARDIFF, milesNorthOf, withBackend } from "../../../../jest/backend";
import { files, Paths, purgeCache } from "../../../../jest/fakes/expo-file-system";
import { GREY_PIXEL, savedImages } from "../../../../jest/fakes/expo-image-manipulator";
import { answerWith, dropRequest, holdReply, intercept, network, requestsTo } from "../../../../jest/network";
import { coldStart, eventually, killApp, launchApp, setSignal, signInAs } from "../../../../jest/phone";
import {
  acceptNewJob,
  CAMERA_URI,
  everythingOnDisk,
  flushQueue,
  loadVehicle,
  startShift,
  takePhotos,
  wakeWithFix,
} from "../../../../jest/shift";

const backend = withBackend();
const UPLOAD = /POST \/media/;
let job;

beforeEach(async () => {
  await startShift(backend);
  job = await acceptNewJob(backend);
});

async function uploadedTo({ id }) {
  const { photos } = await backend.readJob(id);
  return photos.filter(({ mediaUrl }) => mediaUrl).map((photo) => photo.id);
}

async function expectUploaded(toJob, ids) {
  await eventually(async () => expect((await uploadedTo(toJob)).sort()).toEqual([...ids].sort()));
}

const uploadStates = () => getActiveJob().photos.map(({ uploadState }) => uploadState);

test("a photo refused with 413 is shown for retaking, and everything else syncs", async () => {
  intercept(UPLOAD, answerWith(413, "too_large", "That photo is too large."), 1);
  const [refusedId, ...others] = await loadVehicle();
  await flushQueue();

  await expectUploaded(job, others);
  expect((await backend.readJob(job.id)).status).toBe("loaded");
  expect(getActiveJob().photos.find(({ id }) => id === refusedId).uploadState).toBe("failed");
  expect(getWork().setAside).toMatchObject([{ photoId: refusedId, message: "That photo is too large." }]);

  await retakePhoto(refusedId, CAMERA_URI);
  await flushQueue();
  await expectUploaded(job, [refusedId, ...others]);
  expect(uploadStates()).toEqual(Array(4).fill("done"));
  expect(getWork().setAside).toEqual([]);
});

test("the cache folder is wiped with photos queued, and they still upload", async () => {
  setSignal(false);
  const ids = await loadVehicle();
  purgeCache();
  await coldStart();
  setSignal(true);
  await expectUploaded(job, ids);
});

test("photos for two jobs wait together, and each lands on its own job", async () => {
  const recover = intercept(UPLOAD, dropRequest);
  const firstIds = [...(await loadVehicle()), ...(await takePhotos("delivery", 1))];
  await deliverWithPhotos({});
  const second = await acceptNewJob(backend);
  const secondIds = await loadVehicle();
  expect(getActiveJob().photos.map(({ id }) => id)).toEqual(secondIds);

  recover();
  await flushQueue();
  await expectUploaded(job, firstIds);
  await expectUploaded(second, secondIds);
  expect(files.size).toBe(secondIds.length);
});

test("after eight hours with no signal the stored queue holds no image and one position", async () => {
  setSignal(false);
  await loadVehicle();
  const start = Date.now();
  const clock = jest.spyOn(Date, "now");
  let place;
  for (let elapsed = 0; elapsed <= 8 * HOUR; elapsed += MINUTE) {
    clock.mockReturnValue(start + elapsed);
    place = milesNorthOf(CARDIFF, elapsed / HOUR);
    await wakeWithFix(place);
  }

  const [photoBytes] = files.values();
  expect(everythingOnDisk()).not.toContain(photoBytes.toString("base64"));
  expect(everythingOnDisk().length).toBeLessThan(8000);
  expect(everythingOnDisk().match(/"heading"/g)).toHaveLength(1);

  network.requests = [];
  setSignal(true);
  await eventually(async () => expect((await backend.readJob(job.id)).status).toBe("loaded"));
  await eventually(() =>
    expect(requestsTo(/POST \/location/).filter(({ status }) => status)).toMatchObject([{ body: place }]),
  );
});

test("a slow upload holds back no step, and dispatch sees how many photos are still to come", async () => {
  const upload = holdReply(UPLOAD);
  const ids = await loadVehicle();
  await eventually(async () =>
    expect(await backend.readJob(job.id)).toMatchObject({ status: "loaded", photosToCome: 4 }),
  );
  expect(uploadStates().sort()).toEqual(["queued", "queued", "queued", "uploading"]);

  upload.release();
  await expectUploaded(job, ids);
});

describe("a photo of 30 kB", () => {
  const offsetsSent = () =>
    requestsTo(UPLOAD)
      .filter(({ status }) => status)
      .map(({ params }) => params.offset);
  function takePhoto() {
    files.set(CAMERA_URI, Buffer.concat([GREY_PIXEL], 30_000));
    return addPhoto({ stage: "problem", uri: CAMERA_URI });
  }

  /** Each part seems to take `millis`, and the one at `lostOffset` takes the signal with its reply. */
  function slowParts(millis, lostOffset) {
    const clock = jest.spyOn(performance, "now").mockReturnValue(performance.now());
    intercept(UPLOAD, async (send, { params }) => {
      const reply = await send();
      clock.mockReturnValue(performance.now() + millis);
      if (params.offset === lostOffset) setSignal(false);
      return reply;
    });
  }

  test("goes in small parts on a slow link, and on from where it was after a restart", async () => {
    slowParts(2000, 15_000);
    const id = await takePhoto();
    await eventually(() => expect(network.hasSignal).toBe(false));
    await coldStart();
    setSignal(true);

    await expectUploaded(job, [id]);
    expect(offsetsSent()).toEqual([0, 5000, 10_000, 0, 20_000, 25_000]);
  });

  test("stops when another operator signs in, and sends nothing under their name", async () => {
    const firstPart = holdReply(UPLOAD);
    await takePhoto();
    await firstPart.answered;
    await signInAs(await backend.addOperator());
    firstPart.release();
    await flushQueue();
    expect(offsetsSent()).toEqual([0]);
  });

  test("takes two requests on a fast link", async () => {
    slowParts(50);
    await expectUploaded(job, [await takePhoto()]);
    expect(offsetsSent()).toEqual([0, 5000]);
  });
});

test("photos upload after a hand-back, and then leave the phone", async () => {
  setSignal(false);
  await takeStep("enRoute");
  const [photoId] = await takePhotos("problem", 1);
  await reportProblem({ category: "breakdown", photoId, handBack: true });
  setSignal(true);

  await expectUploaded(job, [photoId]);
  expect(await backend.readJob(job.id)).toMatchObject({
    status: "open",
    reports: [{ photoId, handBack: true }],
  });
  await eventually(() => expect(files.size).toBe(0));
});

test("a report goes without its photo when the photo's record is refused", async () => {
  setSignal(false);
  const [photoId] = await takePhotos("problem", 1);
  await reportProblem({ category: "access", photoId });
  intercept(/POST .*\/photos/, answerWith(422, "invalid"));
  setSignal(true);
  await flushQueue();

  expect((await backend.readJob(job.id)).reports).toMatchObject([{ category: "access", photoId: null }]);
  expect(getWork().setAside).toMatchObject([{ label: `Photo, job ${job.reference}` }]);
});

test("a photo whose file has gone is set aside for retaking, and blocks no other", async () => {
  setSignal(false);
  const [lostId, keptId] = await takePhotos("problem", 2);
  files.delete(getWork().photos[0].uri);
  setSignal(true);

  await expectUploaded(job, [keptId]);
  expect(getWork().setAside).toMatchObject([{ photoId: lostId }]);
});

test("queued photos are found again after an update has moved the documents folder", async () => {
  setSignal(false);
  const ids = await takePhotos("problem", 1);
  await killApp();
  const [[oldUri, bytes]] = files;
  files.clear();
  files.set(oldUri.replace(Paths.document.uri, "file:///updated"), bytes);
  Paths.document.uri = "file:///updated";
  await launchApp();
  setSignal(true);
  await expectUploaded(job, ids);
});

test("a ninth load photo is refused on the spot", async () => {
  await takePhotos("load", 8);
  await expect(addPhoto({ stage: "load", uri: CAMERA_URI })).rejects.toThrow("at most 8");
  expect(files.size).toBe(8);
});

test("a photo is kept as a JPEG of 1,600 pixels, compressed harder while it is too heavy", async () => {
  setSignal(false);
  files.set(CAMERA_URI, Buffer.alloc(900_000));
  await addPhoto({ stage: "load", uri: CAMERA_URI });

  expect(savedImages[0]).toMatchObject({ width: 1600, height: 1200, format: "jpeg" });
  expect(savedImages.at(-1).compress).toBeLessThan(savedImages[0].compress);
});

test("photos still upload after a cancellation", async () => {
  setSignal(false);
  const ids = await loadVehicle();
  await bodyOf(backend.staff.post(`/dispatch/jobs/${job.id}/cancel`, { reason: "Booked twice" }));
  setSignal(true);
  await expectUploaded(job, ids);
});
