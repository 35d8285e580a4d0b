import { beforeEach, expect, test } from "vitest";
import { offsetPosition } from "@/domain/geo";
import { buildCemetery } from "@/test/support/record-builders";
import { describeOnEachStorage } from "./support/test-server";

describeOnEachStorage("cemetery suggestion", (server) => {
  const position = { lat: 40, lng: 10 };

  beforeEach(() => {
    position.lat += 1;
  });

  async function saveCemetery(owner, overrides = {}) {
    const cemetery = buildCemetery({ ...position, ...overrides });
    await owner.saveRecords({ cemeteries: [cemetery] });
    return cemetery;
  }

  async function getSuggestion(origin = position) {
    const guest = await server.createGuest();
    return (await guest.requestOk("POST", "/cemeteries/suggestion", origin)).suggestion;
  }

  test("gives a public cemetery with a rounded center and nothing about its owner", async () => {
    await saveCemetery(await server.createUser(), { isPublic: true, lng: 10.001234 });
    expect(await getSuggestion()).toEqual({ name: "Oak Hill Cemetery", lat: position.lat, lng: 10.001, radiusM: 300 });
  });

  test("gives a name that two saved accounts use", async () => {
    await saveCemetery(await server.createUser(), { name: "Powązki" });
    await saveCemetery(await server.createUser(), { name: "powazki", ...offsetPosition(position, 300, 0) });
    expect((await getSuggestion()).name).toBe("Powązki");
  });

  test("keeps private a name that one saved account and a guest use", async () => {
    const owner = await server.createUser();
    await Promise.all([owner, owner, await server.createGuest()].map((client) => saveCemetery(client)));
    expect(await getSuggestion()).toBeNull();
  });

  test("never gives the placeholder name", async () => {
    await saveCemetery(await server.createUser(), { name: "Unnamed cemetery" });
    await saveCemetery(await server.createUser(), { name: "Unnamed cemetery" });
    expect(await getSuggestion()).toBeNull();
  });

  test("reaches 1 km", async () => {
    await saveCemetery(await server.createUser(), { isPublic: true });
    expect(await getSuggestion(offsetPosition(position, 990, 0))).not.toBeNull();
    expect(await getSuggestion(offsetPosition(position, 1010, 0))).toBeNull();
  });

  test("reaches across the antimeridian", async () => {
    await saveCemetery(await server.createUser(), { isPublic: true, lng: 179.999 });
    expect(await getSuggestion({ ...position, lng: -179.999 })).not.toBeNull();
  });

  test("ignores a deleted cemetery", async () => {
    const owner = await server.createUser();
    await owner.deleteRecords({ cemeteries: [await saveCemetery(owner, { isPublic: true })] });
    expect(await getSuggestion()).toBeNull();
  });
});
