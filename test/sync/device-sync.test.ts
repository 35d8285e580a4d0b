import { randomUUID } from "node:crypto";
import { noop, range } from "es-toolkit";
import { beforeEach, expect, test, vi } from "vitest";
import { MAX_NOTES_LENGTH } from "@/domain/records";
import { createSavedUser, PASSWORD } from "@/test/api/support/test-client";
import { setUpTestServer } from "@/test/api/support/test-server";
import { buildPerson } from "@/test/support/record-builders";
import { openSignedInDevice, TestDevice } from "./support/test-device";

const server = setUpTestServer();
let client, device;

beforeEach(async () => {
  client = await createSavedUser(server.url);
  device = await openSignedInDevice(server, client);
});

const waitUntil = (assertion) => vi.waitFor(assertion, { timeout: 20_000 });
const listUploadStates = () => device.listRecords("photos").map(({ uploadState }) => uploadState);
const createLoginPage = () => new Response("<html>Log in to Cemetery Wi-Fi</html>");

async function attemptSyncs(attemptCount) {
  for (let index = 0; index < attemptCount; index++) {
    await device.syncNow().catch(noop);
  }
}

test("a change syncs without being asked to", async () => {
  const { photo } = await device.addGrave();
  await waitUntil(() => expect(listUploadStates()).toEqual(["uploaded"]));
  expect((await client.request("GET", `/photos/${photo.id}`)).status).toBe(200);
});

test("the longest notes in a three-byte script sync in both directions", async () => {
  const people = range(12).map(() => buildPerson({ notes: "墓".repeat(MAX_NOTES_LENGTH) }));
  await device.account.database.commit({ save: { people } });
  await device.syncNow();
  expect((await openSignedInDevice(server, client)).listRecords("people")).toMatchObject(people);
});

test("the first sync stays pending until it succeeds", async () => {
  const newDevice = new TestDevice(server.url);
  await newDevice.accounts.signIn({ email: client.user.email, password: PASSWORD });
  newDevice.interceptRequest = createLoginPage;
  await newDevice.syncNow().catch(noop);
  expect(newDevice.account.sync.status.getState().isFirstSyncPending).toBe(true);
  newDevice.interceptRequest = null;
  await newDevice.syncNow();
  expect(newDevice.account.sync.status.getState().isFirstSyncPending).toBe(false);
});

test("an edit made during a sync is sent too", async () => {
  const person = buildPerson();
  await device.account.database.commit({ save: { people: [person] } });
  device.interceptRequest = async (_route, send) => {
    device.interceptRequest = null;
    await device.account.database.commit({ save: { people: [{ ...person, givenName: "Anita" }] } });
    return send();
  };
  await device.syncNow();
  expect((await client.sync()).records.people).toMatchObject([{ givenName: "Anita" }]);
});

test("a refused record is reported, stays unsynced and is not sent in a loop", async () => {
  device.interceptRequest = async (_route, send) =>
    Response.json({
      ...(await (await send()).json()),
      refusals: [{ tableName: "people", index: 0, message: "Too long." }],
    });
  await device.account.database.commit({ save: { people: [buildPerson(), buildPerson()] } });
  await device.syncNow();
  expect(device.account.sync.status.getState().refusalMessages).toEqual(["Too long."]);
  expect(device.account.database.countUnsynced()).toBe(1);
});

test.each([
  ["HTML", createLoginPage],
  ["an empty body", () => new Response("")],
  ["other JSON", () => Response.json({ captive: true })],
])("a Wi-Fi login page that answers 200 with %s acknowledges no record", async (_name, createResponse) => {
  device.interceptRequest = createResponse;
  await device.addGrave();
  await expect(device.syncNow()).rejects.toThrow("If this Wi-Fi has a login page");
  expect(device.account.database.countUnsynced()).toBe(2);
});

test("a Wi-Fi login page is never stored as a photo", async () => {
  device.interceptRequest = createLoginPage;
  const { photo } = await client.saveGrave();
  await expect(device.account.sync.downloads.downloadPhoto(photo.id, "full")).rejects.toThrow("login page");
  expect(device.files.size).toBe(0);
});

test.each([
  ["a lost connection", () => Promise.reject(new TypeError("Network request failed"))],
  ["a Wi-Fi login page", createLoginPage],
  ["an outage", () => Response.json({ error: { code: "unavailable", message: "Later." } }, { status: 503 })],
])("%s is not a failed upload attempt", async (_name, createResponse) => {
  const seenStates = new Set();
  device.account.database.records.subscribe(() => listUploadStates().forEach((state) => seenStates.add(state)));
  device.interceptRequest = (route) => (route.startsWith("PUT") ? createResponse() : null);
  await device.addGrave();
  await attemptSyncs(6);
  expect([...seenStates]).toEqual(["pending"]);
  device.interceptRequest = null;
  await device.syncNow();
  expect(listUploadStates()).toEqual(["uploaded"]);
});

/** Adds a photo that the server keeps failing on, until it is marked as failed. */
async function addFailedPhoto() {
  device.interceptRequest = (route) =>
    route.startsWith("PUT")
      ? Response.json({ error: { code: "internal_error", message: "No." } }, { status: 500 })
      : null;
  const { photo } = await device.addGrave();
  await waitUntil(() => {
    device.account.sync.requestSync();
    expect(listUploadStates()).toEqual(["failed"]);
  });
  device.interceptRequest = null;
  return photo;
}

test.each([
  ["on request", () => device.syncNow()],
  ["at the next start", () => device.restartApp()],
])("a failed photo keeps its file and is retried %s", async (_name, retryUpload) => {
  const photo = await addFailedPhoto();
  expect(device.listStoredSizes(photo.id)).toEqual(["full", "thumbnail"]);
  await retryUpload();
  await waitUntil(() => expect(listUploadStates()).toEqual(["uploaded"]));
});

test("a refused photo holds up no other", async () => {
  await device.addGrave(Buffer.from("not an image"));
  await device.addGrave();
  await attemptSyncs(1);
  expect(listUploadStates()).toEqual(["pending", "uploaded"]);
});

test("ensureGraveOnServer resolves after the grave's photo is stored", async () => {
  const { grave } = await device.addGrave();
  await device.account.sync.ensureGraveOnServer(grave.id);
  expect(await client.sync()).toMatchObject({ records: { graves: [grave] }, missingPhotoIds: [] });
});

test("a second device keeps every thumbnail, and full photos for a planned trip", async () => {
  const [planned, other] = [await client.saveGrave(), await client.saveGrave()];
  const stops = [{ graveId: planned.grave.id, state: "pending" }];
  await client.saveRecords({
    trips: [{ id: randomUUID(), cemeteryId: planned.cemetery.id, plannedFor: "2027-11-01", status: "planned", stops }],
  });
  await device.syncNow();
  await waitUntil(() =>
    expect([planned, other].map(({ photo }) => device.listStoredSizes(photo.id))).toEqual([
      ["full", "thumbnail"],
      ["thumbnail"],
    ]),
  );
});

test("a grave deleted elsewhere loses its files here, and a draft's files stay", async () => {
  const draftPhotoId = randomUUID();
  await device.writePhotoFiles(draftPhotoId);
  const { grave, photo } = await device.addGrave();
  await device.syncNow();
  await client.deleteRecords({ graves: [grave] });
  await device.syncNow();
  await device.restartApp();
  await waitUntil(() => expect(device.listStoredSizes(photo.id)).toEqual([]));
  expect(device.listStoredSizes(draftPhotoId)).toEqual(["full", "thumbnail"]);
});

test("a damaged stored value is restored from the server", async () => {
  const { person } = await client.saveGrave();
  await device.syncNow();
  const [key] = [...device.storage.values].find(([, value]) => value.includes(person.id));
  device.storage.values.set(key, "{damaged");
  await device.restartApp();
  await device.syncNow();
  expect(device.account.database.wasRepaired).toBe(true);
  expect(device.listRecords("people")).toMatchObject([person]);
});

test("a record that the server lost in a restore is sent again with its original timestamp", async () => {
  const lostPerson = buildPerson({ updatedAt: "2026-01-01T00:00:00.000Z" });
  await device.syncNow();
  await device.account.database.applyServerVersions({ people: [lostPerson] });
  await device.account.database.setSyncState({ cursor: 99, clockOffsetMs: 0 });
  await device.syncNow();
  expect((await client.sync()).records.people).toEqual([lostPerson]);
});
