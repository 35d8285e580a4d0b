import { test } from "@/test/browser/support/fixtures";
import { getPositionAt } from "@/test/support/record-builders";
import { buildCemeteryRecords, buildTrip } from "@/test/support/trip-builders";
import { captureScreen } from "./capture-screen";

const LONG_GIVEN_NAME = "María de los Ángeles Guadalupe Wolfeschlegelsteinhaus";
const LONG_CEMETERY_NAME = "Cemetery of Our Lady of Perpetual Help and All Saints, North";

async function buildSampleRoute(phone) {
  await phone.callControl("loadSampleFamily");
  await phone.openTab("Trips");
  await phone.pressButton("New trip");
  await phone.pressButton("Select all");
  await phone.pressButton("Build route");
}

test("new trip", async ({ phone }) => {
  await phone.openTab("Trips");
  await captureScreen(phone, "trips-empty");
  await phone.pressButton("New trip");
  await captureScreen(phone, "trip-new-no-graves");
  await phone.callControl("loadSampleFamily");
  await captureScreen(phone, "trip-new-cemetery");
  await phone.pressButton(/Oak Hill/);
  await phone.page.getByRole("checkbox").first().click();
  await captureScreen(phone, "trip-new");
});

test("trip", async ({ phone }) => {
  await buildSampleRoute(phone);
  await captureScreen(phone, "trip");
  await phone.pressButton(/Ana and Luis/);
  await captureScreen(phone, "trip-stop");
  await phone.pressButton("Remove from trip");
  await phone.pressButton("Add graves");
  await captureScreen(phone, "trip-add-graves");
});

test("visit", async ({ phone }) => {
  await buildSampleRoute(phone);
  await phone.pressButton("Start");
  await phone.pressButton("I am at the grave");
  await phone.pressButton("Mark as visited");
  await phone.pressButton("Show stops");
  await captureScreen(phone, "visit-stops");
  await phone.pressButton(/Ana and Luis/);
  await phone.updateSimulator({ position: getPositionAt(-70, 116) });
  await captureScreen(phone, "visit");
  await phone.page.clock.setSystemTime(Date.now() + 25 * 60_000);
  await phone.pressButton("Arrived");
  await phone.updateSimulator({ hasCompass: false });
  await captureScreen(phone, "visit-no-compass");
  await phone.pressButton("Show stops");
  await phone.pressButton("End visit");
  await phone.page.getByRole("alertdialog").getByRole("button", { name: "End visit" }).click();
  await captureScreen(phone, "visit-summary");
});

test("long names, offline and without location", async ({ phone }) => {
  const records = buildCemeteryRecords({ [LONG_GIVEN_NAME]: [0, 9000], Luis: [40, 9050], Pilar: [90, 9020] });
  records.cemeteries[0].name = LONG_CEMETERY_NAME;
  const [grave] = records.graves;
  const visitedStop = { graveId: grave.id, state: "visited", visitedAt: "2026-11-01T12:00:00.000Z" };
  const trips = [
    buildTrip(records.graves, { status: "active" }),
    buildTrip(records.graves.slice(1)),
    buildTrip([grave], { status: "done", stops: [visitedStop] }),
  ];
  await phone.updateSimulator({ isOffline: true });
  await phone.saveRecords({ ...records, trips });
  await phone.openTab("Trips");
  await captureScreen(phone, "trips");
  await phone.pushRoute(`/trip/${trips[0].id}`);
  await captureScreen(phone, "trip-long-names");
  await phone.pushRoute(`/navigate/${grave.id}`);
  await captureScreen(phone, "navigate-far");
  await phone.updateSimulator({ locationPermission: "denied" });
  await captureScreen(phone, "navigate-denied");
  await phone.pushRoute(`/grave/${grave.id}`);
  await phone.pressButton("Add to trip");
  await captureScreen(phone, "trip-add-to-trip");
});
