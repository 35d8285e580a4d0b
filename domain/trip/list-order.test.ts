import { expect, test } from "vitest";
import { getDropIndex, moveItem } from "./list-order";

test.each([
  ["a", 2, "bca"],
  ["c", 0, "cab"],
  ["b", 1, "abc"],
])("moving %s to index %d gives %s", (item, toIndex, expected) => {
  expect(moveItem(["a", "b", "c"], item, toIndex).join("")).toBe(expected);
});

test.each([
  [29, 0],
  [31, 1],
  [119, 1],
  [121, 2],
  [500, 2],
])("among rows of 60 and 120 points, a row dragged to %d drops at index %d", (draggedTop, expectedIndex) => {
  expect(getDropIndex([60, 120], draggedTop)).toBe(expectedIndex);
});
