import path from "node:path";
import { readFile } from "node:fs/promises";
import { range } from "es-toolkit";
import { shareNewGrave } from "@/test/api/support/share";
import { createGuest } from "@/test/api/support/test-client";
import { test } from "@/test/browser/support/fixtures";
import { writeHeadstoneJpeg } from "@/test/support/headstone-jpeg";
import { buildPerson, buildPhoto } from "@/test/support/record-builders";
import { captureScreen } from "./capture-screen";

const LONG_NAME = { givenName: "Maria Magdalena Konstancja", familyName: "Wolfeschlegelsteinhausen-Bergdorf" };

async function shareFamilyGrave() {
  const owner = await createGuest(process.env.API_SERVER_URL);
  const shared = await shareNewGrave(owner, {}, { birthDate: "1931-03-14", deathDate: "2004-11-02" });
  const graveId = shared.grave.id;
  const photos = [shared.photo, ...range(1, 4).map((sortIndex) => buildPhoto({ graveId, sortIndex }))];
  const people = [buildPerson({ graveId, givenName: "Luis", birthDate: "1928", deathDate: "1997" })];
  await owner.saveRecords({ photos, people });
  const filePath = test.info().outputPath("headstone.jpg");
  await writeHeadstoneJpeg(filePath, { lines: ["ANA REYES", "1931 – 2004", "LUIS REYES", "1928 – 1997"], minute: 0 });
  for (const { id } of photos) {
    await owner.requestOk("PUT", `/photos/${id}`, await readFile(filePath));
  }
  return shared;
}

async function shareGraveWithoutPhotos() {
  const owner = await createGuest(process.env.API_SERVER_URL);
  const shared = await shareNewGrave(owner, {}, LONG_NAME);
  await owner.deleteRecords({ photos: [shared.photo] });
  return shared;
}

const LINK_FACTORIES = {
  family: shareFamilyGrave,
  "long-name": shareGraveWithoutPhotos,
  revoked: () => ({ token: "revoked", url: `${process.env.API_SERVER_URL}/g/revoked` }),
};

for (const [name, createLink] of Object.entries(LINK_FACTORIES)) {
  test(`shared grave: ${name}`, async ({ page, openPhone }) => {
    const { token, url } = await createLink();
    await page.goto(url);
    await captureScreen({ page }, `share-page-${name}`);
    await page.setViewportSize({ width: 1280, height: 900 });
    for (const colorScheme of ["light", "dark"]) {
      await page.emulateMedia({ colorScheme });
      const fileName = `share-page-${name}-desktop-${colorScheme}.png`;
      await page.screenshot({ path: path.join(__dirname, "../../screenshots", fileName), fullPage: true });
    }

    const phone = await openPhone();
    await phone.openRoute(`/g/${token}`);
    await phone.getButton(/^(Open in Maps|Go back)$/).waitFor();
    await captureScreen(phone, `share-screen-${name}`);
  });
}

test("share sheet", async ({ phone }) => {
  await phone.callControl("loadSampleFamily");
  await phone.pressButton("Pin: Ana and Luis Reyes");
  await phone.pressButton(/^Ana and Luis Reyes/);
  await phone.pressButton("Share");
  await phone.getButton("Create link").waitFor();
  await captureScreen(phone, "share-sheet");
  await phone.pressButton("Create link");
  await phone.getButton("Send link").waitFor();
  await captureScreen(phone, "share-sheet-shared");
  await phone.updateSimulator({ isOffline: true });
  await captureScreen(phone, "share-sheet-offline");
});
