import { expect, test } from "vitest";
import { buildTestFamily } from "@/test/support/build-test-family";
import { validateLinks } from "./link-rules";
import { getPrimaryLink, listLinkOffers, listNewLinks } from "./new-relative";

function buildNewRelative(family, personId, role, relativeId, nature) {
  const relative = family.getPerson(relativeId) ?? { id: relativeId, givenName: relativeId, familyName: "" };
  return { person: family.getPerson(personId), relative, role, nature };
}

test.each([
  ["Ana", "spouse", "Ana", "Ana cannot be their own spouse."],
  ["Ana", "spouse", "Luis", "Ana and Luis are already spouses."],
  ["Elena", "parent", "Ana", "Ana is already a parent of Elena."],
  ["Elena", "sibling", "Mateo", "Elena and Mateo are already siblings."],
  ["Ana", "parent", "Sofia", "Sofia descends from Ana, and no one can be their own ancestor."],
  ["Ana", "sibling", "Sofia", "Ana and Sofia cannot be siblings, because one descends from the other."],
  ["Elena", "parent", "New", "Elena can have only two birth parents. Others can be adoptive, step or foster."],
  ["Sofia", "parent", "New", null],
])("validates %s with the %s %s", (personId, role, relativeId, expectedProblem) => {
  const family = buildTestFamily("Luis = Ana", "Ana Luis > Elena Mateo", "Elena > Sofia");
  const link = getPrimaryLink(buildNewRelative(family, personId, role, relativeId));
  expect(validateLinks(family, [link])).toBe(expectedProblem);
});

test.each([
  ["the only spouse as the other parent", ["A = S"], "child", undefined, ["A parent New", "S parent New"]],
  ["an unmarried co-parent as the other parent", ["A S > C"], "child", undefined, ["A parent New", "S parent New"]],
  ["neither of two spouses", ["A = S T"], "child", undefined, ["A parent New"]],
  ["no third birth parent", ["A = S", "X > New"], "child", undefined, ["A parent New"]],
  ["the spouse as a stepchild's birth parent", ["A = S"], "child", "step", ["A step New", "S parent New"]],
  ["a marriage to the first parent", ["M > A"], "parent", undefined, ["New parent A", "M spouse New"]],
  ["a new parent for a linked sibling", ["A ~ B"], "parent", undefined, ["New parent A", "New parent B"]],
  ["no earlier wife of a stepfather", ["M > A", "New = W"], "parent", "step", ["New step A", "M spouse New"]],
  ["no new parent for a stepsibling", ["S >step A", "S > B"], "parent", undefined, ["New parent A"]],
  ["no child for a new spouse", ["A > C"], "spouse", undefined, ["A spouse New"]],
  ["both parents for a sibling", ["F M > A"], "sibling", undefined, ["F parent New", "M parent New"]],
  ["a sibling relation without parents", ["A = S"], "sibling", undefined, ["A sibling New"]],
])("preselects %s", (_title, statements, role, nature, expectedLinks) => {
  const family = buildTestFamily(...statements);
  const newRelative = buildNewRelative(family, "A", role, "New", nature);
  const acceptedOffers = listLinkOffers(family, newRelative).filter((offer) => offer.isPreselected);
  const links = listNewLinks(newRelative, acceptedOffers);
  expect(links.map((link) => `${link.from.id} ${link.nature ?? link.kind} ${link.to.id}`)).toEqual(expectedLinks);
});
