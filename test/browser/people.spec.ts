import { generateRecords } from "@/dev/samples/generate-records";
import { PROFILE_ID } from "@/domain/records";
import { buildCemetery, buildGrave, buildPerson, buildRelation } from "../support/record-builders";
import { expect, test } from "./support/fixtures";

const cemetery = buildCemetery();
const grave = buildGrave({ cemeteryId: cemetery.id, plotNote: "Row 4" });
const ana = buildPerson({ sex: "female", birthDate: "1931-03-14", birthPlace: "Oviedo, Spain", graveId: grave.id });
const luis = buildPerson({ givenName: "Luis", sex: "male", birthDate: "1928" });
const elena = buildPerson({ givenName: "Elena", sex: "female", birthDate: "1958" });
const lucja = buildPerson({ givenName: "Łucja", familyName: "Wałęsa", sex: "female", birthDate: "1986" });
const FAMILY_RECORDS = {
  cemeteries: [cemetery],
  graves: [grave],
  people: [ana, luis, elena, lucja],
  relations: [
    buildRelation("spouse", ana, luis),
    buildRelation("parent", ana, elena),
    buildRelation("parent", elena, lucja),
  ],
};

function getRow(phone, textStart) {
  return phone.page.getByRole("button", { name: new RegExp(`^${textStart}`) });
}

/** The list recycles its rows, so their order in the DOM is not their order on the screen. */
function listGivenNames(phone) {
  return phone.page
    .getByRole("button", { name: /^\S+ (Reyes|Wałęsa)/ })
    .evaluateAll((rows) =>
      rows
        .sort((left, right) => left.getBoundingClientRect().top - right.getBoundingClientRect().top)
        .map((row) => row.innerText.match(/(\S+) (Reyes|Wałęsa)/)[1]),
    );
}

async function openPeopleTab(phone, records = FAMILY_RECORDS) {
  await phone.saveRecords(records);
  await phone.openTab("People");
}

async function openPerson(phone, person) {
  await phone.saveRecords(FAMILY_RECORDS);
  await phone.pushRoute(`/person/${person.id}`);
}

test("adds a person with one name, and resolves ambiguous and impossible dates", async ({ phone }) => {
  await phone.openTab("People");
  await phone.pressButton("Add person");
  await phone.pressButton("Save person");
  await expect(phone.getText("Enter a given name or a family name.")).toBeVisible();
  await phone.getField("Family name").fill("Ortega");
  await expect(phone.getText("Enter a given name or a family name.")).toBeHidden();
  await phone.getField("Date of birth").fill("3/4/1931");
  await phone.pressButton("3 April 1931");
  await phone.getField("Date of death").fill("1930");
  await phone.pressButton("Save person");
  await expect(phone.getText("The date of death is before the date of birth.")).toBeVisible();
  await phone.getField("Date of death").fill("14.3.2004");
  await expect(phone.getText("14 March 2004")).toBeVisible();
  await phone.pressButton("Save person");
  await expect(phone.getText("Died aged 72")).toBeVisible();
});

test("searches without accents and sorts by birth", async ({ phone }) => {
  await openPeopleTab(phone);
  await phone.page.getByRole("searchbox").fill("walesa luc");
  await expect.poll(() => listGivenNames(phone)).toEqual(["Łucja"]);
  await phone.pressButton("Clear search");
  await phone.pressButton("Sort");
  await phone.page.getByRole("checkbox", { name: "Date of birth" }).click();
  await expect.poll(() => listGivenNames(phone)).toEqual(["Luis", "Ana", "Elena", "Łucja"]);
});

test("applies each filter", async ({ phone }) => {
  await phone.page.clock.setSystemTime("2027-03-01T12:00:00");
  await openPeopleTab(phone, { ...FAMILY_RECORDS, profiles: [{ id: PROFILE_ID, selfPersonId: lucja.id }] });
  for (const [filterName, expectedNames] of [
    ["With grave", ["Ana"]],
    ["No grave", ["Elena", "Luis", "Łucja"]],
    ["Anniversaries", ["Ana"]],
    ["Ancestors", ["Ana", "Elena"]],
  ]) {
    await phone.page.getByRole("radio", { name: filterName }).click();
    await expect.poll(() => listGivenNames(phone)).toEqual(expectedNames);
  }
  await phone.page.getByRole("radio", { name: "Cemetery" }).click();
  await phone.page.getByRole("checkbox", { name: cemetery.name }).click();
  await expect.poll(() => listGivenNames(phone)).toEqual(["Ana"]);
});

test("jumps to a letter by the rail and by a section heading", async ({ phone }) => {
  await openPeopleTab(phone, { people: generateRecords(500).people });
  const { x, y, width, height } = await phone.page.getByTestId("section-rail").getByText("R").boundingBox();
  await phone.page.mouse.click(x + width / 2, y + height / 2);
  await phone.pressButton("R, jump to another section");
  await phone.pressButton("D");
  await expect(phone.getButton("D, jump to another section")).toBeInViewport();
});

test("completes a place, and shows the edit in the list and the search", async ({ phone }) => {
  await openPeopleTab(phone);
  await getRow(phone, "Luis").click();
  await phone.pressButton("Edit details");
  await phone.getField("Given name").fill("Alberto");
  await phone.getField("Place of birth").fill("ovi");
  await phone.pressButton("Oviedo, Spain");
  await phone.pressButton("Save person");
  await expect(phone.page.getByRole("heading", { name: "Alberto Reyes" })).toBeVisible();
  await phone.pressButton("Back");
  await expect.poll(() => listGivenNames(phone)).toEqual(["Alberto", "Ana", "Elena", "Łucja"]);
  await phone.page.getByRole("searchbox").fill("oviedo");
  await expect.poll(() => listGivenNames(phone)).toEqual(["Alberto", "Ana"]);
});

test("adds a new child to both parents, as a sibling of their other child", async ({ phone }) => {
  await openPerson(phone, ana);
  await phone.pressButton("Add child");
  await phone.page.getByRole("searchbox").fill("mateo reyes 1961-2020");
  await getRow(phone, "Add “").click();
  await phone.page.getByRole("radio", { name: "Male", exact: true }).click();
  await phone.pressButton("Save child");
  await getRow(phone, "Mateo Reyes Son · 1961–2020").click();
  await expect(getRow(phone, "Luis Reyes Father")).toBeVisible();
  await expect(getRow(phone, "Elena Reyes Sister")).toBeVisible();
});

test("refuses to make a person their own ancestor", async ({ phone }) => {
  await openPerson(phone, ana);
  await phone.pressButton("Add parent");
  await getRow(phone, "Łucja").click();
  await expect(phone.page.getByRole("alertdialog")).toContainText("no one can be their own ancestor");
});

test("changes a link, removes it and undoes the removal", async ({ phone }) => {
  await openPerson(phone, elena);
  await phone.pressButton("Edit link to Ana Reyes");
  await phone.page.getByRole("radio", { name: "Adoptive" }).click();
  await expect(phone.getText("Adoptive mother of Elena")).toBeVisible();
  await phone.pressButton("Remove link");
  await expect(getRow(phone, "Łucja")).toBeVisible();
  await expect(getRow(phone, "Ana Reyes")).toBeHidden();
  await phone.pressButton("Undo");
  await expect(getRow(phone, "Ana Reyes Adoptive mother")).toBeVisible();
});

test("points out a duplicate and links the recorded person in its place", async ({ phone }) => {
  await openPerson(phone, elena);
  await phone.pressButton("Add parent");
  await phone.pressButton("New person");
  await phone.getField("Given name").fill("Luís");
  await phone.getField("Family name").fill("Reyes");
  await phone.pressButton("Use this person");
  await phone.pressButton("Save parent");
  await expect(getRow(phone, "Luis Reyes Father · Born 1928")).toBeVisible();
  expect(await phone.listRecords("people")).toHaveLength(FAMILY_RECORDS.people.length);
});

test("merges a duplicate with its fields, relatives and grave, and undoes the merge", async ({ phone }) => {
  const survivor = buildPerson({ birthDate: "1932", notes: "Taught piano." });
  await phone.saveRecords({ people: [survivor] });
  await openPerson(phone, survivor);
  await phone.pressButton("More actions");
  await phone.pressButton("Merge with a duplicate");
  await getRow(phone, "Ana Reyes").click();
  await phone.page.getByRole("checkbox", { name: "14 March 1931" }).click();
  await phone.pressButton("Merge");
  await expect(getRow(phone, "Elena Reyes Daughter")).toBeVisible();
  await expect(getRow(phone, "Ana Reyes Born 1931 · Oak Hill Cemetery")).toBeVisible();
  await expect(phone.getText("Taught piano. Date of birth also recorded as: 1932")).toBeVisible();
  await phone.pressButton("Undo");
  await expect(getRow(phone, "Elena Reyes")).toBeHidden();
  expect(await phone.listRecords("people")).toContainEqual(expect.objectContaining(ana));
});

test("shows kinship and its chain once a person is marked as me", async ({ phone }) => {
  await openPerson(phone, lucja);
  await phone.pressButton("This is me");
  await getRow(phone, "Elena").click();
  await getRow(phone, "Ana").click();
  await expect(phone.getText("Your grandmother")).toBeVisible();
  await phone.pressButton("How are we related?");
  await expect(phone.getText(/^(your|her) mother$/)).toHaveText(["your mother", "her mother"]);
  await phone.pressButton("Swap the two people");
  await expect(phone.getText("granddaughter")).toBeVisible();
});

test("links a saved grave and unlinks it", async ({ phone }) => {
  await openPerson(phone, luis);
  await phone.pressButton("Link a saved grave");
  await getRow(phone, "Ana Reyes Born 1931 · Oak Hill Cemetery").click();
  await expect(getRow(phone, "Ana and Luis Reyes")).toBeVisible();
  await phone.pressButton("More actions");
  await phone.pressButton("Unlink the grave");
  await expect(phone.getButton("Record the grave")).toBeVisible();
});

test("deletes a person and restores them with their relations", async ({ phone }) => {
  await openPeopleTab(phone);
  await getRow(phone, "Elena").click();
  await phone.pressButton("More actions");
  await phone.pressButton("Delete person");
  await phone.pressButton("Delete");
  await expect.poll(() => listGivenNames(phone)).toEqual(["Ana", "Luis", "Łucja"]);
  await phone.pressButton("Undo");
  await getRow(phone, "Elena").click();
  await expect(getRow(phone, "Ana Reyes Mother")).toBeVisible();
});
