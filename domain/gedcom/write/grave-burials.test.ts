import { expect, test } from "vitest";
import { createTables } from "@/test/support/create-tables";
import { buildCemetery, buildGrave, buildPerson } from "@/test/support/record-builders";
import { listGraveBurials } from "./grave-burials";

test.each([
  ["Oak Hill", undefined, "Oak Hill"],
  ["Oak Hill", "Dayton, Ohio", "Oak Hill"],
  ["Oak Hill", "Oak Hill Cemetery, Dayton, Ohio", "Oak Hill Cemetery, Dayton, Ohio"],
  ["Unnamed cemetery", "Dayton, Ohio", "Dayton, Ohio"],
  ["Unnamed cemetery", undefined, undefined],
])("the cemetery %j and the burial place %j export as %j", (name, burialPlace, expectedPlace) => {
  const cemetery = buildCemetery({ name });
  const grave = buildGrave({ cemeteryId: cemetery.id });
  const person = buildPerson({ graveId: grave.id, burialPlace });
  expect(listGraveBurials(createTables({ cemeteries: [cemetery], graves: [grave], people: [person] }))).toEqual([
    { personId: person.id, place: expectedPlace, lat: grave.lat, lng: grave.lng },
  ]);
});

test("a person whose grave is absent has no burial", () => {
  expect(listGraveBurials(createTables({ people: [buildPerson({ graveId: buildGrave().id })] }))).toEqual([]);
});
