import { MINUTE, SECOND } from "@recovery/common/rules/time-spans";
import { formatUkTime } from "@recovery/common/rules/uk-time";

import { addStaff } from "../backend/features/staff/staff-accounts.mjs";
import {
  answerDialog,
  box,
  button,
  expect,
  fillBoxes,
  listenForTones,
  region,
  sectionLink,
  tableRow,
  test,
} from "./support/office.mjs";
import { bodyOf, CARDIFF, runJobTo, STAFF } from "./support/service-client.mjs";

const COLLEAGUE = { email: "colleague@example.com", password: "second-desk-password" };

const card = (page, name) => region(page, "Support calls").getByRole("article", { name });

test("a call rings, and its card is drawn from the live event alone", async ({ openDesk, service }) => {
  const operator = await service.addOperator();
  const job = await service.addJob();
  await runJobTo(operator, job, "enRoute");
  const page = await openDesk("/jobs/new");
  await box(page, "Make").pressSequentially("Ford");
  const countTones = await listenForTones(page);
  await page.route("**/dispatch/support/calls?*", (route) => route.abort());

  await bodyOf(operator.post("/support/calls", { kind: "call", jobId: job.id, step: "arrived", ...CARDIFF }));
  const calling = card(page, "Calling now: Sample Operator");
  await expect(calling).toContainText(`Job ${job.reference} · Ford Focus · Arrived`);
  await expect(calling.getByRole("link", { name: "07700 900456" })).toHaveAttribute(
    "href",
    "tel:+447700900456",
  );
  await expect(calling.getByRole("group", { name: "Map of the caller" })).toContainText(operator.truckPlate);
  await expect.poll(countTones).toBeGreaterThan(0);
  await expect(box(page, "Make")).toBeFocused();
  await expect(page).toHaveTitle(/^\(1\) /);

  await button(calling, "Close").click();
  await answerDialog(page, {}, "Close request");
  await expect(calling).toHaveCount(0);
});

test("an operator who rings again has one card, and closing it closes each try", async ({
  openDesk,
  server,
  service,
}) => {
  const operator = await service.addOperator();
  const page = await openDesk();
  for (let tries = 0; tries < 3; tries += 1) {
    await bodyOf(operator.post("/support/calls", { kind: "call" }));
    server.advanceClock(SECOND);
  }
  await expect(card(page, "Calling now")).toHaveText([/3 tries/]);

  await button(card(page, "Calling now"), "Close").click();
  await answerDialog(page, {}, "Close request");
  await expect(card(page, "Calling now")).toHaveCount(0);
  expect((await bodyOf(service.staff.get("/dispatch/support/calls?status=unclosed"))).calls).toEqual([]);
});

test("a call that arrives late says when it was made, doesn't ring, and leaves by itself", async ({
  openDesk,
  server,
  service,
}) => {
  const operator = await service.addOperator({ status: "suspended" });
  server.advanceClock(30 * MINUTE);
  const page = await openDesk();
  const countTones = await listenForTones(page);
  const at = new Date(server.context.now() - 7 * MINUTE).toISOString();

  await bodyOf(operator.post("/support/calls", { kind: "call", at }));
  await expect(card(page, "Earlier call")).toContainText(
    new RegExp(`Made at .*${formatUkTime(at)}.*Account suspended`),
  );
  expect(await countTones()).toBe(0);

  server.advanceClock(20 * MINUTE);
  await expect(card(page, "Earlier call")).toHaveCount(0);
  await sectionLink(page, "Support").click();
  await expect(tableRow(page, operator.name)).toContainText("Open");
});

test("a call back tops every section until its one owner closes it with a note", async ({
  openDesk,
  server,
  service,
}) => {
  await addStaff(server.context, COLLEAGUE);
  const operator = await service.addOperator();
  await bodyOf(operator.post("/support/calls", { kind: "callback", ...CARDIFF }));
  server.advanceClock(2.1 * MINUTE);
  const mine = await openDesk();
  const theirs = await openDesk("/", { staff: COLLEAGUE });

  for (const label of ["Jobs", "Quotes", "Reports", "Operators", "Staff actions", "Support"]) {
    await sectionLink(mine, label).click();
    await expect(card(mine, "Call back")).toContainText(/Waiting \d min/);
  }
  await expect(sectionLink(mine, "Support")).toHaveAccessibleName(/Support 1 waiting/);

  await button(theirs, "Claim").click();
  await expect(card(mine, "Call back")).toContainText(`Claimed by ${COLLEAGUE.email}`);
  await expect(card(mine, "Call back").getByRole("button")).toHaveCount(0);
  await button(theirs, "Put back").click();
  await button(mine, "Claim").click();
  await expect(card(theirs, "Call back")).toContainText(`Claimed by ${STAFF.email}`);

  await button(card(mine, "Call back"), "Close").click();
  await button(mine, "Close request").click();
  const spoke = mine.getByRole("radio", { name: "Spoke to them" });
  await expect(spoke).toHaveAccessibleDescription(/Choose how it ended/);
  await spoke.check();
  await expect(box(mine, "Note")).toHaveAccessibleDescription(/Say what was agreed/);
  await answerDialog(mine, { Note: "Gave the gate code" }, "Close request");
  await expect(card(theirs, "Call back")).toHaveCount(0);

  await mine.getByRole("table").getByRole("link", { name: operator.name }).click();
  await expect(mine.getByRole("dialog")).toContainText(
    new RegExp(`Closed.*${STAFF.email}.*Gave the gate code`),
  );
});

test("two live calls leave the call backs counted and in reach, each with what its caller has now", async ({
  openDesk,
  service,
}) => {
  const names = ["Ann", "Bev", "Cal", "Dai", "Eli"];
  const operators = await Promise.all(names.map((name) => service.addOperator({ name: `${name} Sample` })));
  const [held, next] = [await service.addJob(), await service.addJob()];
  await runJobTo(operators[0], held, "loaded");
  await bodyOf(
    service.staff.post(`/dispatch/jobs/${held.id}/cancel`, { reason: "No cover", dropOff: "Our yard" }),
  );
  const page = await openDesk();
  await page.setViewportSize({ width: 1280, height: 800 });
  for (const [index, operator] of operators.entries()) {
    await bodyOf(
      operator.post("/support/calls", index < 3 ? { kind: "callback" } : { kind: "call", ...CARDIFF }),
    );
  }

  await expect(page.getByText("2 calling now · 3 call backs waiting")).toBeInViewport();
  for (const name of ["Dai", "Eli", "Ann"])
    await expect(button(card(page, name), "Claim")).toBeInViewport({ ratio: 1 });
  await expect(card(page, "Ann")).toContainText(
    `Job ${held.reference} · Ford Focus · Cancelled Vehicle on this truck`,
  );

  await runJobTo(operators[1], next, "enRoute");
  await bodyOf(operators[1].post("/location", CARDIFF));
  await expect(card(page, "Bev")).toContainText(`Now on Job ${next.reference}`);
  await card(page, "Bev").getByRole("link", { name: "Bev Sample" }).click();
  await expect(page.getByRole("dialog")).toContainText(/Truck last seen: .* of the pickup.*(just now|ago)/);
  await button(card(page, "Cal Sample"), "Claim").click();
  await expect(card(page, "Cal Sample")).toContainText("Claimed by you");
});

test("a double click on Claim takes one call back, though the next moves into its place", async ({
  openDesk,
  service,
}) => {
  for (const name of ["Ann Sample", "Bev Sample"]) {
    await bodyOf((await service.addOperator({ name })).post("/support/calls", { kind: "callback" }));
  }
  const page = await openDesk();
  await button(card(page, "Ann"), "Claim").dblclick({ delay: 150 });
  await expect(card(page, "Ann")).toContainText("Claimed by you");
  expect((await bodyOf(service.staff.get("/dispatch/support/calls?status=claimed"))).calls).toHaveLength(1);
});

test("saving one shift keeps a colleague's change to another", async ({ openDesk, service }) => {
  const rotaOf = (...lines) =>
    lines.map((line, index) => ({
      days: [index + 1],
      from: "22:00",
      to: "06:00",
      phone: `+44207946010${line}`,
    }));
  const save = (rota) => bodyOf(service.staff.put("/dispatch/support", { phone: "020 7946 0000", rota }));
  await save(rotaOf(1, 2));
  const page = await openDesk("/support");
  await box(page.getByRole("group", { name: "Shift 2" }), "Number").fill("020 7946 0108");
  await save(rotaOf(7, 2));

  await button(page, "Save numbers").click();
  await expect(box(page.getByRole("group", { name: "Shift 1" }), "Number")).toHaveValue("020 7946 0107");
  expect((await bodyOf(service.anyone.get("/support"))).rota).toEqual(rotaOf(7, 8));
});

test("the rota is edited, previewed through the week, and says who takes calls now", async ({
  openDesk,
  server,
  service,
}) => {
  const wednesdayNight = "2027-07-07T21:30:00Z";
  server.setClock(wednesdayNight);
  const page = await openDesk("/support");
  const week = region(page, "Who takes calls");
  const shift = (number) => page.getByRole("group", { name: `Shift ${number}` });
  await expect(week).toContainText("Taking calls now 020 7946 0000");

  await button(page, "Add a shift").click();
  await fillBoxes(shift(1), { From: "25:00", Number: "0909 879 0123" });
  await button(page, "Save numbers").click();
  await expect(box(shift(1), "From")).toHaveAccessibleDescription(/24-hour clock/);
  await expect(box(shift(1), "Number")).toHaveAccessibleDescription(/premium-rate/);

  await fillBoxes(shift(1), { From: "10pm", Number: "07700 900999" });
  await shift(1).getByRole("checkbox", { name: "Sun" }).uncheck();
  await expect(week.getByRole("list", { name: "Mon" }).getByRole("listitem")).toHaveText([
    "00:00 to 22:00: 020 7946 0000",
    "22:00 to 24:00: 07700 900999",
  ]);
  await expect(week).toContainText(/Taking calls now 020 7946 0000.*not saved yet/);
  await button(page, "Save numbers").click();
  await expect(week).toContainText("Taking calls now 07700 900999");

  await button(page, "Add a shift").click();
  await box(shift(2), "Number").fill("0113 496 0000");
  await button(page, "Move up: Shift 2").click();
  await button(page, "Save numbers").click();
  await expect(week).toContainText("Taking calls now 0113 496 0000");

  await button(page, "Remove: Shift 1").click();
  await button(page, "Save numbers").click();
  await expect(week).toContainText("Taking calls now 07700 900999");
  expect((await bodyOf(service.anyone.get("/support"))).rota).toEqual([
    { days: [1, 2, 3, 4, 5, 6], from: "22:00", to: "06:00", phone: "+447700900999" },
  ]);
});
