import { test } from "@/test/browser/support/fixtures";
import { breakGraveScreen, prepareRenderFailure } from "@/test/browser/support/render-failures";
import { captureScreen } from "./capture-screen";

test("failed screen", async ({ phone }) => {
  const graveRoute = await prepareRenderFailure(phone);
  const restoreGraveScreen = await breakGraveScreen(phone);
  await phone.pushRoute(graveRoute);
  await phone.getButton("Try again").waitFor();
  await restoreGraveScreen();
  await captureScreen(phone, "failed-screen");
});
