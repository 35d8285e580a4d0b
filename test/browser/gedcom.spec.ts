import { readFile } from "node:fs/promises";
import { buildGedcomText, FAMILY_RECORDS, readBytes } from "../support/gedcom-files";
import { buildCemetery, buildGrave, buildPerson } from "../support/record-builders";
import { chooseFile } from "./support/choose-file";
import { expect, test } from "./support/fixtures";

const FAMILY_TEXT = buildGedcomText(FAMILY_RECORDS);

async function previewFile(phone, content) {
  await phone.pushRoute("/gedcom/import");
  await chooseFile(phone, content);
}

async function confirmImport(phone, buttonName) {
  await phone.pressButton(buttonName);
  await expect(phone.page).toHaveURL(/\/tree\//);
}

test("imports a tree from the empty People tab and opens it", async ({ phone }) => {
  await phone.openTab("People");
  await phone.pressButton("Import a family tree");
  await chooseFile(phone, FAMILY_TEXT);
  await confirmImport(phone, "Add 4 people");
  await expect(phone.page.getByRole("button", { name: /Tomás Ortega/ })).toBeVisible();
  await expect(phone.getText("Choose who you are")).toBeVisible();
});

test("the preview lists what cannot be kept, and leaving it saves nothing", async ({ phone }) => {
  await previewFile(phone, FAMILY_TEXT);
  await expect(phone.getText("1 burial place")).toBeVisible();
  await expect(phone.getText("1 source")).toBeVisible();
  await phone.pressButton("Back");
  expect(await phone.listRecords("people")).toEqual([]);
});

test("shows an imported burial place on the person, without a pin", async ({ phone }) => {
  await previewFile(phone, FAMILY_TEXT);
  await confirmImport(phone, "Add 4 people");
  const ana = (await phone.listRecords("people")).find((person) => person.givenName === "Ana");
  await phone.openRoute(`/person/${ana.id}`);
  await expect(phone.getText("Glenwood Cemetery")).toBeVisible();
  expect(await phone.listRecords("graves")).toEqual([]);
});

test("the same file again adds no one", async ({ phone }) => {
  await previewFile(phone, FAMILY_TEXT);
  await confirmImport(phone, "Add 4 people");
  await previewFile(phone, FAMILY_TEXT);
  await expect(phone.getText("Everyone in this file is already here")).toBeVisible();
  await confirmImport(phone, "Update the tree");
  expect(await phone.listRecords("people")).toHaveLength(4);
});

test("a namesake is merged only after the user ticks the match", async ({ phone }) => {
  await phone.saveRecords({ people: [buildPerson({ givenName: "Luis" })] });
  await previewFile(phone, FAMILY_TEXT);
  await expect(phone.getButton("Add 4 people")).toBeVisible();
  await phone.pressButton("Review matches");
  await phone.page.getByRole("checkbox", { name: /Luis Reyes/ }).click();
  await phone.pressButton("Done");
  await confirmImport(phone, "Add 3 people and merge 1");
  expect(await phone.listRecords("people")).toHaveLength(4);
});

test("refuses another kind of file, then accepts a tree", async ({ phone }) => {
  await previewFile(phone, "name,born\nAna,1931");
  await expect(phone.getText("This is not a GEDCOM file")).toBeVisible();
  await chooseFile(phone, FAMILY_TEXT, "Choose another file");
  await expect(phone.getButton("Add 4 people")).toBeVisible();
});

test("Cancel returns at once from a file that is still loading", async ({ phone }) => {
  await phone.page.evaluate(() => (Blob.prototype.arrayBuffer = () => new Promise(() => {})));
  await previewFile(phone, FAMILY_TEXT);
  await phone.pressButton("Cancel");
  await expect(phone.getButton("Choose a file")).toBeEnabled();
});

test("a failed save leaves nothing and can be repeated", async ({ phone }) => {
  await previewFile(phone, FAMILY_TEXT);
  await phone.updateSimulator({ isStorageFull: true });
  await phone.pressButton("Add 4 people");
  await phone.pressButton("OK");
  expect(await phone.listRecords("people")).toEqual([]);
  await phone.updateSimulator({ isStorageFull: false });
  await confirmImport(phone, "Add 4 people");
});

test("exports a grave as a burial with its cemetery and coordinates", async ({ phone }) => {
  const cemetery = buildCemetery();
  const grave = buildGrave({ cemeteryId: cemetery.id });
  await phone.saveRecords({ cemeteries: [cemetery], graves: [grave], people: [buildPerson({ graveId: grave.id })] });
  await phone.openTab("People");
  await phone.pressButton("More actions");
  const [download] = await Promise.all([
    phone.page.waitForEvent("download"),
    phone.pressButton("Export the family tree"),
  ]);
  expect(download.suggestedFilename()).toMatch(/\.ged$/);
  expect(await readBytes(await readFile(await download.path()))).toMatchObject({
    people: [{ givenName: "Ana", familyName: "Reyes" }],
    burials: [{ place: "Oak Hill Cemetery", lat: grave.lat, lng: grave.lng }],
  });
});
