import { randomUUID } from "node:crypto";
import { countBy, range } from "es-toolkit";
import { expect, test } from "vitest";
import { advanceHours, buildFavorRequest, getDateAfterDays, sendAction } from "./support/favors";
import { describeOnEachStorage } from "./support/test-server";

describeOnEachStorage("requesting a favor", (server) => {
  async function createRequester() {
    const requester = await server.createUser();
    const { grave } = await requester.saveGrave();
    const sendRequest = (overrides = {}) =>
      requester.request("POST", "/favors", buildFavorRequest(grave.id, server.clock.getNow(), overrides));
    return { requester, grave, sendRequest };
  }

  async function createRequesterAtLimit() {
    const { requester, sendRequest } = await createRequester();
    const responses = await Promise.all(range(5).map(() => sendRequest()));
    return { requester, sendRequest, favorId: responses[0].body.favor.id };
  }

  test.each([{}, "not JSON", { graveId: randomUUID() }])("a guest who sends %j gets 403", async (body) => {
    const guest = await server.createGuest();
    expect((await guest.request("POST", "/favors", body)).status).toBe(403);
  });

  test.each([
    [0, 422],
    [1, 200],
    [30, 200],
    [31, 422],
  ])("a deadline in %d days answers %d", async (dayCount, expectedStatus) => {
    const { sendRequest } = await createRequester();
    const response = await sendRequest({ deadlineDate: getDateAfterDays(dayCount, server.clock.getNow()) });
    expect(response.status).toBe(expectedStatus);
  });

  test("a message of 301 characters is refused with the limit", async () => {
    const { sendRequest } = await createRequester();
    expect((await sendRequest({ message: "a".repeat(301) })).body.error.message).toBe("Use 300 characters or fewer.");
  });

  test("a message keeps its markup and loses only unstorable characters", async () => {
    const { sendRequest } = await createRequester();
    expect((await sendRequest({ message: " <b>Dzięki</b>\u0000\ud83d " })).body.favor.message).toBe("<b>Dzięki</b>");
  });

  test("another user's grave is not found", async () => {
    const [{ sendRequest }, { grave }] = await Promise.all([createRequester(), createRequester()]);
    expect((await sendRequest({ graveId: grave.id })).status).toBe(404);
  });

  test("a repeated request creates one favor", async () => {
    const { requester, sendRequest } = await createRequester();
    const idempotencyKey = randomUUID();
    await Promise.all(range(3).map(() => sendRequest({ idempotencyKey })));
    expect((await requester.requestOk("GET", "/favors")).favors).toHaveLength(1);
  });

  test("twenty simultaneous requests leave five open", async () => {
    const { sendRequest } = await createRequester();
    const responses = await Promise.all(range(20).map(() => sendRequest()));
    expect(countBy(responses, ({ body }) => body.error?.code ?? "created")).toEqual({
      created: 5,
      too_many_favors: 15,
    });
  });

  test("an accepted favor counts toward the limit", async () => {
    const { sendRequest, favorId } = await createRequesterAtLimit();
    await sendAction(await server.createUser(), favorId, "accept");
    expect((await sendRequest()).status).toBe(422);
  });

  test("a cancelled favor does not count toward the limit", async () => {
    const { requester, sendRequest, favorId } = await createRequesterAtLimit();
    await sendAction(requester, favorId, "cancel");
    expect((await sendRequest()).status).toBe(200);
  });

  test("an expired favor does not count toward the limit, before any maintenance", async () => {
    const { requester, sendRequest } = await createRequesterAtLimit();
    await advanceHours(server, 8 * 24, [requester]);
    expect((await sendRequest()).status).toBe(200);
  });
});
