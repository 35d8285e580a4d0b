import { expect, test } from "vitest";
import { offsetPosition } from "@/domain/geo";
import { buildCemetery, buildGrave } from "@/test/support/record-builders";
import { advanceHours, requestFavor, sendAction } from "./support/favors";
import { describeOnEachStorage } from "./support/test-server";

describeOnEachStorage("nearby favors", (server) => {
  let lastLatitude = 40;

  /** The tests share a server, so each searches its own area. */
  function createOrigin(lng = 20) {
    lastLatitude += 1;
    return { lat: lastLatitude, lng };
  }

  async function requestFavorAt(gravePosition, cemeteryPosition = gravePosition) {
    const requester = await server.createUser();
    const cemetery = buildCemetery(cemeteryPosition);
    const grave = buildGrave({ ...gravePosition, cemeteryId: cemetery.id });
    await requester.saveRecords({ cemeteries: [cemetery], graves: [grave] });
    const { id } = await requestFavor(requester, grave.id, server.clock.getNow());
    return { id, requester, grave, cemetery };
  }

  async function listNearbyIds(position, client = undefined) {
    client ??= await server.createUser();
    return (await client.requestOk("POST", "/favors/nearby", position)).favors.map(({ id }) => id);
  }

  test.each([
    [990, 1500, true],
    [1500, 990, true],
    [1010, 1010, false],
  ])("with the grave %d m and its cemetery %d m away, listed is %s", async (graveM, cemeteryM, expected) => {
    const origin = createOrigin();
    const { id } = await requestFavorAt(offsetPosition(origin, graveM, 0), offsetPosition(origin, 0, cemeteryM));
    expect(await listNearbyIds(origin)).toEqual(expected ? [id] : []);
  });

  test("the range is a circle", async () => {
    const origin = createOrigin();
    await requestFavorAt(offsetPosition(origin, 900, 900));
    expect(await listNearbyIds(origin)).toEqual([]);
  });

  test("the nearest favor is first", async () => {
    const origin = createOrigin();
    const far = await requestFavorAt(offsetPosition(origin, 500, 0));
    const near = await requestFavorAt(offsetPosition(origin, 0, 50));
    expect(await listNearbyIds(origin)).toEqual([near.id, far.id]);
  });

  test("a favor across the antimeridian is listed", async () => {
    const origin = createOrigin(179.999);
    const { id } = await requestFavorAt(offsetPosition(origin, 400, 0));
    expect(await listNearbyIds(origin)).toEqual([id]);
  });

  test("a favor whose cemetery was deleted is listed", async () => {
    const { id, requester, grave, cemetery } = await requestFavorAt(createOrigin());
    await requester.deleteRecords({ cemeteries: [cemetery] });
    expect(await listNearbyIds(grave)).toEqual([id]);
  });

  test("a favor follows a corrected pin", async () => {
    const { id, requester, grave } = await requestFavorAt(createOrigin());
    const correctedPosition = createOrigin();
    await requester.saveRecords({ graves: [{ ...grave, ...correctedPosition }] });
    expect(await listNearbyIds(correctedPosition)).toEqual([id]);
  });

  test("the caller's own favor is not listed", async () => {
    const { requester, grave } = await requestFavorAt(createOrigin());
    expect(await listNearbyIds(grave, requester)).toEqual([]);
  });

  test("an accepted favor is listed again only after 48 hours", async () => {
    const { id, grave } = await requestFavorAt(createOrigin());
    await sendAction(await server.createUser(), id, "accept");
    expect(await listNearbyIds(grave)).toEqual([]);
    await advanceHours(server, 48, []);
    expect(await listNearbyIds(grave)).toEqual([id]);
  });

  test("a favor past its deadline is not listed", async () => {
    const { grave } = await requestFavorAt(createOrigin());
    await advanceHours(server, 8 * 24, []);
    expect(await listNearbyIds(grave)).toEqual([]);
  });
});
