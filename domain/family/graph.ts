import type { Draft, Person, Relation } from "../records";

export type FamilyMember = Draft<Person>;
export type FamilyRelation = Draft<Relation>;

/** One end of a relation, as seen from the person at the other end. */
export interface RelativeLink {
  readonly personId: string;
  readonly nature: Relation["nature"];
  /** Has several ids when sync delivered the same relation from several devices. */
  readonly relationIds: readonly string[];
}

export interface Relatives {
  readonly parents: readonly RelativeLink[];
  readonly children: readonly RelativeLink[];
  readonly spouses: readonly RelativeLink[];
  /** Only `sibling` relations. Siblings that follow from a shared parent are not included. */
  readonly explicitSiblings: readonly RelativeLink[];
}

/** The relation graph without self-links, duplicates or dangling references. It can still contain cycles. */
export interface Family {
  getPerson(personId: string): FamilyMember | undefined;
  getRelatives(personId: string): Relatives;
}

export interface FamilySource {
  getPerson(personId: string): FamilyMember | undefined;
  listRelations(personId: string): readonly FamilyRelation[];
}

function getRelativeGroup(relation: FamilyRelation, personId: string): keyof Relatives {
  if (relation.kind === "parent") {
    return relation.fromPersonId === personId ? "children" : "parents";
  }
  return relation.kind === "spouse" ? "spouses" : "explicitSiblings";
}

function collectRelatives(source: FamilySource, personId: string): Relatives {
  const groups: Record<keyof Relatives, RelativeLink[]> = {
    parents: [],
    children: [],
    spouses: [],
    explicitSiblings: [],
  };
  for (const relation of source.listRelations(personId)) {
    const relativeId = relation.fromPersonId === personId ? relation.toPersonId : relation.fromPersonId;
    if (relativeId === personId || !source.getPerson(relativeId)) {
      continue;
    }
    const links = groups[getRelativeGroup(relation, personId)];
    const nature = relation.nature ?? undefined;
    const duplicateIndex = links.findIndex((link) => link.personId === relativeId);
    if (duplicateIndex === -1) {
      links.push({ personId: relativeId, nature, relationIds: [relation.id] });
    } else {
      const duplicate = links[duplicateIndex];
      links[duplicateIndex] = {
        personId: relativeId,
        nature: duplicate.nature ?? nature,
        relationIds: [...duplicate.relationIds, relation.id],
      };
    }
  }
  return groups;
}

/** Runs in constant time: relatives are resolved and cached on first use. Create a new one when `source` changes. */
export function createFamily(source: FamilySource): Family {
  const relativesByPersonId = new Map<string, Relatives>();
  return {
    getPerson: source.getPerson,
    getRelatives(personId) {
      let relatives = relativesByPersonId.get(personId);
      if (!relatives) {
        relatives = collectRelatives(source, personId);
        relativesByPersonId.set(personId, relatives);
      }
      return relatives;
    },
  };
}

interface Deletable {
  readonly deletedAt?: string;
}

/** Indexes plain record lists. Deleted records are ignored. */
export function buildFamily(
  people: readonly (FamilyMember & Deletable)[],
  relations: readonly (FamilyRelation & Deletable)[],
): Family {
  const peopleById = new Map(people.filter((person) => !person.deletedAt).map((person) => [person.id, person]));
  const relationsByPersonId = new Map<string, FamilyRelation[]>(people.map((person) => [person.id, []]));
  for (const relation of relations) {
    if (!relation.deletedAt) {
      relationsByPersonId.get(relation.fromPersonId)?.push(relation);
      relationsByPersonId.get(relation.toPersonId)?.push(relation);
    }
  }
  return createFamily({
    getPerson: (personId) => peopleById.get(personId),
    listRelations: (personId) => relationsByPersonId.get(personId) ?? [],
  });
}

export function listSpouseIds(family: Family, personId: string): string[] {
  return family.getRelatives(personId).spouses.map((link) => link.personId);
}
