import { kebabCase } from "es-toolkit";
import { generateRecords } from "@/dev/samples/generate-records";
import { test } from "@/test/browser/support/fixtures";
import { getCard, openTree, setGenerations } from "@/test/browser/support/tree";
import { HARD_FAMILIES } from "@/test/support/hard-families";
import { buildPerson } from "@/test/support/record-builders";
import { captureScreen } from "./capture-screen";

// Cards glide after each change of text size, and a capture could catch them halfway.
test.use({ contextOptions: { reducedMotion: "reduce" } });

test("tree of the sample family", async ({ phone }) => {
  await phone.callControl("loadSampleFamily");
  const people = await phone.listRecords("people");
  await phone.pushRoute(`/tree/${people.find((person) => person.givenName === "Ana").id}`);
  await captureScreen(phone, "tree");
  await getCard(phone, "Elena Reyes").click();
  await captureScreen(phone, "tree-recentred");
  await phone.pressButton("Tree options");
  await captureScreen(phone, "tree-options");
  await phone.pressButton("Show as a list");
  await captureScreen(phone, "tree-list");
});

test("tree of one person with a long name", async ({ phone }) => {
  const person = buildPerson({
    givenName: "Maria de los Dolores Guadalupe",
    familyName: "Fernández de Córdoba y Ortega",
    birthDate: "1901",
    birthQualifier: "about",
    deathDate: "1969",
    deathQualifier: "before",
  });
  await openTree(phone, { people: [person] });
  await captureScreen(phone, "tree-one-person");
});

test("tree of five generations each way", async ({ phone }) => {
  const records = generateRecords(20_000);
  await openTree(phone, records, records.people[300]);
  await setGenerations(phone, { up: 5, down: 5 });
  await captureScreen(phone, "tree-large");
  await phone.pressButton("Fit the whole tree");
  await captureScreen(phone, "tree-large-fitted");
  await phone.pressButton(/^Visit \d+ family graves/);
  await captureScreen(phone, "tree-cemeteries");
});

for (const [name, records] of Object.entries(HARD_FAMILIES)) {
  test(`tree of a hard family: ${name}`, async ({ phone }) => {
    await openTree(phone, records);
    await phone.pressButton("Not now");
    await setGenerations(phone, { up: 4, down: 4 });
    await phone.pressButton("Fit the whole tree");
    await captureScreen(phone, `tree-${kebabCase(name)}`);
  });
}
