import { chooseFile } from "@/test/browser/support/choose-file";
import { test } from "@/test/browser/support/fixtures";
import { buildGedcomText, FAMILY_RECORDS } from "@/test/support/gedcom-files";
import { buildPerson } from "@/test/support/record-builders";
import { captureScreen } from "./capture-screen";

const LONG_NAME = { givenName: "María de los Dolores Encarnación", familyName: "Fernández de Córdoba y Ruiz" };
const FAMILY_TEXT = buildGedcomText([
  ...FAMILY_RECORDS,
  `0 INDI | 1 NAME ${LONG_NAME.givenName} /${LONG_NAME.familyName}/`,
]);

test("family tree import", async ({ phone }) => {
  await phone.pushRoute("/gedcom/import");
  await captureScreen(phone, "gedcom-choose");
  await chooseFile(phone, "PK\x03\x04");
  await captureScreen(phone, "gedcom-refused");
  await chooseFile(phone, FAMILY_TEXT, "Choose another file");
  await captureScreen(phone, "gedcom-review");

  const luis = buildPerson({ givenName: "Luis", birthDate: "1928", deathDate: "1997" });
  await phone.saveRecords({ people: [luis, buildPerson({ givenName: "Ana María" }), buildPerson(LONG_NAME)] });
  await chooseFile(phone, FAMILY_TEXT.replace("0 TRLR", ""), "Choose another file");
  await captureScreen(phone, "gedcom-review-notices");
  await phone.pressButton("Review matches");
  await captureScreen(phone, "gedcom-matches");
  await phone.pressButton("Done");
  await phone.pressButton("Add 4 people and merge 1");
  await captureScreen(phone, "gedcom-imported");
});

test("family tree import in progress", async ({ phone }) => {
  // A read that never completes keeps the progress step on screen.
  await phone.page.evaluate(() => (Blob.prototype.arrayBuffer = () => new Promise(() => {})));
  await phone.pushRoute("/gedcom/import");
  await chooseFile(phone, FAMILY_TEXT);
  await captureScreen(phone, "gedcom-progress");
});
