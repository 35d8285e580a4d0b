import { createEmail, createSavedUser, PASSWORD, signIn } from "@/test/api/support/test-client";
import { buildGrave } from "@/test/support/record-builders";
import { confirmDialog, fillMailedCode, openSignedInPhone, submitSaveAccount, submitSignIn } from "./support/accounts";
import { expect, test } from "./support/fixtures";

const SAMPLE_PHOTO_WIDTH = 900;

async function addGraveWithPhoto(phone) {
  await phone.pressButton("Add grave");
  await phone.pressButton("Use camera");
  await phone.pressButton("Take photo");
  await phone.getButton("Remove photo 1").waitFor();
  await phone.pressButton("Save grave");
  await phone.getButton("Navigate here").waitFor();
  await phone.pressButton("Back");
  return (await phone.listRecords("graves"))[0];
}

async function expectGraveWithPhoto(phone, grave) {
  await expect.poll(() => phone.listRecords("graves")).toEqual([grave]);
  await expect(phone.getButton(/^Pin: /)).toBeVisible();
  await phone.pushRoute(`/grave/${grave.id}`);
  await expect(phone.getButton("Open photo 1 of 1").locator("img").last()).toHaveJSProperty(
    "naturalWidth",
    SAMPLE_PHOTO_WIDTH,
  );
}

async function openSaveAccount(phone) {
  await phone.openTab("Settings");
  await phone.pressButton("Save account");
}

async function signOut(phone) {
  await phone.openTab("Settings");
  await phone.pressButton("Sign out");
  await confirmDialog(phone, "Sign out");
}

test("acceptance check 3: a saved account shows its grave and photo on a second device", async ({
  phone,
  openPhone,
}) => {
  const email = createEmail();
  const grave = await addGraveWithPhoto(phone);
  await openSaveAccount(phone);
  await submitSaveAccount(phone, email);
  await expect(phone.getText("Nothing waiting to sync")).toBeVisible();

  const secondPhone = await openPhone();
  await secondPhone.pressButton("Sign in");
  await submitSignIn(secondPhone, email);
  await expectGraveWithPhoto(secondPhone, grave);
});

test("acceptance check 12: a grave added in airplane mode uploads on reconnecting", async ({ openPhone }) => {
  const { phone, client } = await openSignedInPhone(openPhone);
  const { phone: otherPhone } = await openSignedInPhone(openPhone, { client });
  await phone.updateSimulator({ isOffline: true });
  const grave = await addGraveWithPhoto(phone);
  await phone.openRoute("/settings");
  await expect(phone.getText("3 changes and 1 photo")).toBeVisible();
  expect(await phone.listRecords("photos")).toMatchObject([{ uploadState: "pending" }]);

  await phone.updateSimulator({ isOffline: false });
  await expect(phone.getText("Nothing waiting to sync")).toBeVisible();
  // Setting a permission simulates leaving the app and returning to it.
  await otherPhone.updateSimulator({ locationPermission: "precise" });
  await expectGraveWithPhoto(otherPhone, grave);
});

test("a guest whose address has an account can switch to it and return", async ({ phone }) => {
  const client = await createSavedUser(process.env.API_SERVER_URL);
  await client.saveGrave();
  const guestGrave = buildGrave();
  await phone.saveRecords({ graves: [guestGrave] });
  await openSaveAccount(phone);
  await submitSaveAccount(phone, client.user.email);
  await expect(phone.page.getByRole("alertdialog")).toContainText("stays on the guest account");
  await confirmDialog(phone, "Sign in to that account");
  await expect(phone.getButton("Pin: Ana Reyes")).toBeVisible();

  await signOut(phone);
  await phone.continueAsGuest();
  expect(await phone.listRecords("graves")).toMatchObject([guestGrave]);
});

test("a password reset signs this phone in and the other phone out", async ({ openPhone }) => {
  const { phone: oldPhone, client } = await openSignedInPhone(openPhone);
  const { email } = client.user;
  const phone = await openPhone();
  await phone.pressButton("Sign in");
  await submitSignIn(phone, email, "a wrong password");
  await expect(phone.getText("The email address or the password is not right.")).toBeVisible();
  await phone.pressButton("Forgot password");
  await phone.getField("New password").fill("a new password");
  await phone.pressButton("Send code");
  await fillMailedCode(phone, email);
  await phone.pressButton("Reset password");
  await expect(phone.getText("No graves yet")).toBeVisible();

  await oldPhone.restartApp();
  await expect(oldPhone.getText("This phone was signed out.")).toBeVisible();
  await oldPhone.openTab("Settings");
  await oldPhone.pressButton("Sign in again");
  await submitSignIn(oldPhone, email, "a new password");
  await expect(oldPhone.getButton("Sync now")).toBeVisible();
});

test("a guest saves the account with Google and sets a display name", async ({ phone }) => {
  await openSaveAccount(phone);
  await phone.pressButton("Continue with Google");
  await confirmDialog(phone, "A new account");
  await expect(phone.getText(/@gmail\.example$/)).toBeVisible();
  await phone.pressButton(/^Display name/);
  await phone.getField("Display name").fill("Elena");
  await phone.pressButton("Save name");
  await expect(phone.getButton("Display name Elena")).toBeVisible();
});

test("deleting the account returns to the welcome screen and ends its sign-in", async ({ openPhone }) => {
  const { phone, client } = await openSignedInPhone(openPhone);
  await phone.openTab("Settings");
  await phone.pressButton("Delete account");
  await confirmDialog(phone, "Delete everything");
  await expect(phone.getButton("Continue as guest")).toBeVisible();
  await expect(signIn(client.serverUrl, { email: client.user.email, password: PASSWORD })).rejects.toThrow("401");
});
