import { randomUUID } from "node:crypto";
import { range } from "es-toolkit";
import { expect, test } from "vitest";
import { getPositionAt } from "@/test/support/record-builders";
import { createFavorScenario, getFavor, sendAction, uploadProofPhoto } from "./support/favors";
import { createJpeg } from "./support/test-client";
import { describeOnEachStorage } from "./support/test-server";

describeOnEachStorage("favor proof", (server) => {
  async function countStoredPhotos(photoIds) {
    const fileNames = await server.listPhotoFiles();
    return photoIds.filter((id) => fileNames.some((name) => name.startsWith(id))).length;
  }

  // The cemetery has a radius of 300 m, and the grave is 800 m east of its center.
  test.each([
    [-395, undefined],
    [-405, "You need to be at the cemetery"],
    [895, undefined],
    [905, "You need to be at the cemetery"],
    [-2000, "You need to be at the cemetery"],
  ])("proof from %d m east of the center gets the refusal %s", async (eastM, expectedMessage) => {
    const { helper, favorId } = await createFavorScenario(server, "accepted", getPositionAt(800, 0));
    const response = await sendAction(helper, favorId, "submit", { position: getPositionAt(eastM, 0) });
    expect(response.body.error?.message).toBe(expectedMessage);
  });

  test.each([
    [0, 422],
    [5, 200],
    [6, 422],
  ])("proof with %d photos answers %d", async (photoCount, expectedStatus) => {
    const { helper, favorId } = await createFavorScenario(server, "accepted");
    const photoIds = await Promise.all(range(photoCount).map(() => uploadProofPhoto(helper, favorId)));
    expect((await sendAction(helper, favorId, "submit", { photoIds })).status).toBe(expectedStatus);
  });

  test("proof that names a photo that was not uploaded is refused", async () => {
    const { helper, favorId } = await createFavorScenario(server, "accepted");
    const response = await sendAction(helper, favorId, "submit", { photoIds: [randomUUID()] });
    expect(response.body.error.code).toBe("photo_missing");
  });

  test("refused proof keeps its uploaded photos for another attempt", async () => {
    const { helper, favorId } = await createFavorScenario(server, "accepted");
    await sendAction(helper, favorId, "submit", { position: getPositionAt(2000, 0) });
    const { photoIds } = (await getFavor(helper, favorId)).proof;
    expect((await sendAction(helper, favorId, "submit", { photoIds })).status).toBe(200);
  });

  test("the requester gets the photos and the note", async () => {
    const { requester, helper, favorId } = await createFavorScenario(server, "accepted");
    const photoIds = [await uploadProofPhoto(helper, favorId)];
    await sendAction(helper, favorId, "submit", { photoIds, note: "Lit at dusk" });
    expect((await getFavor(requester, favorId)).proof).toEqual({ photoIds, note: "Lit at dusk" });
  });

  test("a submitted photo cannot be replaced", async () => {
    const { helper, favorId } = await createFavorScenario(server, "proof_submitted");
    const [photoId] = (await getFavor(helper, favorId)).proof.photoIds;
    expect((await helper.request("PUT", `/favors/${favorId}/photos/${photoId}`, await createJpeg())).status).toBe(422);
  });

  test("a favor holds at most ten unsubmitted photos", async () => {
    const { helper, favorId } = await createFavorScenario(server, "accepted");
    const photoIds = await Promise.all(range(14).map(() => uploadProofPhoto(helper, favorId)));
    expect(await countStoredPhotos(photoIds)).toBe(10);
  });

  test.each(["submit", "release"])("%s removes an upload that is not part of the proof", async (action) => {
    const { helper, favorId } = await createFavorScenario(server, "accepted");
    const photoIds = [await uploadProofPhoto(helper, favorId)];
    expect(await countStoredPhotos(photoIds)).toBe(1);
    await sendAction(helper, favorId, action);
    expect(await countStoredPhotos(photoIds)).toBe(0);
  });

  test.each(["requester", "helper"])("deleting the %s's account removes the proof's files", async (role) => {
    const scenario = await createFavorScenario(server, "completed");
    const { photoIds } = (await getFavor(scenario.helper, scenario.favorId)).proof;
    expect(await countStoredPhotos(photoIds)).toBe(1);
    await scenario[role].requestOk("DELETE", "/me");
    expect(await countStoredPhotos(photoIds)).toBe(0);
  });
});
