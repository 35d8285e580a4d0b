import { randomUUID } from "node:crypto";
import { TestClient } from "./test-client";

/** Registers a push token for the session of `client`. Polling sends no other credential. */
export async function registerDevice(client, pushToken = randomUUID()) {
  await client.requestOk("PUT", "/me/push-token", { pushToken });
  const pollInbox = (body = {}) =>
    new TestClient(client.serverUrl).request("POST", "/inbox/poll", { pushToken, ...body });
  return {
    pushToken,
    pollInbox,
    async listPendingTitles(body = {}) {
      return (await pollInbox(body)).body.messages.map(({ title }) => title);
    },
    async acknowledgeAll() {
      await pollInbox({ acknowledgedIds: (await pollInbox()).body.messages.map(({ id }) => id) });
    },
  };
}
