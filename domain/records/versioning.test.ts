import { expect, test } from "vitest";
import { isNewerVersion } from "./versioning";

const RECORD = { id: "a", updatedAt: "2027-01-08T12:00:00.000Z", notes: "First" };

test("a later timestamp wins", () => {
  expect(isNewerVersion({ ...RECORD, updatedAt: "2027-01-08T12:00:00.001Z", notes: "A" }, RECORD)).toBe(true);
});

test("exactly one of two different versions with equal timestamps wins", () => {
  const other = { ...RECORD, notes: "Second" };
  expect(isNewerVersion(other, RECORD)).not.toBe(isNewerVersion(RECORD, other));
});

test("key order, undefined fields and uploadState do not distinguish versions", () => {
  const copy = { uploadState: "pending", notes: "First", plotNote: undefined, updatedAt: RECORD.updatedAt, id: "a" };
  expect([isNewerVersion(copy, RECORD), isNewerVersion(RECORD, copy)]).toEqual([false, false]);
});
