import { getPositionAt } from "@/test/support/record-builders";
import { buildCemeteryRecords, buildTrip } from "@/test/support/trip-builders";
import { expect, test } from "./support/fixtures";

const THREE_GRAVES = { Ana: [0, 40], Bruno: [60, 30], Clara: [120, 30] };

async function startVisit(phone) {
  const records = buildCemeteryRecords(THREE_GRAVES);
  await phone.saveRecords({ ...records, trips: [buildTrip(records.graves)] });
  await phone.openTab("Trips");
  await phone.pressButton(/3 stops/);
  await phone.pressButton("Start");
  await expect(phone.getText("Stop 1 of 3")).toBeVisible();
}

const getArrow = (phone) => phone.page.getByRole("img", { name: "Arrow to the grave" });

function getArrowDegrees(phone) {
  return getArrow(phone).evaluate((element) => {
    const matrix = new DOMMatrix(getComputedStyle(element).transform);
    return (Math.round((Math.atan2(matrix.b, matrix.a) * 180) / Math.PI) + 360) % 360;
  });
}

test("acceptance check 7: Arrived is enabled at 10 m, and the compass then targets the next grave", async ({
  phone,
}) => {
  await startVisit(phone);
  await expect(phone.getText(/^40 m$/)).toBeVisible();
  await expect(phone.getButton("Arrived")).toBeDisabled();

  await phone.updateSimulator({ position: getPositionAt(0, 30), headingDegrees: 45 });
  await expect(phone.getText(/^10 m$/).last()).toBeVisible();
  await expect.poll(() => getArrowDegrees(phone)).toBe(315);
  await phone.pressButton("Arrived");

  await expect(phone.getButton("Bruno Reyes")).toBeVisible();
  await expect(phone.getText("Ahead and to your right · GPS within 5 m")).toBeVisible();
  await expect.poll(() => getArrowDegrees(phone)).toBe(45);
  const [trip] = await phone.listRecords("trips");
  expect(trip.stops.map((stop) => stop.state)).toEqual(["visited", "pending", "pending"]);
});

test("acceptance check 8: without a magnetometer, the map shows with Compass unavailable", async ({ phone }) => {
  await phone.updateSimulator({ hasCompass: false });
  await startVisit(phone);
  await expect(phone.getText("Compass unavailable")).toBeVisible();
  await expect(phone.page.getByRole("img", { name: "Next grave" })).toBeInViewport();
  await expect(phone.page.getByRole("img", { name: "Your position" })).toBeInViewport();
  await expect(phone.getText("To the north")).toBeVisible();
  await expect(getArrow(phone)).toHaveCount(0);
});

test("a visit resumes after a restart, and its last stop can still be undone", async ({ phone }) => {
  await startVisit(phone);
  await phone.pressButton("Skip");
  await expect(phone.getText("Stop 2 of 3")).toBeVisible();
  await phone.openRoute("/");
  await expect(phone.getButton("Bruno Reyes")).toBeVisible();
  await phone.pressButton("Undo last stop");
  await expect(phone.getButton("Ana Reyes")).toBeVisible();
});

test("a visit out of order ends in a summary and can be planned again", async ({ phone }) => {
  await startVisit(phone);
  await phone.pressButton("Show stops");
  await phone.pressButton(/Clara/);
  await phone.pressButton("I am at the grave");
  await phone.pressButton("Mark as visited");
  await phone.pressButton("Show stops");
  await expect(phone.getText("Earlier stops")).toBeVisible();
  await phone.pressButton("End visit");
  await phone.page.getByRole("alertdialog").getByRole("button", { name: "End visit" }).click();
  await expect(phone.getText("Visit summary")).toBeVisible();
  await expect(phone.getButton(/Reyes/)).toHaveText([/Clara.*Visited at/, /Ana.*Skipped/, /Bruno.*Skipped/]);

  await phone.pressButton("Done");
  await phone.pressButton(/1 of 3 stops visited/);
  await phone.pressButton("Plan again");
  await expect(phone.getText("3 of 3 selected")).toBeVisible();
});

test("Move pin here moves the grave, and Undo restores it", async ({ phone }) => {
  const records = buildCemeteryRecords({ Ana: [0, 40] });
  await phone.saveRecords(records);
  await phone.pushRoute(`/navigate/${records.graves[0].id}`);
  await phone.pressButton("Move pin here");
  await phone.pressButton("Move pin");
  await expect.poll(() => phone.listRecords("graves")).toMatchObject([{ ...getPositionAt(0, 0), accuracyM: 5 }]);
  await phone.pressButton("Undo");
  await expect.poll(() => phone.listRecords("graves")).toMatchObject(records.graves);
});

test("arriving by Navigate here counts as the grave's last visit", async ({ phone }) => {
  const records = buildCemeteryRecords({ Ana: [0, 5000] });
  await phone.saveRecords(records);
  await phone.pushRoute(`/grave/${records.graves[0].id}`);
  await phone.pressButton("Navigate here");
  await expect(phone.getButton("Open in Maps")).toBeVisible();
  await phone.updateSimulator({ position: getPositionAt(0, 4995) });
  await phone.pressButton("Arrived");
  await expect(phone.getText("Last visited")).toBeVisible();
});

test("a position from before the app went to the background does not enable Arrived", async ({ phone }) => {
  await phone.updateSimulator({ position: getPositionAt(0, 35) });
  await startVisit(phone);
  await expect(phone.getButton("Arrived")).toBeEnabled();
  await phone.updateSimulator({ positionSource: "none" });
  await expect(phone.getText("Finding your position")).toBeVisible();
  await expect(phone.getButton("Arrived")).toBeDisabled();
});
