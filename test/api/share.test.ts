import { randomUUID } from "node:crypto";
import { range } from "es-toolkit";
import { expect, test } from "vitest";
import { buildGrave, buildPhoto } from "@/test/support/record-builders";
import { shareNewGrave } from "./support/share";
import { describeOnEachStorage } from "./support/test-server";

const UNKNOWN_TOKEN = "A".repeat(22);

describeOnEachStorage("share links", (server) => {
  async function getPublicStatuses({ token, photo }) {
    const paths = [`/g/${token}`, `/shared-graves/${token}`, `/shared-graves/${token}/photos/${photo.id}`];
    return Promise.all(paths.map(async (path) => (await server.anonymous.request("GET", path)).status));
  }

  test("a guest's link gives anyone the page, the data and the photo", async () => {
    const shared = await shareNewGrave(await server.createGuest());
    expect(shared.token).toMatch(/^[\w-]{22}$/);
    expect(shared.url).toBe(`${server.url}/g/${shared.token}`);
    expect(await getPublicStatuses(shared)).toEqual([200, 200, 200]);
  });

  test("reading the status creates no link", async () => {
    const owner = await server.createGuest();
    const { grave } = await owner.saveGrave();
    expect(await owner.requestOk("GET", `/graves/${grave.id}/share-link`)).toEqual({ link: null });
  });

  test("simultaneous requests create one link", async () => {
    const owner = await server.createGuest();
    const linkPath = `/graves/${(await owner.saveGrave()).grave.id}/share-link`;
    const links = await Promise.all(range(10).map(() => owner.requestOk("PUT", linkPath)));
    const { link } = await owner.requestOk("GET", linkPath);
    expect(links).toEqual(range(10).map(() => link));
  });

  test("a grave that the server does not hold cannot be shared", async () => {
    const owner = await server.createGuest();
    const { status, body } = await owner.request("PUT", `/graves/${randomUUID()}/share-link`);
    expect([status, body.error.message]).toEqual([404, "This grave was deleted, or has not been synced yet."]);
  });

  test.each([
    ["revoking the link", (owner, { linkPath }) => owner.requestOk("DELETE", linkPath)],
    ["deleting the grave", (owner, { grave }) => owner.deleteRecords({ graves: [grave] })],
    ["deleting the account", (owner) => owner.requestOk("DELETE", "/me")],
  ])("%s ends access and gives the page of an unknown token", async (_title, endSharing) => {
    const owner = await server.createUser();
    const shared = await shareNewGrave(owner);
    await endSharing(owner, shared);
    const page = await server.anonymous.request("GET", `/g/${shared.token}`);
    expect(await getPublicStatuses(shared)).toEqual([404, 404, 404]);
    expect(page.body).toContain("<h1>No longer shared</h1>");
    expect(page.body).toBe((await server.anonymous.request("GET", `/g/${UNKNOWN_TOKEN}`)).body);
  });

  test("sharing again creates a new link and leaves the old one revoked", async () => {
    const owner = await server.createGuest();
    const shared = await shareNewGrave(owner);
    await owner.requestOk("DELETE", shared.linkPath);
    const newLink = await owner.requestOk("PUT", shared.linkPath);
    expect(await getPublicStatuses({ ...shared, ...newLink })).toEqual([200, 200, 200]);
    expect(await getPublicStatuses(shared)).toEqual([404, 404, 404]);
  });

  test("restoring a deleted grave does not restore its link", async () => {
    const owner = await server.createGuest();
    const shared = await shareNewGrave(owner);
    await owner.deleteRecords({ graves: [shared.grave] });
    await owner.saveRecords({ graves: [shared.grave] });
    expect(await getPublicStatuses(shared)).toEqual([404, 404, 404]);
  });

  test("another account that uses the same grave id can neither read nor revoke the link", async () => {
    const shared = await shareNewGrave(await server.createGuest());
    const otherUser = await server.createUser();
    await otherUser.saveRecords({ graves: [buildGrave({ id: shared.grave.id })] });
    expect(await otherUser.requestOk("GET", shared.linkPath)).toEqual({ link: null });
    await otherUser.requestOk("DELETE", shared.linkPath);
    expect(await getPublicStatuses(shared)).toEqual([200, 200, 200]);
  });

  test("a link gives no access to a photo of the owner's other grave", async () => {
    const owner = await server.createGuest();
    const { token } = await shareNewGrave(owner);
    const { photo } = await owner.saveGrave();
    expect((await server.anonymous.request("GET", `/shared-graves/${token}/photos/${photo.id}`)).status).toBe(404);
  });

  test("deleted photos and photos without a file are not listed", async () => {
    const owner = await server.createGuest();
    const { token, grave, photo } = await shareNewGrave(owner);
    await owner.deleteRecords({ photos: [photo] });
    await owner.saveRecords({ photos: [buildPhoto({ graveId: grave.id })] });
    expect((await server.anonymous.requestOk("GET", `/shared-graves/${token}`)).photos).toEqual([]);
  });

  test("a deleted person is not listed", async () => {
    const owner = await server.createGuest();
    const { token, person } = await shareNewGrave(owner);
    await owner.deleteRecords({ people: [person] });
    expect((await server.anonymous.requestOk("GET", `/shared-graves/${token}`)).people).toEqual([]);
  });

  test("the data holds only the public fields", async () => {
    const { token, grave, photo } = await shareNewGrave(
      await server.createUser(),
      { notes: "Private", plotNote: "Private" },
      { notes: "Private", birthPlace: "Private", birthName: "Private" },
    );
    expect(await server.anonymous.requestOk("GET", `/shared-graves/${token}`)).toEqual({
      position: { lat: grave.lat, lng: grave.lng },
      cemeteryName: "Oak Hill Cemetery",
      people: [{ givenName: "Ana", familyName: "Reyes", birthDate: "1931", deathDate: "2004" }],
      photos: [{ id: photo.id, width: photo.width, height: photo.height }],
    });
  });

  test.each([".", ").", "%20", "/", "?fbclid=1"])("a link followed by %j still opens", async (suffix) => {
    const { token } = await shareNewGrave(await server.createGuest());
    expect((await server.anonymous.request("GET", `/g/${token}${suffix}`)).status).toBe(200);
  });

  test.each(["short", "%00".repeat(22), `${UNKNOWN_TOKEN}A`])("the malformed token %s is not shared", async (token) => {
    const { status, body } = await server.anonymous.request("GET", `/g/${token}`);
    expect(status).toBe(404);
    expect(body).toContain("<h1>No longer shared</h1>");
  });
});
