import { expect, test } from "./support/fixtures";
import { breakGraveScreen, breakOverlays, prepareRenderFailure } from "./support/render-failures";

test("a failed screen is reported and leads back to the previous one", async ({ phone }) => {
  const graveRoute = await prepareRenderFailure(phone);
  await breakGraveScreen(phone);
  await phone.pushRoute(graveRoute);
  await phone.pressButton("Go back");
  await expect(phone.page.getByRole("heading", { name: "People", exact: true })).toBeVisible();
  // React logs the error once, and the browser's crash reporter once.
  expect(await phone.page.evaluate(() => window.loggedErrors)).toEqual(["Injected failure", "Injected failure"]);
});

test("a failed screen can be tried again", async ({ phone }) => {
  const graveRoute = await prepareRenderFailure(phone);
  const restoreGraveScreen = await breakGraveScreen(phone);
  await phone.pushRoute(graveRoute);
  await phone.getText("Something went wrong").waitFor();
  await restoreGraveScreen();
  await phone.pressButton("Try again");
  await expect(phone.getButton("Navigate here")).toBeVisible();
});

test("the app reopens after a failure outside the screens", async ({ phone }) => {
  await phone.pushRoute(await prepareRenderFailure(phone));
  await breakOverlays(phone);
  await phone.pressButton("More actions");
  await phone.pressButton("Reopen Candlewalk");
  await expect(phone.page.getByRole("tab", { name: "Graves" })).toBeVisible();
});
