import { groupBy, range } from "es-toolkit";
import { afterAll, beforeAll, expect, test } from "vitest";
import { generateToken, hashToken } from "@/server/accounts/tokens";
import { createServer } from "@/server/create-server";
import { createLogger } from "@/server/logger";
import { openImageStore } from "@/server/photos/image-store";
import { createPostgresStorage } from "@/server/postgres/postgres-storage";
import { readAppSettings } from "@/server/settings";
import { setUpTestServer } from "@/test/api/support/test-server";
import { runSimulation } from "./support/simulation";

const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? 20);

// Provides the database, the clock and the accounts. The devices sync with `server`, which is restarted.
const baseServer = setUpTestServer();
const server = { restart: () => server.stop().then(startServer) };

async function startServer() {
  const { clock, databaseUrl, photoDirectory } = baseServer;
  const logger = createLogger("error");
  const storage = createPostgresStorage(databaseUrl, logger);
  const settings = readAppSettings({ PUBLIC_URL: baseServer.url });
  const instance = createServer({ settings, storage, images: await openImageStore(photoDirectory), clock, logger });
  const url = `http://127.0.0.1:${await instance.listen(0, "127.0.0.1")}`;
  Object.assign(server, { url, clock, stop: () => instance.close().then(storage.close) });
}

function selectLatestVersions(versions) {
  const latestTimestamp = versions
    .map(({ updatedAt }) => updatedAt)
    .sort()
    .at(-1);
  return versions.filter(({ updatedAt }) => updatedAt === latestTimestamp);
}

beforeAll(startServer);
afterAll(() => server.stop());

test.each(range(1, SEED_COUNT + 1))("three devices converge on the latest saved versions (seed %d)", async (seed) => {
  const { session } = await baseServer.createGuest();
  // Simulated days pass, and this test is not about refreshing.
  const { sessionId } = await baseServer.storage.sessions.findByRefreshToken(hashToken(session.refreshToken));
  const token = generateToken();
  await baseServer.storage.sessions.insertAccessToken(sessionId, hashToken(token), new Date("9999-01-01"));

  const { deviceStates, savedVersions } = await runSimulation(seed, server, token);

  const { records } = deviceStates[0];
  expect(deviceStates).toEqual(Array(3).fill({ records, unsyncedCount: 0 }));
  for (const [id, versions] of Object.entries(groupBy(savedVersions, (version) => version.id))) {
    const expectedOutcomes = selectLatestVersions(versions).map((version) => (version.deletedAt ? "deleted" : version));
    expect(expectedOutcomes).toContainEqual(records.find((record) => record.id === id) ?? "deleted");
  }
});
