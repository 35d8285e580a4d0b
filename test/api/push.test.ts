import { expect, test } from "vitest";
import { advanceHours, createFavorScenario, listInboxTitles, sendAction } from "./support/favors";
import { registerDevice } from "./support/push";
import { describeOnEachStorage } from "./support/test-server";

const ACCEPTED_TITLE = "Your favor was accepted";

describeOnEachStorage("push", (server) => {
  const signInAgain = (client) => server.createUser(client.user.email);

  test("a long poll is answered when a message arrives", async () => {
    const { requester, visitor, favorId } = await createFavorScenario(server);
    const response = (await registerDevice(requester)).pollInbox({ isLongPoll: true });
    await sendAction(visitor, favorId, "accept");
    expect((await response).body.messages).toMatchObject([{ favorId, title: ACCEPTED_TITLE }]);
  });

  test("messages that arrive while no device is registered are delivered later, in order", async () => {
    const { requester } = await createFavorScenario(server, "proof_submitted");
    await advanceHours(server, 1, [requester]);
    const device = await registerDevice(requester);
    expect(await device.listPendingTitles()).toEqual([ACCEPTED_TITLE, "Proof of your favor has arrived"]);
  });

  test("a message is repeated until it is acknowledged", async () => {
    const { requester } = await createFavorScenario(server, "accepted");
    const device = await registerDevice(requester);
    await device.pollInbox();
    expect(await device.listPendingTitles()).toEqual([ACCEPTED_TITLE]);
    await device.acknowledgeAll();
    expect(await device.listPendingTitles()).toEqual([]);
  });

  test("each registered device gets the message", async () => {
    const { requester, visitor, favorId } = await createFavorScenario(server);
    const phone = await registerDevice(requester);
    const tablet = await registerDevice(await signInAgain(requester));
    await sendAction(visitor, favorId, "accept");
    await tablet.acknowledgeAll();
    await advanceHours(server, 1, [requester]);
    await registerDevice(requester, phone.pushToken);
    expect(await phone.listPendingTitles()).toEqual([ACCEPTED_TITLE]);
  });

  test("a new device does not get what an earlier one has shown", async () => {
    const { requester } = await createFavorScenario(server, "accepted");
    await (await registerDevice(requester)).acknowledgeAll();
    await advanceHours(server, 1, []);
    expect(await (await registerDevice(await signInAgain(requester))).listPendingTitles()).toEqual([]);
  });

  test("another user cannot acknowledge a message", async () => {
    const { requester, visitor } = await createFavorScenario(server, "accepted");
    const [message] = (await requester.requestOk("GET", "/inbox")).messages;
    await (await registerDevice(visitor)).pollInbox({ acknowledgedIds: [message.id] });
    await advanceHours(server, 1, [requester]);
    expect(await (await registerDevice(requester)).listPendingTitles()).toEqual([ACCEPTED_TITLE]);
  });

  test("a token that moves to another account stops getting the first account's messages", async () => {
    const { requester, visitor } = await createFavorScenario(server, "accepted");
    const device = await registerDevice(requester);
    await registerDevice(visitor, device.pushToken);
    expect(await device.listPendingTitles()).toEqual([]);
  });

  test("signing out revokes the token", async () => {
    const client = await server.createUser();
    const device = await registerDevice(client);
    await client.requestOk("POST", "/auth/sign-out");
    expect((await device.pollInbox()).status).toBe(404);
  });

  test("a new token revokes the session's previous one", async () => {
    const client = await server.createUser();
    const previousDevice = await registerDevice(client);
    await registerDevice(client);
    expect((await previousDevice.pollInbox()).status).toBe(404);
  });

  test("maintenance removes messages after 90 days", async () => {
    const { requester } = await createFavorScenario(server, "completed");
    await advanceHours(server, 91 * 24, [requester]);
    await server.runMaintenance();
    expect(await listInboxTitles(requester)).toEqual([]);
  });
});
