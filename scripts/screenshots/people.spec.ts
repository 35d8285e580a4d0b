import { generateRecords } from "@/dev/samples/generate-records";
import { test } from "@/test/browser/support/fixtures";
import { buildPerson, buildRelation } from "@/test/support/record-builders";
import { captureScreen } from "./capture-screen";

const pressRow = (phone, name) => phone.page.getByRole("button", { name: new RegExp(`^${name}`) }).click();
const selectChip = (phone, name) => phone.page.getByRole("radio", { name }).click();

test("people list", async ({ phone }) => {
  await phone.openTab("People");
  await captureScreen(phone, "people-empty");
  await phone.callControl("loadSampleFamily");
  await captureScreen(phone, "people-list");
  await phone.pressButton("Sort");
  await captureScreen(phone, "people-sort");
  await phone.pressButton("Close");
  await phone.page.getByRole("searchbox").fill("kowalski");
  await captureScreen(phone, "people-search");
  await phone.page.getByRole("searchbox").fill("Edith Whitfield");
  await captureScreen(phone, "people-no-matches");
});

test("large people list", async ({ phone }) => {
  await phone.saveRecords(generateRecords(2000));
  await phone.openTab("People");
  await captureScreen(phone, "people-large");
  await phone.pressButton("Sort");
  await phone.page.getByRole("checkbox", { name: "Date of death" }).click();
  await captureScreen(phone, "people-by-death");
  await selectChip(phone, "Anniversaries");
  await captureScreen(phone, "people-anniversaries");
});

test("person detail", async ({ phone }) => {
  await phone.callControl("loadSampleFamily");
  await phone.openTab("People");
  await phone.page.getByRole("searchbox").fill("ana");
  await pressRow(phone, "Ana Reyes");
  await captureScreen(phone, "person");
  await phone.getButton("Add child").scrollIntoViewIfNeeded();
  await captureScreen(phone, "person-relatives");
  await phone.pressButton("Edit link to Elena Reyes");
  await captureScreen(phone, "person-edit-link");
  await phone.pressButton("Close");
  await phone.pressButton("Add child");
  await captureScreen(phone, "person-picker");
  await phone.page.getByRole("searchbox").fill("elena reyes 1958");
  await pressRow(phone, "Add “");
  await captureScreen(phone, "person-draft");
  await phone.page.getByRole("radio", { name: "Foster" }).scrollIntoViewIfNeeded();
  await captureScreen(phone, "person-draft-links");
  await phone.pressButton("Close");
  await pressRow(phone, "Mateo Reyes");
  await pressRow(phone, "Daniel Reyes");
  await phone.pressButton("How are we related?");
  await captureScreen(phone, "person-relationship");
});

test("person form, long names and merging", async ({ phone }) => {
  const names = { givenName: "Maria Anna Josepha Antonia Walburga", familyName: "Hohenzollern-Sigmaringen" };
  const person = buildPerson({ ...names, birthDate: "1801", deathDate: "1869", burialPlace: "Hedingen Abbey" });
  const duplicate = buildPerson({ ...names, givenName: "Maria Anna", birthDate: "1801-04-03", deathDate: "1870" });
  const child = buildPerson();
  await phone.saveRecords({ people: [person, duplicate, child], relations: [buildRelation("parent", person, child)] });
  await phone.openTab("People");
  await captureScreen(phone, "people-long-name");
  await pressRow(phone, "Maria Anna Josepha");
  await captureScreen(phone, "person-long-name");
  await phone.pressButton("How are we related?");
  await captureScreen(phone, "person-relationship-empty");
  await phone.pressButton("Back");
  await phone.pressButton("More actions");
  await phone.pressButton("Merge with a duplicate");
  await pressRow(phone, "Maria Anna Hohenzollern");
  await captureScreen(phone, "person-merge");
  await phone.pushRoute("/person/new");
  await captureScreen(phone, "person-form");
  await phone.getField("Date of birth").fill("3/4/1931");
  await phone.getField("Date of death").fill("30 Feb 2004");
  await phone.pressButton("Save person");
  await captureScreen(phone, "person-form-errors");
});
