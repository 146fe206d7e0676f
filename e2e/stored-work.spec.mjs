// The browser build's own storage and clock. The phone's are tested under jest.
import { button, expect, signIn, test } from "./support/fixtures.mjs";
import { runJobTo } from "./support/service-client.mjs";

const isApiCall = ({ pathname }) => !pathname.startsWith("/driver/");

async function shoot(page) {
  await button(page, "Take photo").click();
  await button(page, "Use photo").click();
}

async function openLoadPhotos({ service, openPhone }) {
  const operator = await service.addOperator();
  const job = await service.addJob();
  await runJobTo(operator, job, "arrived");
  const page = await openPhone(operator);
  await button(page, /^Load photos/).click();
  return { page, job };
}

async function takeLoadPhotos(page) {
  await button(page, "Add photo: Front").click();
  for (const number of [1, 2, 3, 4]) {
    await expect(page.getByText(`Photo ${number} of 4`)).toBeVisible();
    await shoot(page);
  }
  await expect(button(page, /^View photo/)).toHaveCount(4);
}

test("photos and steps taken with no signal outlive a reload, and then reach dispatch", async ({
  service,
  openPhone,
}) => {
  const { page, job } = await openLoadPhotos({ service, openPhone });
  await page.route(isApiCall, (route) => route.abort());
  await takeLoadPhotos(page);
  await button(page, /^Loaded/).click();
  await expect(page.getByText(/^No signal\..*4 photos/)).toBeVisible();

  await page.reload();
  await expect(page.getByText(/^No signal\..*4 photos/)).toBeVisible();
  await page.unroute(isApiCall);

  await expect
    .poll(() => service.readJob(job.id), { timeout: 20_000 })
    .toMatchObject({
      status: "loaded",
      photos: Array(4).fill({ uploadState: "done" }),
    });
});

test("a photo that a proxy refuses as too large is offered for retaking", async ({ service, openPhone }) => {
  const { page, job } = await openLoadPhotos({ service, openPhone });
  await page.route("**/media/parts?*", (route) => route.fulfill({ status: 413, body: "Too large" }), {
    times: 1,
  });
  await takeLoadPhotos(page);
  await expect(button(page, /^View photo.*sent$/)).toHaveCount(3);

  await button(page, "View photo: Front, not sent").click();
  await button(page, "Replace photo").click();
  await shoot(page);
  await expect(button(page, /^View photo.*sent$/)).toHaveCount(4);
  expect((await service.readJob(job.id)).photosToCome).toBe(0);
});

test("with the clock 20 minutes fast, a ten-minute offer still counts down", async ({
  service,
  openPhone,
}) => {
  const page = await openPhone();
  await page.clock.setSystemTime(Date.now() + 20 * 60_000);
  await signIn(page, await service.addOperator());
  await service.addJob();

  await page.getByRole("link", { name: /Ford Focus/ }).click();
  await expect(page.getByText(/^(9:\d\d|10:0\d) left$/)).toBeVisible();
});
