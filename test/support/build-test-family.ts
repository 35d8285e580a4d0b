import { buildFamily } from "@/domain/family";

const SEXES = { f: "female", m: "male" };
const KINDS = { ">": "parent", "=": "spouse", "~": "sibling" };

/**
 * Builds a family from statements. "Ana:f Luis:m > Elena Mateo" links parents to children, and ">adoptive" gives the
 * nature. "=" links spouses and "~" siblings. A name is also the person's id.
 */
export function buildTestFamily(...statements) {
  const peopleById = new Map();
  const relations = [];
  const addPerson = (token) => {
    const [id, sex] = token.split(":");
    peopleById.set(id, { id, givenName: id, familyName: "", sex: SEXES[sex] ?? peopleById.get(id)?.sex });
    return id;
  };
  for (const statement of statements) {
    const [, left, operator, nature, right] = statement.match(/^(.+) ([>=~])(\w+)? (.+)$/);
    for (const fromPersonId of left.split(" ").map(addPerson)) {
      for (const toPersonId of right.split(" ").map(addPerson)) {
        relations.push({ id: `relation-${relations.length}`, kind: KINDS[operator], fromPersonId, toPersonId, nature });
      }
    }
  }
  return buildFamily([...peopleById.values()], relations);
}
