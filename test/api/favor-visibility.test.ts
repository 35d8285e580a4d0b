import { expect, test } from "vitest";
import { buildPerson, buildPhoto, buildRelation } from "@/test/support/record-builders";
import { createFavorScenario, getFavor, sendAction, uploadProofPhoto } from "./support/favors";
import { createJpeg } from "./support/test-client";
import { describeOnEachStorage } from "./support/test-server";

async function getPhotoStatus(client, favorId, photoId) {
  return (await client.request("GET", `/favors/${favorId}/photos/${photoId}`)).status;
}

describeOnEachStorage("favor visibility", (server) => {
  async function createFavorWithPrivateData() {
    const scenario = await createFavorScenario(server, "open", { plotNote: "Row 4", notes: "Private grave note" });
    const { requester, person } = scenario;
    const relative = buildPerson({ givenName: "Elena" });
    await requester.requestOk("PATCH", "/me", { displayName: "Mateo" });
    await requester.saveRecords({
      people: [{ ...person, notes: "Private person note" }, relative],
      relations: [buildRelation("parent", person, relative)],
    });
    return scenario;
  }

  test("a visitor sees exactly the request, the names, the cover photo and the pin", async () => {
    const { visitor, favorId, grave, photo } = await createFavorWithPrivateData();
    expect(await getFavor(visitor, favorId)).toEqual({
      id: favorId,
      role: "visitor",
      status: "open",
      type: "candle",
      message: "For her birthday",
      deadline: expect.any(String),
      dueAt: expect.any(String),
      otherPartyName: null,
      grave: { title: "Ana Reyes", cemeteryName: "Oak Hill Cemetery" },
      site: { lat: grave.lat, lng: grave.lng, photoId: photo.id, plotNote: null },
      proof: null,
    });
  });

  test("accepting adds only the plot note and the display name", async () => {
    const { visitor, favorId } = await createFavorWithPrivateData();
    const openFavor = await getFavor(visitor, favorId);
    expect((await sendAction(visitor, favorId, "accept")).body.favor).toEqual({
      ...openFavor,
      role: "helper",
      status: "accepted",
      dueAt: expect.any(String),
      otherPartyName: "Mateo",
      site: { ...openFavor.site, plotNote: "Row 4" },
      proof: { photoIds: [], note: "" },
    });
  });

  test("a helper lists an accepted favor without giving a position", async () => {
    const { helper, favorId } = await createFavorScenario(server, "accepted");
    expect((await helper.requestOk("GET", "/favors")).favors).toMatchObject([{ id: favorId, role: "helper" }]);
  });

  test.each([
    ["open", "visitor", 200],
    ["accepted", "visitor", 404],
    ["accepted", "helper", 200],
    ["completed", "helper", 404],
    ["expired", "helper", 404],
  ])("%s: the grave's photo answers the %s with %d", async (status, role, expectedStatus) => {
    const scenario = await createFavorScenario(server, status);
    expect(await getPhotoStatus(scenario[role], scenario.favorId, scenario.photo.id)).toBe(expectedStatus);
  });

  test("a helper gets no photo of the requester's but the cover", async () => {
    const { requester, helper, favorId, grave } = await createFavorScenario(server, "accepted");
    const secondPhoto = buildPhoto({ graveId: grave.id, sortIndex: 1 });
    await requester.saveRecords({ photos: [secondPhoto] });
    await requester.requestOk("PUT", `/photos/${secondPhoto.id}`, await createJpeg());
    expect(await getPhotoStatus(helper, favorId, secondPhoto.id)).toBe(404);
  });

  test.each([
    ["requester", 200],
    ["helper", 200],
    ["visitor", 404],
  ])("a proof photo answers the %s with %d", async (role, expectedStatus) => {
    const scenario = await createFavorScenario(server, "proof_submitted");
    const [photoId] = (await getFavor(scenario.helper, scenario.favorId)).proof.photoIds;
    expect(await getPhotoStatus(scenario[role], scenario.favorId, photoId)).toBe(expectedStatus);
  });

  test("the requester cannot see an upload before it is submitted", async () => {
    const { requester, helper, favorId } = await createFavorScenario(server, "accepted");
    expect(await getPhotoStatus(requester, favorId, await uploadProofPhoto(helper, favorId))).toBe(404);
  });
});
