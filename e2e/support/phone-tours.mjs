// Between them, these reach every route of the phone app and its common sheets. Each calls
// `look(page, text)` at each stop, with some text that shows once the screen is ready.
import { button, catchPhoneLinks, expect } from "./fixtures.mjs";
import { chooseFromJobMenu, openJobAt, takePhotos } from "./job-screens.mjs";
import { bodyOf, runJobTo } from "./service-client.mjs";

const BACK = /^Back$/;

/** Runs in the page. Takes the running app to an address, as the browser's Forward does. */
async function moveTo(href) {
  history.pushState(null, "", href);
  dispatchEvent(new PopStateEvent("popstate"));
  await new Promise(requestAnimationFrame);
}

/** `open` starts the app afresh at its first address, and at every one with `restartAtEachLink`. */
function guide(page, look, restartAtEachLink) {
  return {
    async open(textByAddress) {
      for (const [index, [address, text]] of Object.entries(textByAddress).entries()) {
        const { href } = new URL(`/driver/${address}`, page.url());
        await (index === 0 || restartAtEachLink ? page.goto(href) : page.evaluate(moveTo, href));
        await look(page, text);
      }
    },
    async tap(names, text) {
      for (const name of names) await button(page, name).first().click();
      await look(page, text);
    },
  };
}

async function beforeApproval({ service, openPhone, restartAtEachLink }, look) {
  const stranger = guide(await openPhone(), look, restartAtEachLink);
  await stranger.open({
    "": "Vehicle Recovery Driver",
    "reset-password": "Reset code",
    privacy: "Usage data",
    "no-such-screen": "That link leads nowhere",
    "sign-up": "Your truck",
  });
  await stranger.tap(["Next"], "Full name");

  const page = await openPhone(await service.addOperator({ status: "rejected" }));
  await look(page, "Licence expired");
  await guide(page, look).tap(["Send new documents"], "Selfie");
  await look(await openPhone(await service.addOperator({ status: "pending" })), "Dispatch is checking");
}

async function betweenJobs({ service, openPhone, restartAtEachLink }, look) {
  const operator = await service.addOperator();
  const delivered = await service.addJob({ earningsPence: 128550 });
  await runJobTo(operator, delivered, "delivered");
  const offer = await service.addJob({ fuelLeak: true });
  const van = { type: "quote", make: "Mercedes-Benz", model: "Sprinter" };
  const unquoted = await service.addJob(van);
  const quoted = await service.addJob(van);
  await bodyOf(operator.post(`/jobs/${quoted.id}/quotes`, { pricePence: 15000, etaMinutes: 45 }));
  const page = await openPhone(operator);
  const { open, tap } = guide(page, look, restartAtEachLink);

  await look(page, "Fuel leak");
  await open({ [`offer/${offer.id}`]: "The pin is approximate", [`quote/${unquoted.id}`]: "Minutes to the" });
  await page.getByRole("radio", { name: "Time slot" }).click();
  await look(page, "Half hour starting at");
  await open({ quotes: "Pending" });
  await tap([/^Withdraw/], "Withdraw this quote?");
  await open({
    jobs: "Delivered",
    [`history/${delivered.id}`]: "Timeline",
    earnings: "Ford Focus",
    profile: "Your truck",
    unsent: "Everything has been sent",
    "delete-account": "This can't be undone",
    account: "Edit your details",
  });
  await tap(["Sign out"], "Sign out?");
  await open({ "": "Fuel leak" });
  await page.getByRole("switch", { name: "Online" }).click();
  await look(page, "You're offline");
}

async function throughAJob(fixtures, look) {
  const details = { liveLane: true, fuelLeak: true, keysPresent: false, destPhone: "029 2018 0123" };
  const { page, job } = await openJobAt(fixtures, "accepted", { job: details });
  const { tap } = guide(page, look);

  await look(page, "Timeline");
  await tap(["Navigate"], "Navigate with");
  await tap([/^Close$/, "On my way", "Full screen map"], job.pickupDetail);
  await tap([BACK, "Arrived"], "Are you with the vehicle?");
  await tap(["Yes, I'm here"], "Load photos");
  await tap(["Load photos"], "0 of 4 taken");
  await tap(["Add photo: Front"], "The front, with the number plate");
  await tap(["Take photo"], "Is it sharp and bright enough?");
  await button(page, "Retake").click();
  await takePhotos(page, 4);
  await look(page, "4 taken");
  await tap(["Loaded"], "Straight line to destination");
  await tap(["Delivered"], "Handover code");
  await page.getByRole("radio", { name: "Photo" }).click();
  await look(page, "Recipient name");
  await page.getByRole("radio", { name: "Code" }).click();
  await page.getByLabel("Handover code").fill(job.handoverCode);
  await look(page, "Handover code");
  await tap(["Delivered"], "Added to your earnings.");
}

async function whenThingsGoWrong(fixtures, look) {
  const { service } = fixtures;
  const { page, job, operator } = await openJobAt(fixtures, "arrived");
  const { tap } = guide(page, look);
  await catchPhoneLinks(page);

  await tap(["Quick messages"], "Have your keys ready");
  await tap([/^Close$/, "Job menu"], "Job already done?");
  await tap([/^Support$/], "Read this out");
  await tap(["Emergency: call 999"], "Call 999?");
  await tap([/^Close$/, BACK, "Job menu", /^Home$/], "Your job: Arrived");
  await button(page, "Open job").click();

  await page.context().setOffline(true);
  await button(page, "Call customer").click();
  await expect(page.getByText("No answer?")).toBeInViewport();
  await tap(["Call again"], "Report customer absent");
  await tap(["Report customer absent"], "What is the problem?");
  await tap(["Send report"], "Report saved");
  await page.getByRole("link", { name: /^No signal/ }).click();
  await look(page, "Saved on this phone");
  await button(page, BACK).click();
  await chooseFromJobMenu(page, "Job already done?");
  await look(page, "The code needs a signal");
  await page.context().setOffline(false);

  await button(page, BACK).click();
  await chooseFromJobMenu(page, "Hand back");
  await page.getByRole("radio", { name: "Truck breakdown" }).click();
  await look(page, "you earn nothing");
  await tap(["Hand back job"], "Job handed back");
  await button(page, "Back to Home").click();
  await expect.poll(() => service.readJob(job.id)).toMatchObject({ status: "open" });

  const next = await service.addJob({ customerPhone: "029 2018 0456" });
  await runJobTo(operator, next, "loaded");
  await look(page, "Landline, so no texts");
  const cancellation = { reason: "The garage has closed", dropOff: "Sample storage yard, Newport" };
  await bodyOf(service.staff.post(`/dispatch/jobs/${next.id}/cancel`, cancellation));
  await look(page, "Cancelled by dispatch");
}

export const PHONE_TOURS = {
  "before approval": beforeApproval,
  "between jobs": betweenJobs,
  "through a job": throughAJob,
  "when things go wrong": whenThingsGoWrong,
};
