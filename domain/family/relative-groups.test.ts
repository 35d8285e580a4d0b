import { expect, test } from "vitest";
import { buildTestFamily } from "@/test/support/build-test-family";
import { listRelativeGroups } from "./relative-groups";

function listSiblings(...statements) {
  return listRelativeGroups(buildTestFamily(...statements), "Me").find((group) => group.role === "sibling").relatives;
}

test("marks each kind of sibling", () => {
  const siblings = listSiblings("F M > Me A:f", "F X > B:m", "M >step B C:f", "F >adoptive D:m", "Me ~ E");
  expect(siblings.map(({ term }) => term)).toEqual([
    "sister",
    "half-brother",
    "stepsister",
    "adoptive brother",
    "sibling",
  ]);
});

test("lists a sibling once when a shared parent and a link both name them", () => {
  expect(listSiblings("F > Me A", "Me ~ A", "A ~ Me")).toHaveLength(1);
});
