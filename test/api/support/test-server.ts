import { readdir } from "node:fs/promises";
import { afterAll, beforeAll, describe } from "vitest";
import { startTemporaryServer } from "@/dev/server/temporary-server";
import { createEmail, createGuest, signIn, TestClient } from "./test-client";

/** Starts a temporary server whose clock stands still until `clock.advance(ms)` moves it. */
async function startTestServer(options = {}) {
  let nowMs = Date.now();
  const clock = { getNow: () => new Date(nowMs), advance: (durationMs) => (nowMs += durationMs) };
  const server = await startTemporaryServer({ clock, ...options });
  return {
    ...server,
    clock,
    anonymous: new TestClient(server.url),
    createGuest: () => createGuest(server.url),
    /** Creates a saved account through Google, which needs no mail and no password hash. */
    async createUser(email = createEmail()) {
      return signIn(server.url, { googleIdToken: await server.googleIssuer.signIdToken({ sub: email, email }) });
    },
    async listPhotoFiles() {
      const entries = await readdir(server.photoDirectory, { recursive: true, withFileTypes: true });
      return entries.filter((entry) => entry.isFile()).map(({ name }) => name);
    },
  };
}

/** Returns an object that holds a started test server while the enclosing suite runs. */
export function setUpTestServer(options = {}) {
  const server = {};
  beforeAll(async () => {
    Object.assign(server, await startTestServer(options));
  });
  afterAll(() => server.close?.());
  return server;
}

/** Declares the suite once for each storage. Its tests share one server, so each creates its own users. */
export function describeOnEachStorage(title, declareTests, options = {}) {
  describe.each(["postgres", "memory"])(`${title} (%s)`, (storageKind) => {
    declareTests(setUpTestServer({ ...options, storageKind }));
  });
}
