import { SMALL_PHONE } from "./support/browser.mjs";
import { button, catchPhoneLinks, expect, test } from "./support/fixtures.mjs";
import { addPhotos, bodyOf, runJobTo } from "./support/service-client.mjs";

const NEXT_BUTTON = { enRoute: /^Arrived/, arrived: /^Loaded/, loaded: /^Delivered/ };

async function phoneOnJob({ service, openPhone }, status, details) {
  const operator = await service.addOperator();
  const job = await service.addJob(details);
  await runJobTo(operator, job, status);
  const phone = await openPhone(operator, { viewport: SMALL_PHONE });
  await expect(button(phone, "Call customer")).toBeVisible();
  return { job, operator, phone, links: await catchPhoneLinks(phone) };
}

test("a double tap on Call and on Text opens each once, and dispatch sees both", async ({
  service,
  openPhone,
  openDesk,
}) => {
  const { job, phone, links } = await phoneOnJob({ service, openPhone }, "enRoute");
  const office = await openDesk(`/jobs?job=${job.id}`);

  await button(phone, "Call customer").dblclick();
  await button(phone, "Text customer").dblclick();

  const drawer = office.getByRole("dialog", { name: `Job ${job.reference}` });
  await expect(drawer.getByText("Opened a text to the customer")).toHaveCount(1);
  await expect(drawer.getByText("Opened a call to the customer")).toHaveCount(1);
  await expect(drawer.getByText('Automatic text "On the way" not sent')).toBeVisible();
  await expect(phone.getByText("Opened a call to the customer")).toHaveCount(1);
  expect(links.map(decodeURIComponent)).toEqual([
    "tel:+447700900123",
    expect.stringMatching(
      `^sms:\\+447700900123\\?body=Hi, it's Sample, .+ I'm on my way.+ job ${job.reference}.$`,
    ),
  ]);
});

test("Call and Text keep their place at every step, on the map and on Deliver", async ({
  service,
  openPhone,
}) => {
  const { job, operator, phone } = await phoneOnJob({ service, openPhone }, "accepted", {
    destPhone: "029 2018 0123",
  });
  const places = () =>
    Promise.all(["Call customer", "Text customer"].map((name) => button(phone, name).boundingBox()));
  const first = await places();
  expect(Math.min(...first.flatMap(({ width, height }) => [width, height]))).toBeGreaterThanOrEqual(56);
  await expect(button(phone, "Text customer")).toBeInViewport({ ratio: 1 });

  await button(phone, "Call customer").click();
  await expect(phone.getByText("No answer?")).toBeVisible();
  await expect.poll(places).toEqual(first);

  for (const status of ["enRoute", "arrived", "loaded"]) {
    if (status === "loaded") await addPhotos(operator, job.id, "load", 4);
    await bodyOf(operator.post(`/jobs/${job.id}/status`, { status }));
    await expect(button(phone, NEXT_BUTTON[status])).toBeVisible();
    expect(await places()).toEqual(first);
  }
  for (const screen of ["map", "deliver"]) {
    await phone.goto(`${service.url}/driver/job/${screen}`);
    await expect.poll(places).toEqual(first);
    expect(phone.url()).toContain(screen);
  }
});

test("a number corrected by dispatch reaches the phone with a notice, and is the one dialled", async ({
  service,
  openPhone,
}) => {
  const { job, phone, links } = await phoneOnJob({ service, openPhone }, "enRoute");

  await bodyOf(service.staff.patch(`/dispatch/jobs/${job.id}`, { customerPhone: "(029) 2018 0456" }));

  await expect(phone.getByRole("status").filter({ hasText: /number has changed/ })).toBeVisible();
  await expect(phone.getByText("Landline, so no texts: 029 2018 0456")).toBeVisible();
  await expect(button(phone, "Text customer")).toBeDisabled();
  await button(phone, "Call customer").click();
  await expect.poll(() => links).toEqual(["tel:+442920180456"]);
});

test("two unanswered calls with no signal become a report of the customer's absence", async ({
  service,
  openPhone,
}) => {
  const { job, phone, links } = await phoneOnJob({ service, openPhone }, "arrived");
  await phone.context().setOffline(true);

  await button(phone, "Call customer").click();
  await button(phone, "Call again").click();
  await button(phone, "Report customer absent").click();
  await expect(phone.getByRole("textbox")).toHaveValue(/I tried 2 calls \(\d\d:\d\d, \d\d:\d\d\)/);
  await button(phone, /^Send/).click();
  await phone.context().setOffline(false);

  await expect
    .poll(() => service.readJob(job.id))
    .toMatchObject({
      contacts: [{ kind: "call" }, { kind: "call" }],
      reports: [{ category: "customerAbsent", text: expect.stringContaining("2 calls") }],
    });
  expect(links).toEqual(["tel:+447700900123", "tel:+447700900123"]);
});
