import { createSavedUser, PASSWORD } from "@/test/api/support/test-client";
import { confirmDialog, fillMailedCode, openSignedInPhone, submitSignIn } from "@/test/browser/support/accounts";
import { test } from "@/test/browser/support/fixtures";
import { captureScreen } from "./capture-screen";

const LONG_NAME = "María de los Ángeles Guadalupe Fernández de Córdoba y Ortega";
const LONG_EMAIL = "maria.de.los.angeles.fernandez.de.cordoba@correo.example.com";

test("signing in", async ({ openPhone }) => {
  const phone = await openPhone();
  await captureScreen(phone, "account-welcome");
  await phone.pressButton("Sign in");
  await submitSignIn(phone, "ana@example.com");
  await phone.getText("is not right").waitFor();
  await captureScreen(phone, "account-sign-in");
  await phone.pressButton("Forgot password");
  await phone.updateSimulator({ isOffline: true });
  await captureScreen(phone, "account-reset-offline");
});

test("a guest's settings and saving the account", async ({ phone }) => {
  await createSavedUser(process.env.API_SERVER_URL, LONG_EMAIL);
  await phone.updateSimulator({ isOffline: true });
  await phone.callControl("loadSampleFamily");
  await phone.openTab("Settings");
  await captureScreen(phone, "settings-guest-offline");
  await phone.updateSimulator({ isOffline: false });
  await phone.pressButton("Save account");
  await captureScreen(phone, "account-save");
  await submitSignIn(phone, LONG_EMAIL, PASSWORD);
  await phone.getField("Code").fill("12");
  await phone.pressButton("Save account");
  await captureScreen(phone, "account-code");
  await fillMailedCode(phone, LONG_EMAIL);
  await phone.pressButton("Save account");
  await phone.getButton("Stay as guest").waitFor();
  await captureScreen(phone, "account-conflict");
  await confirmDialog(phone, "Sign in to that account");
  await phone.openTab("Settings");
  await phone.pressButton(/^Display name/);
  await phone.getField("Display name").fill(LONG_NAME);
  await captureScreen(phone, "settings-display-name");
  await phone.pressButton("Save name");
  await phone.getButton(`Display name ${LONG_NAME}`).waitFor();
  await captureScreen(phone, "settings-signed-in");
  await phone.pressButton("Delete account");
  await captureScreen(phone, "settings-delete");
});

test("sync problems", async ({ openPhone }) => {
  const { phone, client } = await openSignedInPhone(openPhone);
  const { photo } = await client.saveGrave();
  await phone.openTab("Settings");
  await phone.saveRecords({ photos: [{ ...photo, id: client.user.id }] });
  await phone.getText("could not be uploaded").waitFor();
  const headers = { "Access-Control-Allow-Origin": "*" };
  await phone.page.route("**/sync", (route) => route.fulfill({ headers, body: "<html>Log in</html>" }));
  await phone.pressButton("Sync now");
  await confirmDialog(phone, "OK");
  await captureScreen(phone, "settings-sync-problems");
  await client.requestOk("DELETE", "/me");
  await phone.restartApp();
  await phone.getButton("Sign in again").waitFor();
  await captureScreen(phone, "settings-session-ended");
});
