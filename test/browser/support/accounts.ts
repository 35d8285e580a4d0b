import { createEmail, createSavedUser, PASSWORD, readMailedCode } from "@/test/api/support/test-client";

/**
 * Opens a phone that is signed in to a saved account: the one of `client`, or a new one.
 * `client` calls the server as the same user, as a second device would.
 */
export async function openSignedInPhone(openPhone, { client = undefined, simulatorState = {} } = {}) {
  client ??= await createSavedUser(process.env.API_SERVER_URL);
  const phone = await openPhone(simulatorState);
  await phone.pressButton("Sign in");
  await submitSignIn(phone, client.user.email);
  await phone.page.getByRole("heading", { name: "Graves", exact: true }).waitFor();
  await syncPhone(phone);
  return { phone, client };
}

/** Resolves after the phone has exchanged its records and uploaded its photos. */
function syncPhone(phone) {
  return phone.page.evaluate(async () => (await window.devControls.getAccount()).sync.syncNow());
}

export async function submitSignIn(phone, email, password = PASSWORD) {
  await phone.getField("Email address").fill(email);
  await phone.getField("Password").fill(password);
  await phone.getField("Password").press("Enter");
}

/** Completes the "Save account" screen, which `/sign-in` shows to a guest. */
export async function submitSaveAccount(phone, email = createEmail(), password = PASSWORD) {
  await phone.getField("Email address").fill(email);
  await phone.getField("Password").fill(password);
  await phone.pressButton("Send code");
  await fillMailedCode(phone, email);
  await phone.pressButton("Save account");
}

export async function fillMailedCode(phone, email) {
  await phone.getField("Code").waitFor();
  await phone.getField("Code").fill(await readMailedCode(process.env.API_SERVER_URL, email));
}

export function confirmDialog(phone, name) {
  return phone.page.getByRole("alertdialog").getByRole("button", { name, exact: true }).click();
}
