import { range } from "es-toolkit";
import fc from "fast-check";
import { expect, test } from "vitest";
import { buildTestFamily } from "@/test/support/build-test-family";
import { buildFamily } from "./graph";
import { createKinshipFinder } from "./kinship";
import { describeKinship, formatKinshipGroup } from "./kinship-wording";
import { findRelationshipChain } from "./relationship-chain";

const family = buildTestFamily(
  "Tomas:m Carmen:f > Ana:f Pilar:f",
  "Ana Luis:m > Elena:f Mateo:m Robin",
  "Luis Rosa:f > Ines:f",
  "Ines > Hugo:m",
  "Pilar > Marta:f",
  "Marta > Pablo:m",
  "Marta = Rene:m",
  "Pablo > Leo:m",
  "Mateo = Nora:f",
  "Mateo Nora > Daniel:m",
  "Daniel = Grace:f",
  "Elena Piotr:m > Me Zofia:f",
  "Piotr = Olga:f",
  "Piotr Olga > Ivan:m",
  "Olga > Yuri:m",
  "Zofia = Karl:m",
  "Zofia > Mia:f",
  "Me = Sam:m",
  "Edith:f > Sam Alice:f",
  "Agnes:f > Edith Walter:m",
  "Walter > Otto:m",
  "Alice = Henry:m",
  "Alice > Rose:f",
  "Sam > Tim:m",
  "Me > Eva:f",
  "Eva = John:m",
  "Eva > Kim",
  "Me >adoptive Noah:m",
  "Me >foster Lily:f",
  "George:m > Karl",
);

test.each([
  ["Me", "self"],
  ["Elena", "mother"],
  ["Luis", "grandfather"],
  ["Carmen", "great-grandmother"],
  ["Zofia", "sister"],
  ["Ivan", "half-brother"],
  ["Mateo", "uncle"],
  ["Robin", "aunt or uncle"],
  ["Ines", "half-aunt"],
  ["Pilar", "great-aunt"],
  ["Mia", "niece"],
  ["Kim", "grandchild"],
  ["Daniel", "first cousin"],
  ["Hugo", "half first cousin"],
  ["Marta", "first cousin once removed"],
  ["Pablo", "second cousin"],
  ["Leo", "second cousin once removed"],
  ["Sam", "husband"],
  ["Edith", "mother-in-law"],
  ["Agnes", "grandmother-in-law"],
  ["John", "son-in-law"],
  ["Alice", "sister-in-law"],
  ["Karl", "brother-in-law"],
  ["Henry", "brother-in-law"],
  ["Nora", "aunt by marriage"],
  ["Rose", "niece by marriage"],
  ["Walter", "husband's uncle"],
  ["Otto", "husband's first cousin"],
  ["Grace", "first cousin's wife"],
  ["Rene", "first cousin once removed by marriage"],
  ["Olga", "stepmother"],
  ["Yuri", "stepbrother"],
  ["Tim", "stepson"],
  ["Noah", "adopted son"],
  ["Lily", "foster daughter"],
  ["George", null],
  ["Absent", null],
])("describes %s as %s", (personId, expectedTerm) => {
  expect(describeKinship(family, "Me", personId)).toBe(expectedTerm);
});

test.each([
  ["adoptive mother", ["B:f >adoptive A"]],
  ["adoptive grandmother", ["P >adoptive A", "B:f > P"]],
  ["adoptive brother", ["P >adoptive A", "P > B:m"]],
  ["adoptive father", ["B:m > P", "P > A", "B >adoptive A"]],
  ["stepfather", ["B:m >step A"]],
  ["step-grandfather", ["G > P", "P > A", "G = B:m"]],
  ["half-sibling", ["F M > A", "X M > B", "F >step B"]],
  ["sibling", ["F M > A", "F > B"]],
  ["sibling", ["A ~ C", "C ~ B"]],
  ["first cousin", ["P ~ Q", "P > A", "Q > B"]],
  ["wife", ["G > P Q", "P > A", "Q > B:f", "A = B"]],
  ["uncle", ["G > P B:m", "P > A", "B > W", "A = W"]],
  [null, ["F M > C", "F X > A", "Y M > B", "A ~ C", "C ~ B"]],
  [null, ["A = H", "H = B"]],
])("describes B as the %s of A in %j", (expectedTerm, statements) => {
  expect(describeKinship(buildTestFamily(...statements), "A", "B")).toBe(expectedTerm);
});

test.each([
  [4, "great-great-grandparent"],
  [5, "3rd great-grandparent"],
  [13, "11th great-grandparent"],
  [23, "21st great-grandparent"],
  [1002, "1000th great-grandparent"],
])("describes an ancestor %i generations up as %s", (generationCount, expectedTerm) => {
  const line = buildTestFamily(...range(generationCount).map((index) => `P${index + 1} > P${index}`));
  expect(describeKinship(line, "P0", `P${generationCount}`)).toBe(expectedTerm);
});

test("accepts null in optional fields", () => {
  const people = ["a", "b"].map((id) => ({ id, givenName: id, familyName: null, sex: null, deletedAt: null }));
  const relations = [{ id: "r", kind: "parent", fromPersonId: "a", toPersonId: "b", nature: null, deletedAt: null }];
  expect(describeKinship(buildFamily(people, relations), "b", "a")).toBe("parent");
});

test.each([
  [["Ana"], "grandmother"],
  [["Ana", "Luis"], "grandparents"],
  [["Ana", "Elena", "Luis"], "mother and grandparents"],
  [["Pilar", "Ana", "Elena", "Leo"], "mother, grandmother and other relatives"],
])("describes the group %j as %s", (personIds, expectedText) => {
  const findKinship = createKinshipFinder(family, "Me");
  expect(formatKinshipGroup(family, personIds.map(findKinship))).toBe(expectedText);
});

test("chains cousins through their common ancestor", () => {
  const chain = findRelationshipChain(family, "Me", "Daniel");
  expect(chain.steps.map((step) => step.term)).toEqual(["mother", "mother", "son", "son"]);
  expect(chain.commonAncestorId).toBe("Ana");
});

test("chains people who have no kinship term", () => {
  const chain = findRelationshipChain(family, "Mia", "George");
  expect(chain.term).toBeNull();
  expect(chain.steps.map((step) => step.term)).toEqual(["mother", "husband", "father"]);
});

test("chains exactly the connected people in any graph, cycles included", () => {
  const personIds = fc.constantFrom(..."ABCDEFGH");
  const links = fc.array(fc.tuple(personIds, fc.constantFrom(">", ">", ">step", ">adoptive", "=", "~"), personIds), {
    maxLength: 14,
  });
  fc.assert(
    fc.property(links, (statements) => {
      const graph = buildTestFamily("A = A", "B = B", ...statements.map((parts) => parts.join(" ")));
      const reachableIds = new Set(["A"]);
      for (const id of reachableIds) {
        for (const [left, , right] of statements.filter((parts) => parts.includes(id))) {
          reachableIds.add(left).add(right);
        }
      }
      const lastPersonId = findRelationshipChain(graph, "A", "B")
        ?.steps.map((step) => step.person.id)
        .at(-1);
      expect(lastPersonId).toBe(reachableIds.has("B") ? "B" : undefined);
    }),
    { numRuns: 300 },
  );
});
