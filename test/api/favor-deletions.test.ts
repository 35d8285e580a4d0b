import { expect, test } from "vitest";
import { createFavorScenario, getFavor, listInboxTitles, requestFavor, sendAction } from "./support/favors";
import { describeOnEachStorage } from "./support/test-server";

describeOnEachStorage("favors and deletions", (server) => {
  test.each([
    ["open", "cancelled"],
    ["accepted", "cancelled"],
    ["proof_submitted", "proof_submitted"],
    ["completed", "completed"],
  ])("deleting the grave takes a favor from %s to %s", async (status, expectedStatus) => {
    const { requester, favorId, grave } = await createFavorScenario(server, status);
    await requester.deleteRecords({ graves: [grave] });
    expect(await getFavor(requester, favorId)).toMatchObject({ status: expectedStatus, grave: null, site: null });
  });

  test("deleting the grave tells the helper", async () => {
    const { requester, helper, grave } = await createFavorScenario(server, "accepted");
    await requester.deleteRecords({ graves: [grave] });
    expect(await listInboxTitles(helper)).toEqual(["A favor you accepted was cancelled"]);
  });

  test("a helper who deletes their own grave with the same id cancels nothing", async () => {
    const { helper, favorId, grave } = await createFavorScenario(server, "accepted");
    await helper.deleteRecords({ graves: [grave] });
    expect((await getFavor(helper, favorId)).status).toBe("accepted");
  });

  test("deleting the requester's account removes the favor and tells the helper", async () => {
    const { requester, helper } = await createFavorScenario(server, "accepted");
    await requester.requestOk("DELETE", "/me");
    expect((await helper.requestOk("GET", "/favors")).favors).toEqual([]);
    expect(await listInboxTitles(helper)).toEqual(["A favor you accepted was cancelled"]);
  });

  test("deleting the helper's account opens an accepted favor again", async () => {
    const { requester, helper, favorId } = await createFavorScenario(server, "accepted");
    await helper.requestOk("DELETE", "/me");
    expect((await getFavor(requester, favorId)).status).toBe("open");
  });

  test("deleting the helper's account leaves submitted proof empty, and the requester can still confirm", async () => {
    const { requester, helper, favorId } = await createFavorScenario(server, "proof_submitted");
    await helper.requestOk("DELETE", "/me");
    const { favor } = (await sendAction(requester, favorId, "confirm")).body;
    expect(favor).toMatchObject({ status: "completed", proof: { photoIds: [], note: "" } });
  });

  test("two users who help each other can delete their accounts at once", async () => {
    const { requester, helper } = await createFavorScenario(server, "accepted");
    const reverseFavor = await requestFavor(helper, (await helper.saveGrave()).grave.id, server.clock.getNow());
    await sendAction(requester, reverseFavor.id, "accept");
    const responses = await Promise.all([requester, helper].map((client) => client.request("DELETE", "/me")));
    expect(responses.map(({ status }) => status)).toEqual([200, 200]);
  });
});
