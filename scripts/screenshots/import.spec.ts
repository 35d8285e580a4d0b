import { test } from "@/test/browser/support/fixtures";
import {
  addHeadstonePhotos,
  getCard,
  pressCardButton,
  selectHeadstonePhotos,
  startReview,
  waitForRecognition,
} from "@/test/browser/support/import-steps";
import { buildCemetery, buildGrave, buildPerson, getPositionAt } from "@/test/support/record-builders";
import { captureScreen } from "./capture-screen";

const COUPLE = {
  lines: ["REYES", "LUIS 1928 - 1997", "ANA 1931 - 2004", "MARRIED 1955"],
  position: getPositionAt(0, 0),
};
const PHOTOS = [
  COUPLE,
  COUPLE,
  { lines: ["HENRY ASHBY", "1888 - 1951"], position: getPositionAt(40, 5) },
  { lines: ["MARTHA COLE", "1915 - 2001"] },
];

test("import selection", async ({ phone }) => {
  await phone.updateSimulator({ libraryPermission: "denied" });
  await phone.pushRoute("/import");
  await captureScreen(phone, "import-denied");
  await phone.updateSimulator({ libraryPermission: "limited" });
  await captureScreen(phone, "import-empty");
  await phone.pressButton("Back");
  await phone.updateSimulator({ libraryPermission: "all" });
  await addHeadstonePhotos(phone, [...PHOTOS, { ...COUPLE, minute: -2000 }]);
  await selectHeadstonePhotos(phone);
  await captureScreen(phone, "import-selection");
});

test("import review", async ({ phone }) => {
  const cemetery = buildCemetery();
  const grave = buildGrave({ cemeteryId: cemetery.id, ...getPositionAt(43, 5) });
  const longName = { givenName: "María de los Ángeles Concepción", familyName: "Fernández de Córdoba-Salazar" };
  const henry = buildPerson({ givenName: "Henry", familyName: "Ashby", birthDate: "1888" });
  const people = [buildPerson({ ...longName, graveId: grave.id }), henry];
  await phone.saveRecords({ cemeteries: [cemetery], graves: [grave], people });
  await addHeadstonePhotos(phone, PHOTOS);
  await startReview(phone);
  await waitForRecognition(phone);
  await pressCardButton(phone, "Grave 1", "Confirm");
  await captureScreen(phone, "import-review");
  await getCard(phone, "Grave 2").evaluate((element) => element.scrollIntoView());
  await captureScreen(phone, "import-matches");
  await getCard(phone, "Unplaced photo").evaluate((element) => element.scrollIntoView());
  await captureScreen(phone, "import-unplaced");
  await pressCardButton(phone, "Unplaced photo", "Place pin");
  await captureScreen(phone, "import-place");
});

test("import sheets", async ({ phone }) => {
  await addHeadstonePhotos(phone, PHOTOS);
  await startReview(phone);
  await waitForRecognition(phone);
  await pressCardButton(phone, "Grave 1", "More actions");
  await phone.pressButton("Join with another card");
  await captureScreen(phone, "import-join");
  await phone.pressButton("Close");
  await pressCardButton(phone, "Grave 1", "Edit");
  await captureScreen(phone, "import-edit");
  await phone.pressButton("Other names and years");
  await captureScreen(phone, "import-other-text");
});

test("import of more than ten photos", async ({ phone }) => {
  await addHeadstonePhotos(phone, Array(30).fill(COUPLE));
  await startReview(phone);
  await phone.pressButton("Stop");
  await captureScreen(phone, "import-reading");
  await phone.pressButton("Choose which to keep");
  await captureScreen(phone, "import-keep");
});
