import { randomUUID } from "node:crypto";
import { mapValues, range } from "es-toolkit";
import { beforeEach, expect, test } from "vitest";
import { MAX_PAGE_RECORD_COUNT, MAX_SYNC_RECORD_COUNT } from "@/domain/api/sync";
import { MAX_NOTES_LENGTH, PROFILE_ID, recordSchemas } from "@/domain/records";
import { buildCemetery, buildGrave, buildPerson, buildPhoto, buildRelation } from "@/test/support/record-builders";
import { describeOnEachStorage } from "./support/test-server";

const EARLIER = "2026-03-01T10:00:00.001Z";
const LATER = "2026-03-01T10:00:00.002Z";

const COMPLETE_DRAFTS = {
  cemeteries: buildCemetery({ name: `St. Mary's "Old" \\ Ground; --`, lat: 0.1 + 0.2 }),
  graves: buildGrave({ cemeteryId: randomUUID(), accuracyM: 1e-7, plotNote: "Row 4", notes: "Łucja\n🕯 墓" }),
  photos: buildPhoto({ takenAt: "0001-01-01T00:00:00.000Z", lat: -90, lng: 180, sourceAssetId: "ph://1" }),
  people: buildPerson({
    givenName: "",
    birthName: "Ortega",
    sex: "female",
    birthDate: "0931",
    birthQualifier: "about",
    birthPlace: "León",
    deathDate: "2004-02",
    deathQualifier: "before",
    deathPlace: "null",
    burialPlace: "Oak Hill",
    burialLat: 1.5,
    burialLng: -2.5,
    notes: "{}",
    graveId: randomUUID(),
  }),
  relations: buildRelation("parent", buildPerson(), buildPerson(), { nature: "step" }),
  trips: {
    id: randomUUID(),
    cemeteryId: randomUUID(),
    plannedFor: "2027-11-01",
    status: "active",
    stops: [
      { graveId: randomUUID(), state: "visited", visitedAt: EARLIER },
      { graveId: randomUUID(), state: "pending" },
    ],
  },
  profiles: { id: PROFILE_ID, selfPersonId: randomUUID() },
};

function buildPeople(count, overrides = {}) {
  return range(count).map(() => buildPerson({ updatedAt: EARLIER, ...overrides }));
}

async function pullPages(client, cursor = 0) {
  const page = await client.sync({}, cursor);
  return [page.records.people ?? [], ...(page.hasMore ? await pullPages(client, page.cursor) : [])];
}

describeOnEachStorage("sync", (server) => {
  let client, person;

  beforeEach(async () => {
    client = await server.createGuest();
    [person] = buildPeople(1);
  });

  const pullPeople = async () => (await pullPages(client)).flat();

  test("returns every field of every table unchanged", async () => {
    const records = mapValues(COMPLETE_DRAFTS, (draft) => [{ ...draft, updatedAt: LATER, deletedAt: LATER }]);
    expect(mapValues(records, ([record]) => Object.keys(record).sort())).toEqual(
      mapValues(recordSchemas, ({ shape }) => Object.keys(shape).sort()),
    );
    await client.sync(records);
    expect((await client.sync()).records).toEqual(records);
  });

  test("does not send a device its own writes", async () => {
    const { cursor } = await client.sync({ people: [person] });
    expect((await client.sync({}, cursor)).records).toEqual({});
  });

  test("a repeated request writes nothing", async () => {
    const { cursor } = await client.sync({ people: [person] });
    expect((await client.sync({ people: [person] })).cursor).toBe(cursor);
  });

  test.each([
    ["a later edit", { givenName: "Zoe" }, { updatedAt: LATER }],
    ["a later deletion", {}, { updatedAt: LATER, deletedAt: LATER }],
    ["an edit after a deletion", { deletedAt: EARLIER }, { updatedAt: LATER }],
    ["the tie-break", {}, { givenName: "Zoe" }],
  ])("%s wins in either order of arrival", async (_name, losingFields, winningFields) => {
    const [first, second] = buildPeople(2);
    await client.sync({
      people: [
        { ...first, ...winningFields },
        { ...second, ...losingFields },
      ],
    });
    await client.sync({
      people: [
        { ...first, ...losingFields },
        { ...second, ...winningFields },
      ],
    });
    expect(await pullPeople()).toEqual([first, second].map((record) => ({ ...record, ...winningFields })));
  });

  test("keeps the newer of two versions in one request", async () => {
    await client.sync({ people: [{ ...person, updatedAt: LATER }, person] });
    expect(await pullPeople()).toEqual([{ ...person, updatedAt: LATER }]);
  });

  test("another account's record with the same id changes nothing", async () => {
    await client.sync({ people: [person] });
    const stranger = await server.createUser();
    await stranger.sync({ people: [{ ...person, ownerId: client.user.id, updatedAt: LATER, deletedAt: LATER }] });
    expect(await pullPeople()).toEqual([person]);
  });

  test.each([
    [{ lat: 91 }, 'The value of "lat" is missing or not valid.'],
    [{ plotNote: "x".repeat(201) }, "Use 200 characters or fewer."],
    [{ createdAt: "0000-01-01T00:00:00.000Z" }, "A date cannot be in the year 0."],
  ])("reports an invalid record and stores the others (%#)", async (fields, message) => {
    const graves = [buildGrave({ updatedAt: LATER }), buildGrave({ updatedAt: LATER, ...fields })];
    expect((await client.sync({ graves })).refusals).toEqual([{ tableName: "graves", index: 1, message }]);
    expect((await client.sync()).records).toEqual({ graves: [graves[0]] });
  });

  test("drops NUL and half an emoji from a name", async () => {
    await client.sync({ people: [{ ...person, givenName: "A\u0000na\ud83d" }] });
    expect(await pullPeople()).toEqual([person]);
  });

  test("pages by record count", async () => {
    await client.sync({ people: buildPeople(MAX_PAGE_RECORD_COUNT) });
    await client.sync({ people: [person] });
    expect((await pullPages(client)).map((page) => page.length)).toEqual([MAX_PAGE_RECORD_COUNT, 1]);
  });

  test("pages by size", async () => {
    await client.sync({ people: buildPeople(12, { notes: "x".repeat(MAX_NOTES_LENGTH) }) });
    expect((await pullPages(client)).map((page) => page.length)).toEqual([5, 5, 2]);
  });

  test("refuses more records than a page holds", async () => {
    const response = await client.request("POST", "/sync", {
      records: { people: buildPeople(MAX_SYNC_RECORD_COUNT + 1) },
    });
    expect([response.status, response.body.error.message]).toEqual([413, "Send up to 2,000 records at a time."]);
  });

  test("a cursor skips no concurrent write", async () => {
    const responses = await Promise.all(buildPeople(12).map((record) => client.sync({ people: [record] })));
    for (const { records, cursor } of responses) {
      expect([...(records.people ?? []), ...(await pullPages(client, cursor)).flat()]).toHaveLength(11);
    }
  });

  test("a cursor ahead of the account restarts from the beginning", async () => {
    await client.sync({ people: [person] });
    expect((await client.sync({}, 500)).records).toEqual({ people: [person] });
  });
});
