import { countBy, range } from "es-toolkit";
import { expect, onTestFinished, test, vi } from "vitest";
import { openStorage, startDevServer } from "@/dev/server/dev-server";
import { createLogger } from "@/server/logger";
import { advanceHours, buildFavorRequest, createFavorScenario, listInboxTitles, sendAction } from "./support/favors";
import { registerDevice } from "./support/push";
import { TestClient } from "./support/test-client";
import { setUpTestServer } from "./support/test-server";

const server = setUpTestServer();

/** Shares only the database, the photo directory and the clock with `server`, as a second process would. */
async function startSecondServer() {
  const logger = createLogger("error");
  const storage = await openStorage(server.databaseUrl, logger);
  onTestFinished(() => storage.close());
  const { photoDirectory, clock } = server;
  return { ...(await startDevServer({ storage, logger, photoDirectory, clock })), storage };
}

async function startServerPair() {
  const secondServer = await startSecondServer();
  onTestFinished(() => secondServer.close());
  return [server, secondServer];
}

test("two servers that run maintenance at once announce each timer once", async () => {
  const servers = await startServerPair();
  const scenarios = await Promise.all(range(8).map(() => createFavorScenario(server)));
  const requesters = scenarios.map(({ requester }) => requester);
  await advanceHours(server, 8 * 24, requesters);
  await Promise.all(servers.map(({ runMaintenance }) => runMaintenance()));
  expect(await Promise.all(requesters.map(listInboxTitles))).toEqual(requesters.map(() => ["Your favor has expired"]));
});

test("the limit of five holds across two servers", async () => {
  const servers = await startServerPair();
  const requester = await server.createUser();
  const body = buildFavorRequest((await requester.saveGrave()).grave.id, server.clock.getNow());
  const clients = range(20).map((index) => new TestClient(servers[index % 2].url, requester.session));
  const responses = await Promise.all(clients.map((client) => client.request("POST", "/favors", body)));
  expect(countBy(responses, ({ status }) => status)).toEqual({ 200: 5, 422: 15 });
});

test("a long poll on one server gets a message that the other wrote", async () => {
  const [, secondServer] = await startServerPair();
  const { requester, visitor, favorId } = await createFavorScenario(server);
  const device = await registerDevice(new TestClient(secondServer.url, requester.session));
  const titles = device.listPendingTitles({ isLongPoll: true });
  await sendAction(visitor, favorId, "accept");
  expect(await titles).toEqual(["Your favor was accepted"]);
});

test("a server that shuts down answers its long polls", async () => {
  const secondServer = await startSecondServer();
  const inboxCheck = vi.spyOn(secondServer.storage.inbox, "listTokensWithPending");
  const device = await registerDevice(new TestClient(secondServer.url, (await server.createUser()).session));
  const titles = device.listPendingTitles({ isLongPoll: true });
  await vi.waitFor(() => expect(inboxCheck).toHaveBeenCalled(), { timeout: 20_000 });
  await secondServer.close();
  expect(await titles).toEqual([]);
});
