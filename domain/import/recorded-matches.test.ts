import { expect, test } from "vitest";
import { getPositionAt } from "@/test/support/record-builders";
import { findGravesBeside, indexImportedAssets } from "./recorded-matches";

test.each([
  [{ id: "7", takenAtMs: 1000.4 }, true],
  [{ id: "7", takenAtMs: 2000 }, false],
  [{ id: "8", takenAtMs: 1000 }, false],
])("the asset %j was imported before: %s", (asset, expected) => {
  const isImported = indexImportedAssets([{ sourceAssetId: "7", takenAt: "1970-01-01T00:00:01.000Z" }]);
  expect(isImported(asset)).toBe(expected);
});

test("finds the graves within 8 m, nearest first", () => {
  const graves = [9, 7, 2].map((eastM) => ({ eastM, ...getPositionAt(eastM, 0) }));
  expect(findGravesBeside(graves, getPositionAt(0, 0)).map(({ eastM }) => eastM)).toEqual([2, 7]);
});
