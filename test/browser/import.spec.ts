import { writeFile } from "node:fs/promises";
import { formatCoordinates, getDistanceM } from "@/domain/geo";
import { buildCemetery, buildGrave, buildPerson, getPositionAt } from "@/test/support/record-builders";
import { expect, test } from "./support/fixtures";
import {
  addHeadstonePhotos,
  getCard,
  pressCardButton,
  reviewHeadstonePhotos,
  selectHeadstonePhotos,
  startReview,
  waitForRecognition,
} from "./support/import-steps";

const ANA = ["IN LOVING MEMORY", "ANA REYES", "1931 - 2004"];
const HENRY = ["HENRY ASHBY", "1888 - 1951"];

function buildLibraryPhoto(lines, eastM) {
  return { lines, position: getPositionAt(eastM, 0) };
}

async function finishImport(phone, buttonName) {
  await phone.pressButton(buttonName);
  await phone.page.getByRole("heading", { name: "Graves", exact: true }).waitFor();
}

test("acceptance check 4: six photos at two spots and one without GPS create two graves", async ({ phone }) => {
  await reviewHeadstonePhotos(phone, [
    ...[-2, 0, 2].map((eastM) => buildLibraryPhoto(ANA, eastM)),
    ...[38, 40, 42].map((eastM) => buildLibraryPhoto(HENRY, eastM)),
    { lines: ["MARTHA COLE", "1915 - 2001"] },
  ]);
  await expect(getCard(phone, /^Grave \d/)).toHaveCount(2);
  await expect(getCard(phone, "Grave 1")).toContainText("Ana Reyes1931–2004");
  await pressCardButton(phone, "Grave 1", "Confirm");
  await pressCardButton(phone, "Grave 2", "Confirm");
  await expect(getCard(phone, "Unplaced photo")).toHaveCount(1);
  expect(await phone.listRecords("graves")).toEqual([]);

  await finishImport(phone, "Create 2 graves");

  const [graves, people, photos] = await Promise.all(
    ["graves", "people", "photos"].map((name) => phone.listRecords(name)),
  );
  expect(graves.map((grave) => Math.round(getDistanceM(grave, getPositionAt(0, 0))))).toEqual([0, 40]);
  expect(people).toMatchObject([
    { givenName: "Ana", familyName: "Reyes", birthDate: "1931", deathDate: "2004", graveId: graves[0].id },
    { givenName: "Henry", familyName: "Ashby", birthDate: "1888", deathDate: "1951", graveId: graves[1].id },
  ]);
  expect(graves.map(({ id }) => photos.filter(({ graveId }) => graveId === id).length)).toEqual([3, 3]);
});

test("splits the card of two neighboring graves and discards one", async ({ phone }) => {
  await reviewHeadstonePhotos(phone, [buildLibraryPhoto(ANA, 0), buildLibraryPhoto(HENRY, 3)]);
  await pressCardButton(phone, "Grave 1", "More actions");
  await phone.pressButton("Split into two graves");
  await phone.page.getByRole("checkbox", { name: "Henry Ashby" }).click();
  await phone.pressButton("Move 1 photo");
  await pressCardButton(phone, "Grave 1", "Discard");
  await phone.pressButton("Confirm all");
  await finishImport(phone, "Create 1 grave");
  expect(await phone.listRecords("people")).toMatchObject([{ givenName: "Henry" }]);
});

test("pins a photo at 0,0 by hand", async ({ phone }) => {
  await reviewHeadstonePhotos(phone, [{ lines: ANA, position: { lat: 0, lng: 0 } }]);
  await pressCardButton(phone, "Unplaced photo", "Place pin");
  await phone.pressButton("Enter coordinates");
  await phone.page.getByRole("textbox").fill("48.86, 2.39");
  await phone.page.keyboard.press("Enter");
  await phone.pressButton("Confirm grave");
  await finishImport(phone, "Create 1 grave");
  expect((await phone.listRecords("graves")).map(formatCoordinates)).toEqual(["48.860000, 2.390000"]);
});

test("joins an unplaced photo to a card", async ({ phone }) => {
  await reviewHeadstonePhotos(phone, [buildLibraryPhoto(ANA, 0), { lines: HENRY }]);
  await pressCardButton(phone, "Unplaced photo", "More actions");
  await phone.pressButton("Join with another card");
  await phone.pressButton(/^Ana Reyes/);
  await expect(getCard(phone, "Grave 1")).toContainText("Ana Reyes and Henry Ashby");
  await expect(getCard(phone, "Unplaced photo")).toHaveCount(0);
});

test("replaces a suggestion with another name on the stone", async ({ phone }) => {
  await reviewHeadstonePhotos(phone, [buildLibraryPhoto(["ANA", "WIFE OF", "LUIS REYES", "1931 - 2004"], 0)]);
  await pressCardButton(phone, "Grave 1", "Edit");
  await phone.pressButton("Remove Ana Reyes");
  await phone.pressButton("Other names and years");
  await phone.page.getByRole("radio", { name: "Luis Reyes" }).click();
  await phone.page.getByRole("radiogroup", { name: "Died" }).getByRole("radio", { name: "2004" }).click();
  await phone.pressButton("Add person");
  await phone.pressButton("Confirm grave");
  await finishImport(phone, "Create 1 grave");
  expect(await phone.listRecords("people")).toMatchObject([{ givenName: "Luis", deathDate: "2004" }]);
});

test("asks which photos to keep of more than ten", async ({ phone }) => {
  await addHeadstonePhotos(phone, Array(12).fill(buildLibraryPhoto([], 0)));
  await startReview(phone);
  await pressCardButton(phone, "Grave 1", "Confirm");
  await phone.page.getByRole("checkbox", { name: "12:10" }).click();
  await expect(phone.getButton("Keep 11 photos")).toBeDisabled();
  await phone.page.getByRole("checkbox", { name: "12:00" }).click();
  await phone.pressButton("Keep 10 photos");
  await expect(getCard(phone, "Grave 1").getByRole("img", { name: "10 photos" })).toBeVisible();
  await expect(phone.getButton("Create 1 grave")).toBeEnabled();
});

test("adds to a recorded grave and links a recorded person", async ({ phone }) => {
  const cemetery = buildCemetery();
  const grave = buildGrave({ cemeteryId: cemetery.id });
  const person = buildPerson({ birthDate: "1931" });
  await phone.saveRecords({ cemeteries: [cemetery], graves: [grave], people: [person] });
  await reviewHeadstonePhotos(phone, [buildLibraryPhoto(ANA, 3)]);
  await expect(getCard(phone, "Grave 1")).toContainText(cemetery.name);
  await expect(phone.page.getByRole("checkbox", { name: "Same person as Ana Reyes" })).toBeChecked();
  await phone.page.getByRole("checkbox", { name: "Add to Unnamed grave" }).click();
  await pressCardButton(phone, "Grave 1", "Confirm");
  await finishImport(phone, "Update 1 grave");
  expect(await phone.listRecords("people")).toMatchObject([{ id: person.id, graveId: grave.id }]);
  expect(await phone.listRecords("photos")).toMatchObject([{ graveId: grave.id }]);
});

test("leaves out a photo that was imported before", async ({ phone }) => {
  await reviewHeadstonePhotos(phone, [buildLibraryPhoto([], 0), { lines: [] }]);
  await pressCardButton(phone, "Grave 1", "Confirm");
  await finishImport(phone, "Create 1 grave");
  await selectHeadstonePhotos(phone);
  await expect(phone.getText("Leaving out 1 photo that you imported before.")).toBeVisible();
  await expect(phone.getButton("Review 1 photo")).toBeVisible();
});

test("a damaged file affects only its own card", async ({ phone }, testInfo) => {
  await writeFile(testInfo.outputPath("damaged.jpg"), "not a JPEG");
  await phone.addLibraryFiles([testInfo.outputPath("damaged.jpg")]);
  await addHeadstonePhotos(phone, [buildLibraryPhoto(ANA, 0)]);
  await selectHeadstonePhotos(phone);
  await phone.page.getByRole("checkbox", { name: "Undated photo" }).click();
  await phone.pressButton("Review 2 photos");
  await waitForRecognition(phone);
  await expect(getCard(phone, "Unplaced photo")).toContainText("1 photo could not be opened");
  await expect(getCard(phone, "Grave 1")).toContainText("Ana Reyes");
});

test("selects a day that spans several pages of the library", async ({ phone }) => {
  await addHeadstonePhotos(phone, Array(100).fill({ width: 40 }));
  await selectHeadstonePhotos(phone);
  await expect(phone.getButton("Review 100 photos")).toBeVisible();
});

test("shows more photos after limited access is widened", async ({ phone }) => {
  await addHeadstonePhotos(phone, [{}, {}]);
  await phone.updateSimulator({ libraryPermission: "limited" });
  await phone.pushRoute("/import");
  await expect(phone.page.getByRole("checkbox")).toHaveCount(1);
  await phone.pressButton("Allow more photos");
  await expect(phone.page.getByRole("checkbox")).toHaveCount(2);
});

test("explains denied access and links to Settings", async ({ phone }) => {
  await phone.updateSimulator({ libraryPermission: "denied" });
  await phone.pushRoute("/import");
  await expect(phone.getText("Photo access is off")).toBeVisible();
  await expect(phone.getButton("Open Settings")).toBeVisible();
});
