import { Client } from "pg";
import { expect, test } from "vitest";
import { createLogger } from "@/server/logger";
import { createSavedUser, PASSWORD, requestCode } from "./support/test-client";
import { setUpTestServer } from "./support/test-server";

const logLines = [];
const server = setUpTestServer({ logger: createLogger("info", { write: (line) => logLines.push(line) }) });

async function dumpDatabase() {
  const connection = new Client(server.databaseUrl);
  await connection.connect();
  const { rows } = await connection.query("SELECT schema_to_xml('public', false, false, '') AS dump");
  await connection.end();
  return rows[0].dump;
}

async function createActiveUser() {
  const client = await createSavedUser(server.url);
  const { photo } = await client.saveGrave();
  const code = await requestCode(server.url, client.user.email, "reset");
  return { client, photo, code, secrets: [PASSWORD, client.session.token, client.session.refreshToken] };
}

test("the database holds no password, code or token in clear", async () => {
  const { client, code, secrets } = await createActiveUser();
  const dump = await dumpDatabase();
  expect(dump).toContain(client.user.email);
  expect([...secrets, `>${code}<`].filter((secret) => dump.includes(secret))).toEqual([]);
});

test("the log holds route patterns, and no path parameter, address or secret", async () => {
  const { client, photo, secrets } = await createActiveUser();
  const log = logLines.join("");
  expect(log).toContain('"method":"PUT","route":"/photos/:id","status":200');
  expect([...secrets, photo.id, client.user.email].filter((secret) => log.includes(secret))).toEqual([]);
});

test("deleting an account leaves no row that names it, and keeps other accounts", async () => {
  const [{ client }, other] = [await createActiveUser(), await createActiveUser()];
  await client.requestOk("DELETE", "/me");
  const dump = await dumpDatabase();
  expect([client.user.id, client.user.email].filter((value) => dump.includes(value))).toEqual([]);
  expect((await other.client.request("GET", `/photos/${other.photo.id}`)).status).toBe(200);
});
