import { upperFirst } from "es-toolkit";
import { type Family, type FamilyRelation, isAncestorOf } from "./family";
import { formatCoordinates } from "./geo";
import { formatLifeDate, getBirthDate, getDeathDate, type LifeDate } from "./life-date";
import { splitWords } from "./people-search";
import { formatPersonName } from "./person-name";
import { canBeSamePlace } from "./person-places";
import {
  dateQualifierSchema,
  type Draft,
  type Grave,
  MAX_NOTES_LENGTH,
  type Person,
  PROFILE_ID,
  type Transaction,
} from "./records";
import { joinDetails } from "./text";
import { UserFacingError } from "./user-facing-error";

type PersonDraft = Draft<Person>;

/** `duplicate` is merged into `survivor`, whose id remains. */
export interface MergePair {
  readonly survivor: PersonDraft;
  readonly duplicate: PersonDraft;
  /** Returns text that identifies a grave, or `undefined` when it does not exist. Omit it to ignore graves. */
  readonly describeGrave?: (graveId: string | undefined) => string | undefined;
}

export type MergeSide = "survivor" | "duplicate";

export interface MergeConflict {
  readonly label: string;
  readonly values: Record<MergeSide, string>;
  readonly chosenSide: MergeSide;
}

/** Properties that are taken together from one of the two records. */
interface MergeField {
  readonly label: string;
  readonly keys: readonly (keyof PersonDraft)[];
  formatValue(person: PersonDraft, pair: MergePair): string | undefined;
}

function formatOptionalDate(date: LifeDate | undefined): string | undefined {
  return date && formatLifeDate(date);
}

const COMMON_FIELDS: readonly MergeField[] = [
  { label: "Given name", keys: ["givenName"], formatValue: (person) => person.givenName },
  { label: "Family name", keys: ["familyName"], formatValue: (person) => person.familyName },
  { label: "Family name at birth", keys: ["birthName"], formatValue: (person) => person.birthName },
  { label: "Sex", keys: ["sex"], formatValue: (person) => person.sex && upperFirst(person.sex) },
  {
    label: "Date of birth",
    keys: ["birthDate", "birthQualifier"],
    formatValue: (person) => formatOptionalDate(getBirthDate(person)),
  },
  { label: "Place of birth", keys: ["birthPlace"], formatValue: (person) => person.birthPlace },
  {
    label: "Date of death",
    keys: ["deathDate", "deathQualifier"],
    formatValue: (person) => formatOptionalDate(getDeathDate(person)),
  },
  { label: "Place of death", keys: ["deathPlace"], formatValue: (person) => person.deathPlace },
  { label: "Grave", keys: ["graveId"], formatValue: (person, pair) => pair.describeGrave?.(person.graveId) },
];

function formatBurialCoordinates({ burialLat: lat, burialLng: lng }: PersonDraft): string | undefined {
  return lat === undefined || lng === undefined ? undefined : formatCoordinates({ lat, lng });
}

const SEPARATE_BURIAL_FIELDS: readonly MergeField[] = [
  { label: "Place of burial", keys: ["burialPlace"], formatValue: (person) => person.burialPlace },
  { label: "Burial coordinates", keys: ["burialLat", "burialLng"], formatValue: formatBurialCoordinates },
];

const COMBINED_BURIAL_FIELD: MergeField = {
  label: "Place of burial",
  keys: ["burialPlace", "burialLat", "burialLng"],
  formatValue: (person) => joinDetails(person.burialPlace, formatBurialCoordinates(person)),
};

/** Of two different burial places, each keeps its own coordinates. */
function listMergeFields({ survivor, duplicate }: MergePair): MergeField[] {
  const isSamePlace = canBeSamePlace(survivor.burialPlace, duplicate.burialPlace);
  return [...COMMON_FIELDS, ...(isSamePlace ? SEPARATE_BURIAL_FIELDS : [COMBINED_BURIAL_FIELD])];
}

/** Returns the user-facing reason why the two cannot be one person, or `null`. */
export function validateMerge(family: Family, firstId: string, secondId: string): string | null {
  return isAncestorOf(family, firstId, secondId) || isAncestorOf(family, secondId, firstId)
    ? "One is recorded as an ancestor of the other. If that link is wrong, remove it first."
    : null;
}

/** True when `value` has every word of `other` and adds no doubt, as "14 March 1931" refines "1931". */
function isRefinementOf(value: string, other: string): boolean {
  const words = splitWords(value);
  const otherWords = splitWords(other);
  const isQualified = dateQualifierSchema.safeParse(words[0]).success;
  return !isQualified && words.length > otherWords.length && otherWords.every((word) => words.includes(word));
}

/** Returns the fields in which the records differ. The survivor's value is chosen unless the other refines it. */
export function listMergeConflicts(pair: MergePair): MergeConflict[] {
  return listMergeFields(pair).flatMap(({ label, keys, formatValue }) => {
    const survivor = formatValue(pair.survivor, pair);
    const duplicate = formatValue(pair.duplicate, pair);
    if (!survivor || !duplicate || keys.every((key) => pair.survivor[key] === pair.duplicate[key])) {
      return [];
    }
    return {
      label,
      values: { survivor, duplicate },
      chosenSide: isRefinementOf(duplicate, survivor) ? "duplicate" : "survivor",
    };
  });
}

/** Returns one record with the values of both. A conflicting value that was not chosen is appended to the notes. */
export function mergePersonFields(
  pair: MergePair,
  conflicts: readonly MergeConflict[] = listMergeConflicts(pair),
): PersonDraft {
  const { survivor, duplicate } = pair;
  const merged = { ...survivor };
  for (const { label, keys, formatValue } of listMergeFields(pair)) {
    const chosenSide = conflicts.find((conflict) => conflict.label === label)?.chosenSide;
    if (formatValue(duplicate, pair) && chosenSide !== "survivor") {
      Object.assign(merged, Object.fromEntries(keys.map((key) => [key, duplicate[key]])));
    }
  }
  const alternatives = conflicts.map(
    ({ label, values, chosenSide }) =>
      `${label} also recorded as: ${chosenSide === "survivor" ? values.duplicate : values.survivor}`,
  );
  const additions = [duplicate.notes, ...alternatives].filter((text) => text && !survivor.notes?.includes(text));
  const notes = [survivor.notes, additions.join("\n")].filter(Boolean).join("\n\n");
  if (notes.length > MAX_NOTES_LENGTH) {
    throw new UserFacingError("Together, the notes of these two are too long. Shorten them, then merge.");
  }
  return { ...merged, notes: notes || undefined };
}

/** A spouse or sibling relation has no direction. */
function getRelationKey({ kind, fromPersonId, toPersonId, nature }: FamilyRelation): string {
  const personIds = [fromPersonId, toPersonId];
  return [kind, nature, ...(kind === "parent" ? personIds : personIds.sort())].join("/");
}

/** Moves the duplicate's relations to the survivor. Those that become repeats or self-links are redundant. */
export function mergeRelations(
  { survivor, duplicate }: Pick<MergePair, "survivor" | "duplicate">,
  listRelations: (personId: string) => readonly FamilyRelation[],
): { moved: FamilyRelation[]; redundantIds: string[] } {
  const replaceId = (personId: string): string => (personId === duplicate.id ? survivor.id : personId);
  const knownKeys = new Set(listRelations(survivor.id).map(getRelationKey));
  const moved: FamilyRelation[] = [];
  const redundantIds: string[] = [];
  for (const original of listRelations(duplicate.id)) {
    const relation = {
      ...original,
      fromPersonId: replaceId(original.fromPersonId),
      toPersonId: replaceId(original.toPersonId),
    };
    const key = getRelationKey(relation);
    if (knownKeys.has(key) || relation.fromPersonId === relation.toPersonId) {
      redundantIds.push(relation.id);
    } else {
      knownKeys.add(key);
      moved.push(relation);
    }
  }
  return { moved, redundantIds };
}

interface MergeRecords {
  getGrave(graveId: string | undefined): Grave | undefined;
  listRelations(personId: string): readonly FamilyRelation[];
  selfPersonId: string | undefined;
}

/** Saves `merged`, the result of `mergePersonFields`, and moves each reference to the duplicate to the survivor. */
export function createMergeTransaction(
  pair: MergePair,
  merged: PersonDraft,
  { getGrave, listRelations, selfPersonId }: MergeRecords,
): Transaction {
  const { survivor, duplicate } = pair;
  const { moved, redundantIds } = mergeRelations(pair, listRelations);
  // A person has one grave, so the other one keeps the name in its notes.
  const graveNote = `Also recorded as the grave of ${formatPersonName(merged)}.`;
  const unlinkedGraves = [survivor.graveId, duplicate.graveId]
    .filter((graveId) => graveId !== merged.graveId)
    .flatMap((graveId) => getGrave(graveId) ?? [])
    .map((grave) => ({ ...grave, notes: `${grave.notes ?? ""}\n\n${graveNote}` }));
  const profiles = selfPersonId === duplicate.id ? [{ id: PROFILE_ID, selfPersonId: survivor.id }] : [];
  return {
    save: { people: [merged], relations: moved, graves: unlinkedGraves, profiles },
    delete: { people: [duplicate.id], relations: redundantIds },
  };
}
