import { expect, test } from "vitest";
import { createTables } from "@/test/support/create-tables";
import { buildGrave, buildPerson } from "@/test/support/record-builders";
import { summarizeGrave } from "./grave-summary";

test.each([
  [0, ""],
  [1, "1931–2004"],
  [2, ""],
])("a grave with %d people has the lifespan %j", (personCount, expected) => {
  const grave = buildGrave();
  const people = Array.from({ length: personCount }, () =>
    buildPerson({ graveId: grave.id, birthDate: "1931", deathDate: "2004" }),
  );
  expect(summarizeGrave(createTables({ people }), grave).lifespan).toBe(expected);
});
