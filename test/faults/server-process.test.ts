import { once } from "node:events";
import { request as createHttpRequest } from "node:http";
import { range } from "es-toolkit";
import { afterAll, afterEach, beforeAll, expect, onTestFinished, test } from "vitest";
import { createTemporaryDatabase } from "@/dev/server/databases";
import { startServerProcess } from "@/dev/server/server-process";
import {
  createEmail,
  createGuest,
  createJpeg,
  PASSWORD,
  readMailedCode,
  TestClient,
} from "@/test/api/support/test-client";
import { setUpTestServer } from "@/test/api/support/test-server";
import { buildGrave, buildPerson, buildPhoto } from "@/test/support/record-builders";
import { startTcpProxy } from "./support/tcp-proxy";

// A second server on the same database and photo directory. It also provides the mailbox.
const peerServer = setUpTestServer({ hasRateLimits: true });
let databaseProxy, smtpProxy, settings, server;

beforeAll(async () => {
  databaseProxy = await startTcpProxy(peerServer.databaseUrl, 5432);
  smtpProxy = await startTcpProxy(peerServer.mailbox.smtpUrl);
  settings = { DATABASE_URL: databaseProxy.url, SMTP_URL: smtpProxy.url, PHOTO_DIR: peerServer.photoDirectory };
  server = await startServerProcess(settings);
});

afterEach(() => [databaseProxy, smtpProxy].forEach((proxy) => proxy.endOutage()));

afterAll(async () => {
  await server.stop();
  [databaseProxy, smtpProxy].forEach((proxy) => proxy.close());
});

/** Starts a server process and sends it the first half of a photo. */
async function startPartialUpload() {
  const uploadServer = await startServerProcess(settings);
  onTestFinished(() => uploadServer.stop());
  const client = await createGuest(server.url);
  const photo = buildPhoto();
  const jpeg = await createJpeg();
  await client.saveRecords({ photos: [photo] });
  const path = `/photos/${photo.id}`;
  const upload = createHttpRequest(uploadServer.url + path, {
    method: "PUT",
    headers: { Authorization: `Bearer ${client.session.token}`, "Content-Length": jpeg.length, Expect: "100-continue" },
  });
  await once(upload, "continue");
  upload.write(jpeg.subarray(0, 1000));
  return { uploadServer, upload, client, path, jpeg };
}

test("names each missing or invalid setting and exits", async () => {
  await expect(startServerProcess({ ...settings, SMTP_URL: "mail.example.com", PHOTO_DIR: "" })).rejects.toThrow(
    "SMTP_URL is invalid: Expected an smtp:// or smtps:// URL\nPHOTO_DIR is not set",
  );
});

test("two processes migrate an empty database together", async () => {
  const database = await createTemporaryDatabase();
  onTestFinished(database.drop);
  const servers = await Promise.all([1, 2].map(() => startServerProcess({ ...settings, DATABASE_URL: database.url })));
  expect(await Promise.all(servers.map(({ stop }) => stop()))).toEqual([0, 0]);
});

test.each(["INSERT INTO people", "COMMIT"])(
  "PostgreSQL failing at %s stores nothing, and the retry succeeds",
  async (statement) => {
    const client = await createGuest(server.url);
    const drafts = { graves: [buildGrave()], people: [buildPerson()] };
    databaseProxy.startOutageOn(statement);
    await expect(client.saveRecords(drafts)).rejects.toThrow(/503.*The server is unavailable for the moment/);
    databaseProxy.endOutage();
    expect((await client.sync()).records).toEqual({});
    await client.saveRecords(drafts);
    expect((await client.sync()).records).toMatchObject(drafts);
  },
);

test("a PostgreSQL outage fails the health check and refuses no token", async () => {
  const client = await createGuest(server.url);
  databaseProxy.startOutageOn("SELECT 1");
  expect((await client.request("GET", "/health")).status).toBe(503);
  expect((await client.request("GET", "/me")).status).toBe(503);
  expect((await client.request("POST", "/auth/refresh", client.session)).status).toBe(503);
});

test("an SMTP outage is reported, and retries during it do not use up the address's codes", async () => {
  const client = await createGuest(server.url);
  const email = createEmail();
  const requestCode = () => client.requestOk("POST", "/auth/code", { email, purpose: "link" });
  smtpProxy.startOutageOn("DATA");
  for (let attemptCount = 0; attemptCount < 11; attemptCount++) {
    await expect(requestCode()).rejects.toThrow(/503.*The email could not be sent/);
  }
  smtpProxy.endOutage();
  await requestCode();
  const code = await readMailedCode(peerServer.url, email);
  expect((await client.requestOk("POST", "/auth/link", { email, password: PASSWORD, code })).user.email).toBe(email);
});

test("a rate limit holds across processes", async () => {
  const body = { email: createEmail(), purpose: "reset" };
  await Promise.all(range(10).map(() => peerServer.anonymous.requestOk("POST", "/auth/code", body)));
  expect((await new TestClient(server.url).request("POST", "/auth/code", body)).status).toBe(429);
});

test("a kill mid-upload leaves no partial photo, and the retry succeeds", async () => {
  const { uploadServer, upload, client, path, jpeg } = await startPartialUpload();
  await Promise.all([once(upload, "error"), uploadServer.stop("SIGKILL")]);
  expect((await client.request("GET", path)).status).toBe(404);
  await client.requestOk("PUT", path, jpeg);
  expect((await client.request("GET", path)).status).toBe(200);
});

test("SIGTERM lets an upload finish before the process exits", async () => {
  const { uploadServer, upload, jpeg } = await startPartialUpload();
  const exitCode = uploadServer.stop("SIGTERM");
  await once(uploadServer.child.stdout, "data");
  const [response] = await once(upload.end(jpeg.subarray(1000)), "response");
  expect([response.statusCode, await exitCode]).toEqual([200, 0]);
});
