import { range } from "es-toolkit";
import { expect, test } from "vitest";
import { buildImportGroup, buildImportPhoto } from "@/test/support/import-builders";
import { buildPerson, getPositionAt } from "@/test/support/record-builders";
import { getDistanceM } from "../geo";
import {
  canAcceptGroup,
  findNextUnreadPhoto,
  listMergeTargets,
  mergeGroups,
  shareCemeteryName,
  splitGroup,
} from "./import-group";

function buildGroupAt(eastMeters, overrides?) {
  return buildImportGroup(
    eastMeters.map((eastM) => buildImportPhoto(eastM)),
    overrides,
  );
}

function getPinOffsetM({ pin }) {
  return Math.round(getDistanceM(pin, getPositionAt(0, 0)));
}

test.each([
  [10, undefined, true],
  [11, undefined, false],
  [3, { id: "grave", photoCount: 7 }, true],
  [4, { id: "grave", photoCount: 7 }, false],
])("a group of %d photos with the target %j can be accepted: %s", (photoCount, targetGrave, expected) => {
  expect(canAcceptGroup(buildGroupAt(range(photoCount).fill(0), { targetGrave }))).toBe(expected);
});

test("an unplaced group cannot be accepted", () => {
  expect(canAcceptGroup(buildGroupAt([null]))).toBe(false);
});

test("splitting gives each part the centroid of its photos", () => {
  const group = buildGroupAt([0, 2, 6]);
  expect(splitGroup(group, [group.photos[2].assetId], "new").map(getPinOffsetM)).toEqual([1, 6]);
});

test("splitting removes an edited person whose photo moved", () => {
  const photos = [buildImportPhoto(0, ["ANA REYES 2004"]), buildImportPhoto(2, ["LUIS REYES 1997"])];
  const group = buildImportGroup(photos, { editedPeople: [buildPerson(), buildPerson({ givenName: "Luis" })] });
  expect(splitGroup(group, [photos[1].assetId], "new")[0].editedPeople).toMatchObject([{ givenName: "Ana" }]);
});

test("merging keeps a pin that the user set", () => {
  const target = buildGroupAt([0], { pin: getPositionAt(3, 0) });
  expect(getPinOffsetM(mergeGroups(target, buildGroupAt([20]), [], []))).toBe(3);
});

test("merging into an unplaced group keeps the source's manual pin", () => {
  const source = buildGroupAt([null], { pin: getPositionAt(3, 0) });
  expect(getPinOffsetM(mergeGroups(buildGroupAt([null]), source, [], []))).toBe(3);
});

test("merging keeps edited people without repeating anyone", () => {
  const editedPeople = [buildPerson(), buildPerson({ givenName: "Luis" })];
  const merged = mergeGroups(buildGroupAt([0]), buildGroupAt([20], { editedPeople }), [buildPerson()], editedPeople);
  expect(merged.editedPeople.map(({ givenName }) => givenName)).toEqual(["Ana", "Luis"]);
});

test("lists the nearest merge target first", () => {
  const groups = [0, 90, 20].map((eastM) => buildGroupAt([eastM]));
  expect(listMergeTargets(groups, groups[0]).map(getPinOffsetM)).toEqual([20, 90]);
});

test("shares a typed cemetery name with nearby groups that have none", () => {
  const groups = [buildGroupAt([50]), buildGroupAt([60], { cemeteryName: "St Mary" }), buildGroupAt([900])];
  const sharedGroups = shareCemeteryName(groups, buildGroupAt([0], { cemeteryName: "Oak Hill" }), null);
  expect(sharedGroups.map(({ cemeteryName }) => cemeteryName)).toEqual(["Oak Hill", "St Mary", null]);
});

test("reads the first photo of every group before any second photo", () => {
  const groups = [buildImportGroup([buildImportPhoto(0, []), buildImportPhoto(0)]), buildGroupAt([40])];
  expect(findNextUnreadPhoto(groups)).toBe(groups[1].photos[0]);
});

test("does not read a discarded group", () => {
  expect(findNextUnreadPhoto([buildGroupAt([0], { decision: "discarded" })])).toBeUndefined();
});
