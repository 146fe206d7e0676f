import { importDemoTown, onM44, TOWN_SPOTS } from "../backend/demo/town/import-town.mjs";
import { button, expect, test, toGeolocation } from "./support/fixtures.mjs";
import { openJobAt } from "./support/job-screens.mjs";
import { pickupAt } from "./support/service-client.mjs";

const roadsOn = (page) => page.getByTestId("roads").filter({ visible: true });

test.beforeEach(({ server }) => importDemoTown(server.dataDir));

/** A phone has the app installed, so only the app's own files still load. */
async function cutSignal(page) {
  await page.route(
    ({ pathname }) => !pathname.startsWith("/driver/"),
    (route) => route.abort(),
  );
  await page.routeWebSocket(/./, (socket) => socket.close());
}

test("with no signal and after a restart, a motorway job shows its roads, the way in and the wrong side", async ({
  service,
  openPhone,
}) => {
  await service.addJob({
    ...pickupAt(TOWN_SPOTS.westboundAfterJ27),
    pickupDetail: "Westbound hard shoulder",
  });
  const page = await openPhone(await service.addOperator(), { position: onM44("eastbound", 500) });
  async function drive(side, ...stops) {
    for (const east of stops) {
      const distance = page.getByText(/^[\d.]+ (yd|miles?) (north|south|east|west)/);
      const before = await distance.textContent();
      await page.context().setGeolocation(toGeolocation(onM44(side, east)));
      await expect(distance).not.toHaveText(before);
    }
  }
  await button(page, /^Accept/).click();
  await button(page, "On my way").click();
  await expect(roadsOn(page)).toBeVisible();

  await cutSignal(page);
  await page.reload();
  await expect(page.getByText("M44 westbound, after J27.")).toBeVisible();
  await expect(page.getByText("Join at J27 or before.")).toBeVisible();
  await expect(roadsOn(page).getByText("M44")).toBeVisible();

  const warning = page.getByText("You are on the opposite side");
  const highlighted = button(page, "Arrived, you are at the pickup");
  await drive("eastbound", 1100, 1400);
  await expect(warning).toBeVisible();
  await expect(button(page, /^Arrived/)).toBeVisible();
  await expect(highlighted).toBeHidden();

  await drive("westbound", 2700, 1900, 1600);
  await expect(warning).toBeHidden();
  await expect(highlighted).toBeVisible();

  await drive("westbound", 1380);
  await expect(page.getByText("You have passed the vehicle")).toBeVisible();
  await expect(highlighted).toBeHidden();
});

test("the full-screen roads follow a drag and a pinch, and Recentre brings them back", async ({
  service,
  openPhone,
}) => {
  const job = { ...pickupAt(TOWN_SPOTS.millStreet), pickupDetail: "On the drive" };
  const { page } = await openJobAt({ service, openPhone }, "enRoute", {
    job,
    position: TOWN_SPOTS.highStreet,
    hasTouch: true,
  });
  await button(page, "Full screen map").click();
  await expect(button(page, "Zoom in")).toBeVisible();
  const map = page.getByRole("img", { name: /^Map of the exact pickup, its roads/ });
  const scale = map.getByText(/^\d+ yd$/).last();
  const streetX = async () => (await map.getByText("Mill Street").last().boundingBox()).x;
  const { y, height } = await map.boundingBox();
  const touch = await page.context().newCDPSession(page);
  async function gesture(from, to) {
    for (const [type, fingers] of Object.entries({ touchStart: from, touchMove: to, touchEnd: [] })) {
      await touch.send("Input.dispatchTouchEvent", {
        type,
        touchPoints: fingers.map((x) => ({ x, y: y + height / 2 })),
      });
    }
  }

  const firstScale = await scale.textContent();
  await gesture([200], [100]);
  await expect.poll(streetX).toBeLessThan(90);
  await gesture([60, 260], [140, 180]);
  await expect(scale).not.toHaveText(firstScale);

  await button(page, "Recentre").click();
  await expect(scale).toHaveText(firstScale);
  await expect.poll(streetX).toBeGreaterThan(90);
});
