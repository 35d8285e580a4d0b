import { test } from "@/test/browser/support/fixtures";
import { captureScreen } from "./capture-screen";

test("graves map and list", async ({ phone }) => {
  await captureScreen(phone, "graves-empty");
  await phone.callControl("loadSampleFamily");
  await phone.pressButton("Pin: Ana and Luis Reyes");
  await captureScreen(phone, "graves-map");
  await phone.pressButton("Show list");
  await captureScreen(phone, "graves-list");
});
