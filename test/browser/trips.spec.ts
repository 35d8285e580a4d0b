import { range } from "es-toolkit";
import { getPositionAt } from "@/test/support/record-builders";
import { buildCemeteryRecords, buildTrip } from "@/test/support/trip-builders";
import { expect, test } from "./support/fixtures";

const FOUR_GRAVES = { Clara: [0, 150], Ana: [0, 40], Diego: [0, 220], Bruno: [0, 90] };

function buildGraveRow(graveCount) {
  return buildCemeteryRecords(
    Object.fromEntries(range(graveCount).map((index) => [`Person${index}`, [index * 5, 20]])),
  );
}

async function openTrip(phone, records) {
  const trip = buildTrip(records.graves);
  await phone.saveRecords({ ...records, trips: [trip] });
  await phone.pushRoute(`/trip/${trip.id}`);
  await expect(phone.getText("Offline map ready")).toBeVisible();
}

const getStopRows = (phone) => phone.page.getByRole("listitem");

async function grabFirstStop(phone) {
  const handle = phone.page.getByTestId("drag-handle").first();
  await handle.hover();
  await phone.page.mouse.down();
  const { x, y, width, height } = await handle.boundingBox();
  return { x: x + width / 2, y: y + height / 2, rowHeight: height };
}

test("acceptance check 6: a route orders four graves, and a dragged stop is saved", async ({ phone }) => {
  await phone.saveRecords(buildCemeteryRecords(FOUR_GRAVES));
  await phone.openTab("Trips");
  await phone.pressButton("New trip");
  for (const name of Object.keys(FOUR_GRAVES)) {
    await phone.page.getByRole("checkbox", { name }).click();
  }
  await phone.pressButton("Build route");
  await expect(getStopRows(phone)).toHaveText([/Ana.*First stop/, /Bruno.*50 m/, /Clara.*60 m/, /Diego.*70 m/]);
  await expect(phone.getText("4 stops · 180 m in total")).toBeVisible();
  await expect(phone.getText("Offline map ready")).toBeVisible();

  const { x, y, rowHeight } = await grabFirstStop(phone);
  await phone.page.mouse.move(x, y + 2 * rowHeight, { steps: 10 });
  await phone.page.mouse.up();
  await expect(getStopRows(phone)).toHaveText([/Bruno/, /Clara/, /Ana/, /Diego/]);

  await phone.restartApp();
  await expect(getStopRows(phone)).toHaveText([/Bruno/, /Clara/, /Ana/, /Diego/]);
});

test("holding a dragged stop at the bottom edge scrolls to the end of the list", async ({ phone }) => {
  await openTrip(phone, buildGraveRow(12));
  const { x } = await grabFirstStop(phone);
  await phone.page.mouse.move(x, phone.page.viewportSize().height - 20, { steps: 10 });
  await expect(getStopRows(phone).last()).toBeInViewport({ ratio: 1 });
  await phone.page.mouse.up();
  await expect(getStopRows(phone).last()).toContainText("Person0");
});

test("buttons reorder a stop without dragging", async ({ phone }) => {
  await openTrip(phone, buildCemeteryRecords(FOUR_GRAVES));
  await phone.pressButton(/Clara/);
  await phone.pressButton("Move down");
  await phone.pressButton("Move down");
  await expect(phone.getText("Stop 3 of 4")).toBeVisible();
  await phone.pressButton("Close");
  await expect(getStopRows(phone)).toHaveText([/Ana/, /Diego/, /Clara/, /Bruno/]);
});

test("a 51st stop is refused", async ({ phone }) => {
  const records = buildGraveRow(51);
  await phone.saveRecords(records);
  await phone.pushRoute(`/trip/new?graveIds=${records.graves.slice(0, 50).map((grave) => grave.id)}`);
  await phone.page.getByRole("searchbox", { name: "Search graves" }).pressSequentially("Person50");
  await phone.page.getByRole("checkbox", { name: "Person50" }).click();
  await expect(phone.getText("A trip can have up to 50 stops")).toBeVisible();
  await phone.pressButton("OK");
  await expect(phone.getText("50 of 51 selected")).toBeVisible();
});

test("Add to trip inserts a grave along the planned route", async ({ phone }) => {
  const records = buildCemeteryRecords({ Ana: [0, 40], Bruno: [0, 90], Clara: [0, 150] });
  const [anaGrave, brunoGrave, claraGrave] = records.graves;
  await phone.saveRecords({ ...records, trips: [buildTrip([anaGrave, claraGrave])] });
  await phone.pushRoute(`/grave/${brunoGrave.id}`);
  await phone.pressButton("Add to trip");
  await phone.pressButton(/2 stops/);
  await phone.pressButton("Open trip");
  await expect(getStopRows(phone)).toHaveText([/Ana/, /Bruno/, /Clara/]);
});

test("a preselected grave is listed first", async ({ phone }) => {
  const records = buildCemeteryRecords(FOUR_GRAVES);
  await phone.saveRecords(records);
  await phone.pushRoute(`/trip/new?graveIds=${records.graves[2].id}`);
  await expect(phone.page.getByRole("checkbox").first()).toBeChecked();
});

test("with location denied, the route starts from the first ticked grave", async ({ phone }) => {
  await phone.updateSimulator({ locationPermission: "denied" });
  await phone.saveRecords(buildCemeteryRecords(FOUR_GRAVES));
  await phone.pushRoute("/trip/new");
  await phone.page.getByRole("checkbox", { name: "Diego" }).click();
  await phone.pressButton("Select all");
  await phone.pressButton("Build route");
  await expect(getStopRows(phone)).toHaveText([/Diego/, /Clara/, /Bruno/, /Ana/]);
});

test("Start offers a shorter route from where the user stands", async ({ phone }) => {
  await phone.updateSimulator({ position: getPositionAt(0, 260) });
  await openTrip(phone, buildCemeteryRecords(FOUR_GRAVES));
  await phone.pressButton("Start");
  await expect(phone.getText("another order saves 310 m")).toBeVisible();
  await phone.pressButton("Reorder from here");
  await expect(phone.getText("Stop 1 of 4")).toBeVisible();
  await expect(phone.getButton("Diego Reyes")).toBeVisible();
});

test("the offline map downloads on reconnecting and is still ready offline", async ({ phone }) => {
  await phone.updateSimulator({ isOffline: true });
  const records = buildCemeteryRecords(FOUR_GRAVES);
  await phone.saveRecords({ ...records, trips: [buildTrip(records.graves)] });
  await phone.openTab("Trips");
  await phone.pressButton(/1 November 2027 · 4 stops/);
  await expect(phone.getText("Offline map not downloaded yet")).toBeVisible();
  await phone.updateSimulator({ isOffline: false });
  await expect(phone.getText("Offline map ready")).toBeVisible();
  await phone.updateSimulator({ isOffline: true });
  await phone.restartApp();
  await expect(phone.getText("Offline map ready")).toBeVisible();
});
