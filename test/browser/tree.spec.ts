import { range } from "es-toolkit";
import { buildHouseholds, HARD_FAMILIES } from "@/test/support/hard-families";
import { buildCemetery, buildGrave, buildPerson, buildRelation } from "@/test/support/record-builders";
import { expect, test } from "./support/fixtures";
import { getCard, getFocusCard, openTree, setGenerations } from "./support/tree";

const REYES = buildHouseholds("Elena Reyes f 1958, Ana Reyes f 1931, Carmen Ortega f 1905, Ramón Vidal m 1879", [
  { parents: "Ana", children: "Elena" },
  { parents: "Carmen", children: "Ana" },
  { parents: "Ramón", children: "Carmen" },
]);

/** Waits for the card to stop moving. */
async function getSettledBox(card) {
  await card.hover();
  return card.boundingBox();
}

test("acceptance check 5: a parent shows above, and tapping them re-centres the tree", async ({ phone }) => {
  await phone.saveRecords(REYES);
  await phone.pushRoute(`/person/${REYES.people[0].id}`);
  await phone.pressButton("Tree");
  const childBox = await getSettledBox(getCard(phone, "Elena Reyes"));
  const parentBox = await getSettledBox(getCard(phone, "Ana Reyes"));
  expect(parentBox.y + parentBox.height).toBeLessThan(childBox.y);

  await getCard(phone, "Ana Reyes").click();
  await expect(getFocusCard(phone)).toHaveAccessibleName(/^Ana Reyes/);
  await expect(getCard(phone, "Ramón Vidal")).toBeInViewport();
});

test("a long press opens the person", async ({ phone }) => {
  await openTree(phone, REYES);
  await getCard(phone, "Ana Reyes").hover();
  await phone.page.mouse.down();
  await expect(phone.page).toHaveURL(new RegExp(`/person/${REYES.people[1].id}`));
});

test("a jump by search can be retraced", async ({ phone }) => {
  await openTree(phone, REYES);
  await phone.pressButton("Find a person");
  await phone.page.getByRole("searchbox").fill("ramon");
  await phone.pressButton(/^Ramón Vidal/);
  await expect(getFocusCard(phone)).toHaveAccessibleName(/^Ramón Vidal/);
  await phone.pressButton("Back to Elena Reyes");
  await expect(getFocusCard(phone)).toHaveAccessibleName(/^Elena Reyes/);
});

test("fewer generations leave a count of the ancestors beyond", async ({ phone }) => {
  await openTree(phone, REYES);
  await setGenerations(phone, { up: 1, down: 1 });
  await expect(getCard(phone, "Ana Reyes")).toContainText("+2");
  await expect(getCard(phone, "Carmen Ortega")).toHaveCount(0);
});

test("dragging a card pans the tree without re-centring it", async ({ phone }) => {
  await openTree(phone, HARD_FAMILIES.fifteenChildren);
  const card = getCard(phone, "Patrick Quinn");
  const { x, y } = await getSettledBox(card);
  await phone.page.mouse.down();
  await phone.page.mouse.move(x - 100, y + 60, { steps: 4 });
  await phone.page.mouse.up();
  await expect.poll(async () => (await card.boundingBox()).x).toBeLessThan(x - 50);
  await expect(getFocusCard(phone)).toHaveAccessibleName(/^Bridget Quinn/);
});

test("a pinch zooms in and the wheel zooms out", async ({ phone }) => {
  await openTree(phone, HARD_FAMILIES.fifteenChildren);
  const { width } = await getSettledBox(getFocusCard(phone));
  const getZoom = async () => (await getFocusCard(phone).boundingBox()).width / width;
  const session = await phone.page.context().newCDPSession(phone.page);
  for (const distance of range(40, 160, 20)) {
    const touchPoints = [-1, 1].map((side, id) => ({ id, x: 195 + side * distance, y: 400 }));
    await session.send("Input.dispatchTouchEvent", { type: distance === 40 ? "touchStart" : "touchMove", touchPoints });
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  await expect.poll(getZoom).toBeGreaterThan(1.3);
  await phone.page.mouse.wheel(0, 2000);
  await expect.poll(getZoom).toBeLessThan(0.8);
});

test("a child is added in place", async ({ phone }) => {
  await openTree(phone, REYES);
  await phone.pressButton("Add child");
  await phone.page.getByRole("searchbox").fill("Sofía Reyes");
  await phone.pressButton("Add “Sofía Reyes”");
  await phone.pressButton("Save child");
  await expect(getCard(phone, "Sofía Reyes")).toHaveAccessibleName(/child of Elena Reyes/);
});

test("choosing who you are puts kinship on the cards", async ({ phone }) => {
  await openTree(phone, REYES);
  await phone.pressButton("Choose who you are");
  await phone.pressButton(/^Elena Reyes/);
  await expect(getCard(phone, "Carmen Ortega")).toContainText("Grandmother");
  await expect(phone.getButton("Choose who you are")).toHaveCount(0);
});

test("family graves in the chosen cemetery become a trip", async ({ phone }) => {
  const cemeteries = [buildCemetery(), buildCemetery({ name: "Elm Grove" })];
  const graves = [0, 0, 1, 0].map((index) => buildGrave({ cemeteryId: cemeteries[index].id }));
  const people = REYES.people.map((person, index) => ({ ...person, graveId: graves[index - 1]?.id }));
  await openTree(phone, { ...REYES, people, graves, cemeteries });
  await phone.pressButton("Visit 3 family graves");
  await phone.pressButton(/^Oak Hill Cemetery/);
  await phone.pressButton(/^Build route/);
  const listStopIds = async () => (await phone.listRecords("trips"))[0]?.stops.map((stop) => stop.graveId).sort();
  await expect.poll(listStopIds).toEqual([graves[0].id, graves[1].id].sort());
});

test.describe("a tree with more cards than are mounted at once", () => {
  const parent = buildPerson();
  const children = range(100).map((index) =>
    buildPerson({ givenName: `Child ${index}`, birthDate: `${1900 + index}` }),
  );
  const records = {
    people: [parent, ...children],
    relations: children.map((child) => buildRelation("parent", parent, child)),
  };

  test("a tap on the fitted tree zooms to the cards there", async ({ phone }) => {
    await openTree(phone, records);
    await expect(getCard(phone, "Child 99 Reyes")).toHaveCount(0);
    await phone.pressButton("Fit the whole tree");
    await expect.poll(async () => (await getFocusCard(phone).boundingBox()).width).toBeLessThan(3.9);
    await phone.page.mouse.click(388, 400);
    await expect(getCard(phone, "Child 99 Reyes")).toBeInViewport();
  });

  test("the list reaches a card that is not mounted", async ({ phone }) => {
    await openTree(phone, records);
    await phone.pressButton("Tree options");
    await phone.pressButton("Show as a list");
    await phone.pressButton(/^Child 0 Reyes/);
    await expect(getFocusCard(phone)).toHaveAccessibleName(/^Child 0 Reyes/);
    await expect(getFocusCard(phone)).toBeInViewport();
  });
});
