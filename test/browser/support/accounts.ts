import { createSavedUser, PASSWORD } from "@/test/api/support/test-client";

/**
 * Opens a phone that is signed in to a saved account: the one of `client`, or a new one.
 * `client` calls the server as the same user, as a second device would.
 */
export async function openSignedInPhone(openPhone, { client = undefined, simulatorState = {} } = {}) {
  client ??= await createSavedUser(process.env.API_SERVER_URL);
  const phone = await openPhone(simulatorState);
  await phone.getButton("Sign in").waitFor();
  await phone.callControl("signIn", { email: client.user.email, password: PASSWORD });
  await phone.page.getByRole("heading", { name: "Graves", exact: true }).waitFor();
  await syncPhone(phone);
  return { phone, client };
}

/** Resolves after the phone has exchanged its records and uploaded its photos. */
export function syncPhone(phone) {
  return phone.page.evaluate(async () => (await window.devControls.getAccount()).sync.syncNow());
}
