import { getDistanceM } from "@/domain/geo";
import { buildCemetery, buildGrave, buildPerson, getPositionAt } from "../support/record-builders";
import { expect, test } from "./support/fixtures";

async function saveGrave(phone) {
  await phone.pressButton("Save grave");
  await expect(phone.getButton("Navigate here")).toBeVisible();
  return (await phone.listRecords("graves")).at(-1);
}

async function openRecordedGrave(phone) {
  const cemetery = buildCemetery();
  const grave = buildGrave({ cemeteryId: cemetery.id });
  await phone.saveRecords({ cemeteries: [cemetery], graves: [grave], people: [buildPerson({ graveId: grave.id })] });
  await phone.pushRoute(`/grave/${grave.id}`);
}

test("acceptance check 1: a fresh install with no network opens as a guest on the empty map", async ({ openPhone }) => {
  const phone = await openPhone({ isOffline: true });
  await phone.pressButton("Continue as guest");
  await expect(phone.getText("No graves yet")).toBeVisible();
  await expect(phone.getButton("Add grave")).toBeVisible();
  await expect(phone.getButton("Import")).toBeVisible();
});

test("acceptance check 2: a grave with a photo and a person is pinned at the current position", async ({ phone }) => {
  await phone.pressButton("Add grave");
  await phone.pressButton("Use camera");
  await phone.pressButton("Take photo");
  await phone.pressButton("Add person");
  await phone.getField(/^Given name/).fill("Ana");
  await phone.getField("Family name").fill("Reyes");
  await phone.getField(/birth|Born/i).fill("1931");
  await phone.getField(/death|Died/i).fill("2004");
  await phone.pressButton("Done");
  const grave = await saveGrave(phone);
  expect(getDistanceM(grave, getPositionAt(0, 0))).toBeLessThan(0.1);

  await phone.openRoute("/");
  await phone.pressButton("Pin: Ana Reyes");
  await phone.pressButton(/^Ana Reyes.*0 m away/);
  await expect(phone.getButton(/^Ana Reyes 1931–2004/)).toBeVisible();
  await expect(phone.getButton("Open photo 1 of 1").locator("img").last()).toHaveJSProperty("naturalWidth", 900);
});

test("a legible headstone is recorded without typing", async ({ phone }) => {
  await phone.pressButton("Add grave");
  await phone.pressButton("Use camera");
  await phone.pressButton("Take photo");
  await phone.pressButton(/^Add Ana Reyes/);
  const grave = await saveGrave(phone);
  expect(await phone.listRecords("people")).toMatchObject([
    { givenName: "Ana", birthDate: "1931", deathDate: "2004", graveId: grave.id },
  ]);
});

test("the pin stays at the grave when the user walks away", async ({ phone }) => {
  await phone.pressButton("Add grave");
  await expect(phone.getText("Within 5 m")).toBeVisible();
  await phone.updateSimulator({ position: getPositionAt(40, 0) });
  await expect(phone.getText("The pin stays here")).toBeVisible();
  expect(getDistanceM(await saveGrave(phone), getPositionAt(0, 0))).toBeLessThan(0.1);
});

test("dragging an inaccurate pin clears the warning and saves the new position", async ({ phone }) => {
  await phone.updateSimulator({ accuracyM: 35 });
  await phone.pressButton("Add grave");
  await expect(phone.getText("Move the pin to the exact spot")).toBeVisible();
  await phone.page
    .getByRole("img", { name: "Pin" })
    .dragTo(phone.page.getByRole("region", { name: "Map" }), { targetPosition: { x: 60, y: 60 }, steps: 5 });
  await expect(phone.getText("Move the pin to the exact spot")).toBeHidden();
  expect(getDistanceM(await saveGrave(phone), getPositionAt(0, 0))).toBeGreaterThan(10);
});

test("with location denied, typed coordinates set the pin", async ({ phone }) => {
  await phone.updateSimulator({ locationPermission: "denied" });
  await phone.pressButton("Add grave");
  await expect(phone.getText("Location is off for Candlewalk")).toBeVisible();
  await phone.pressButton("Enter coordinates");
  await phone.getField("Latitude and longitude").fill("48,8614 N 2,3933 E");
  await phone.pressButton("Move the pin");
  expect(await saveGrave(phone)).toMatchObject({ lat: 48.8614, lng: 2.3933 });
});

test("with location denied, the pin defaults to the map center after confirmation", async ({ phone }) => {
  const existingGrave = buildGrave(getPositionAt(900, 0));
  await phone.saveRecords({ graves: [existingGrave] });
  await phone.updateSimulator({ locationPermission: "denied" });
  await phone.pushRoute("/grave/new");
  await expect(phone.page.getByRole("img", { name: "Pin" })).toBeVisible();
  await phone.pressButton("Save grave");
  await phone.pressButton("Save it there");
  await expect(phone.getButton("Navigate here")).toBeVisible();
  expect(getDistanceM((await phone.listRecords("graves"))[1], existingGrave)).toBeLessThan(1);
});

test("a denied camera is explained with a link to Settings", async ({ phone }) => {
  await phone.updateSimulator({ cameraSource: "denied" });
  await phone.pressButton("Add grave");
  await phone.pressButton("Use camera");
  await expect(phone.getText("Camera access is off")).toBeVisible();
  await expect(phone.getButton("Open Settings")).toBeVisible();
});

test("a half-filled form survives a kill, with its photo and its pin", async ({ phone }) => {
  await phone.pressButton("Add grave");
  await phone.getField("Plot note").fill("Row 4");
  await phone.pressButton("Use camera");
  await phone.pressButton("Take photo");
  await expect(phone.getButton(/^Add Ana Reyes/)).toBeVisible();

  await phone.openRoute("/");
  await phone.updateSimulator({ position: getPositionAt(5000, 0) });
  await phone.pressButton("Add grave");
  await expect(phone.getText("This is where you left off")).toBeVisible();
  expect(await saveGrave(phone)).toMatchObject({ plotNote: "Row 4", lng: expect.closeTo(getPositionAt(0, 0).lng, 6) });
  expect(await phone.listRecords("photos")).toHaveLength(1);
});

test("leaving a changed form asks first, and a discarded form is not restored", async ({ phone }) => {
  await phone.pressButton("Add grave");
  await phone.getField("Plot note").fill("Row 4");
  await phone.pressButton("Back");
  await phone.pressButton("Discard");
  await phone.pressButton("Add grave");
  await expect(phone.getField("Plot note")).toHaveValue("");
});

test("a save that fails on full storage keeps the form and can be repeated", async ({ phone }) => {
  await phone.pressButton("Add grave");
  await phone.getField("Plot note").fill("Row 4");
  await phone.updateSimulator({ isStorageFull: true });
  await phone.pressButton("Save grave");
  await expect(phone.getText("Your phone may be out of storage")).toBeVisible();
  await phone.pressButton("OK");
  await phone.updateSimulator({ isStorageFull: false });
  expect(await saveGrave(phone)).toMatchObject({ plotNote: "Row 4" });
});

test("editing a grave from elsewhere does not move its pin", async ({ phone }) => {
  await openRecordedGrave(phone);
  await phone.updateSimulator({ position: getPositionAt(5000, 0) });
  await phone.pressButton("More actions");
  await phone.pressButton("Edit");
  await phone.getField("Notes").fill("Bring a brush");
  expect(await saveGrave(phone)).toMatchObject({ ...getPositionAt(0, 0), notes: "Bring a brush" });
});

test("deleting a grave keeps its people", async ({ phone }) => {
  await openRecordedGrave(phone);
  await phone.pressButton("More actions");
  await phone.pressButton("Delete");
  await phone.pressButton("Delete grave");
  await expect(phone.getText("No graves yet")).toBeVisible();
  expect(await phone.listRecords("people")).toHaveLength(1);
});

test("a cemetery is renamed, moved and resized", async ({ phone }) => {
  await openRecordedGrave(phone);
  await phone.pressButton(/^Oak Hill Cemetery/);
  await phone.getField("Name").fill("Rock Creek");
  await phone.getField("Radius in metres").fill("1,200 m");
  await phone.pressButton("Enter coordinates");
  await phone.getField("Latitude and longitude").fill("38.913, -77.057");
  await phone.pressButton("Move the pin");
  await phone.pressButton("Save cemetery");
  await expect(phone.getButton(/^Rock Creek/)).toBeVisible();
  expect(await phone.listRecords("cemeteries")).toMatchObject([{ lat: 38.913, lng: -77.057, radiusM: 1200 }]);
});

test("the list shows the graves that match a search, nearest first", async ({ phone }) => {
  await phone.callControl("loadSampleFamily");
  await phone.pressButton("Show list");
  await phone.page.getByRole("searchbox").fill("reyes");
  await expect(phone.getButton(/m away/)).toHaveText([/^Mateo Reyes/, /^Ana and Luis Reyes/]);
});

test("graves that share one position are listed when their cluster is pressed", async ({ phone }) => {
  await phone.saveRecords({ graves: [buildGrave({ plotNote: "Left" }), buildGrave({ plotNote: "Right" })] });
  await phone.pressButton("2 graves");
  await expect(phone.getButton(/^Unnamed grave/)).toHaveCount(2);
});
