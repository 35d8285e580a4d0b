import { milliseconds } from "date-fns/milliseconds";
import { expect, test } from "vitest";
import { linkCredential, refreshUser } from "@/services/accounts/user-requests";
import { createSavedUser, PASSWORD, requestCode, signIn } from "@/test/api/support/test-client";
import { setUpTestServer } from "@/test/api/support/test-server";
import { loseRepliesTo, openGuestDevice, openSignedInDevice } from "./support/test-device";

const server = setUpTestServer();

const getUserId = (device) => device.account.session.state.getState().user.id;
const listAccountValues = (device) => [...device.storage.values.keys()].filter((key) => key.startsWith("account/"));

function failRoutes(prefix) {
  return (route) => (route.startsWith(prefix) ? new Response("", { status: 502 }) : null);
}

async function openSyncedGuest() {
  const device = await openGuestDevice(server);
  const records = await device.addGrave();
  await device.syncNow();
  return { device, userId: getUserId(device), ...records };
}

test("a guest whose registration reply is lost keeps its token", async () => {
  const device = await openGuestDevice(server);
  device.interceptRequest = loseRepliesTo("POST /auth/guest");
  await expect(device.syncNow()).rejects.toThrow("could not be reached");
  const [refreshToken] = device.keychain.values();
  const { user } = await server.anonymous.requestOk("POST", "/auth/refresh", { refreshToken });
  device.interceptRequest = null;
  await device.restartApp();
  await device.syncNow();
  expect(getUserId(device)).toBe(user.id);
});

test("concurrent requests with an expired token share one silent refresh", async () => {
  const { device, userId } = await openSyncedGuest();
  const routes = [];
  device.interceptRequest = (route) => void routes.push(route);
  server.clock.advance(milliseconds({ years: 1 }));
  const users = await Promise.all([1, 2, 3].map(() => refreshUser(device.account)));
  expect(users.map(({ id }) => id)).toEqual([userId, userId, userId]);
  expect(routes.filter((route) => route.includes("/auth/"))).toEqual(["POST /auth/refresh"]);
});

test.each([
  ["a locked keychain", { isKeychainLocked: true }, "Unlock it and try again"],
  ["a lost refresh reply", { interceptRequest: loseRepliesTo("POST /auth/refresh") }, "could not be reached"],
  ["a proxy's 401", { interceptRequest: () => new Response("Log in", { status: 401 }) }, "login page"],
])("%s keeps the same guest", async (_name, fault, expectedMessage) => {
  const { device, userId } = await openSyncedGuest();
  Object.assign(device, fault);
  await device.restartApp();
  await expect(device.syncNow()).rejects.toThrow(expectedMessage);
  Object.assign(device, { isKeychainLocked: false, interceptRequest: null });
  await device.syncNow();
  expect(getUserId(device)).toBe(userId);
});

test("a guest restored without its keychain uploads everything again", async () => {
  const { device, grave, photo } = await openSyncedGuest();
  device.keychain.clear();
  await device.restartApp();
  const credential = { googleIdToken: await server.googleIssuer.signIdToken({ sub: grave.id }) };
  await linkCredential(device.account, credential);
  await device.syncNow();
  const client = await signIn(server.url, credential);
  expect(await client.sync()).toMatchObject({ records: { graves: [grave], photos: [photo] }, missingPhotoIds: [] });
});

test("a guest's records stay apart from another account, and return with the guest", async () => {
  const device = await openGuestDevice(server);
  const { grave } = await device.addGrave();
  const client = await createSavedUser(server.url);
  await device.accounts.signIn({ email: client.user.email, password: PASSWORD });
  await device.syncNow();
  expect([device.listRecords("graves"), (await client.sync()).records]).toEqual([[], {}]);
  await device.accounts.signOut(device.account);
  await device.accounts.continueAsGuest();
  expect(device.listRecords("graves")).toMatchObject([grave]);
});

test("a guest is found again when the account registry is damaged", async () => {
  const { device, grave } = await openSyncedGuest();
  device.storage.values.set("device/documents/accounts", "{damaged");
  await device.restartApp();
  await device.accounts.continueAsGuest();
  expect(device.listRecords("graves")).toMatchObject([grave]);
});

test("signing out of a fully synced account leaves nothing on the device", async () => {
  const device = await openSignedInDevice(server, await createSavedUser(server.url));
  await device.addGrave();
  await device.syncNow();
  await device.accounts.signOut(device.account);
  expect([listAccountValues(device), device.files.size, device.keychain.size]).toEqual([[], 0, 0]);
});

test("a write that arrives after a switch of account does not store the removed records again", async () => {
  const device = await openSignedInDevice(server, await createSavedUser(server.url));
  const { database } = device.account;
  const { grave } = await device.addGrave();
  await device.syncNow();
  await device.accounts.signOut(device.account);
  await device.accounts.continueAsGuest();
  await Promise.allSettled([database.commit({ save: { graves: [grave] } })]);
  expect([...device.storage.values.values()].join()).not.toContain(grave.id);
});

test.each([
  ["offline", { isOnline: false }],
  ["with a photo waiting", { interceptRequest: failRoutes("PUT /photos") }],
])("signing out %s keeps what is unsynced for the next sign-in", async (_name, fault) => {
  const client = await createSavedUser(server.url);
  const device = Object.assign(await openSignedInDevice(server, client), fault);
  const { grave } = await device.addGrave();
  await expect(device.syncNow()).rejects.toThrow();
  await device.accounts.signOut(device.account);
  await device.accounts.continueAsGuest();
  expect(device.listRecords("graves")).toEqual([]);
  Object.assign(device, { isOnline: true, interceptRequest: null });
  await device.accounts.signIn({ email: client.user.email, password: PASSWORD });
  await device.syncNow();
  expect(await client.sync()).toMatchObject({ records: { graves: [grave] }, missingPhotoIds: [] });
});

test("signing out right after a repair keeps a photo that was never uploaded", async () => {
  const device = await openSignedInDevice(server, await createSavedUser(server.url));
  device.interceptRequest = failRoutes("PUT /photos");
  const { photo } = await device.addGrave();
  await expect(device.syncNow()).rejects.toThrow("could not be reached");
  const [key, value] = [...device.storage.values].find((entry) => entry[1].includes(photo.id));
  device.storage.values.set(key, value.slice(1));
  device.interceptRequest = failRoutes("POST /sync");
  await device.restartApp();
  await device.accounts.signOut(device.account);
  expect(device.files.size).toBe(2);
});

test("a device whose session a reset ended keeps its edits, and syncs them after signing in", async () => {
  const client = await createSavedUser(server.url);
  const device = await openSignedInDevice(server, client);
  const credential = { email: client.user.email, password: "a new password" };
  const code = await requestCode(server.url, credential.email, "reset");
  await server.anonymous.requestOk("POST", "/auth/reset-password", { ...credential, code });
  const { grave } = await device.addGrave();
  await expect(device.syncNow()).rejects.toThrow("Sign in again");
  expect(device.account.session.state.getState().hasEnded).toBe(true);
  await device.accounts.signIn(credential);
  await device.syncNow();
  expect((await (await signIn(server.url, credential)).sync()).records.graves).toMatchObject([grave]);
});

test("deleting a guest can be repeated after a lost reply, and leaves nothing", async () => {
  const { device, photo } = await openSyncedGuest();
  device.interceptRequest = loseRepliesTo("DELETE /me");
  await expect(device.accounts.deleteAccount(device.account)).rejects.toThrow("could not be reached");
  device.interceptRequest = null;
  await device.accounts.deleteAccount(device.account);
  expect([listAccountValues(device), device.files.size, device.keychain.size]).toEqual([[], 0, 0]);
  expect((await server.listPhotoFiles()).join()).not.toContain(photo.id);
});

test("deleting an account offline removes nothing", async () => {
  const { device, grave } = await openSyncedGuest();
  device.isOnline = false;
  await expect(device.accounts.deleteAccount(device.account)).rejects.toThrow("You're offline");
  expect(device.listRecords("graves")).toMatchObject([grave]);
});

test("a removal that a kill interrupts is finished at the next start", async () => {
  const { device } = await openSyncedGuest();
  device.storage.remainingWriteCount = 2;
  await expect(device.accounts.deleteAccount(device.account)).rejects.toThrow();
  device.storage.remainingWriteCount = Infinity;
  await device.restartApp();
  expect(listAccountValues(device)).toEqual([]);
});
