import { groupBy, maxBy } from "es-toolkit";
import { buildFamily, type Family, type FamilyMember, type FamilyRelation, type Relatives } from "../../family";
import { findLikelyDuplicates } from "../../person-duplicates";
import type { Person } from "../../records";
import { foldText } from "../../text";
import { forEachInChunks, type ProgressHandler, scaleProgress } from "../progress";
import type { GedcomContents } from "../types";

const RELATIVE_GROUPS: readonly (keyof Relatives)[] = ["parents", "children", "spouses", "explicitSiblings"];
const RELATION_ENDS = ["fromPersonId", "toPersonId"] as const;
const DATE_FIELDS = ["birthDate", "deathDate"] as const;
const FULL_DATE_LENGTH = "YYYY-MM-DD".length;

/** The people who are recorded before an import. */
interface ExistingPeople {
  readonly people: readonly Person[];
  readonly family: Family;
  getRelation(id: string): FamilyRelation | undefined;
  search(text: string): Person[];
}

export interface PersonMatch {
  readonly imported: FamilyMember;
  readonly existing: Person;
  /** True when more than the name supports the match. Otherwise the two may be namesakes. */
  readonly isConfident: boolean;
}

export interface MatchResult {
  /** Maps imported ids to existing ids, for people who are the same record: the file was imported or exported here. */
  readonly knownIds: ReadonlyMap<string, string>;
  /** One-to-one suggestions for the user to review. The uncertain ones come first. */
  readonly matches: readonly PersonMatch[];
}

interface MatchSide<T> {
  readonly family: Family;
  readonly unmatchedById: Map<string, T>;
}

interface MatchState {
  readonly imported: MatchSide<FamilyMember>;
  readonly existing: MatchSide<Person>;
  readonly matches: PersonMatch[];
}

function addConfidentMatch(state: MatchState, imported: FamilyMember, existing: Person): void {
  state.imported.unmatchedById.delete(imported.id);
  state.existing.unmatchedById.delete(existing.id);
  state.matches.push({ imported, existing, isConfident: true });
}

function getIdentityKey({ givenName, familyName, birthName, birthDate, deathDate }: FamilyMember): string {
  return `${foldText(givenName)}/${foldText(birthName ?? familyName)}/${birthDate}/${deathDate}`;
}

function hasPreciseDates({ birthDate = "", deathDate = "" }: FamilyMember): boolean {
  return (birthDate !== "" && deathDate !== "") || Math.max(birthDate.length, deathDate.length) === FULL_DATE_LENGTH;
}

/** Returns the identity keys of the named relatives, each with its role. */
function listRelativeKeys(family: Family, personId: string): string[] {
  return RELATIVE_GROUPS.flatMap((group) =>
    family.getRelatives(personId)[group].flatMap((link) => {
      const relative = family.getPerson(link.personId);
      return relative?.givenName ? `${group}/${getIdentityKey(relative)}` : [];
    }),
  );
}

function haveSharedRelative(state: MatchState, imported: FamilyMember, existing: Person): boolean {
  const existingKeys = new Set(listRelativeKeys(state.existing.family, existing.id));
  return listRelativeKeys(state.imported.family, imported.id).some((key) => existingKeys.has(key));
}

/** Matches people whose name and dates are equal, and unique on both sides. */
async function matchByIdentity(state: MatchState, onProgress: ProgressHandler | undefined): Promise<void> {
  const importedByKey = groupBy(Array.from(state.imported.unmatchedById.values()), getIdentityKey);
  const existingByKey = groupBy(Array.from(state.existing.unmatchedById.values()), getIdentityKey);
  await forEachInChunks(Object.keys(importedByKey), onProgress, (key) => {
    if (importedByKey[key].length === 1 && existingByKey[key]?.length === 1) {
      const [imported, existing] = [importedByKey[key][0], existingByKey[key][0]];
      if (imported.givenName && (hasPreciseDates(imported) || haveSharedRelative(state, imported, existing))) {
        addConfidentMatch(state, imported, existing);
      }
    }
  });
}

/** Matches the people of two lists who have equal keys. People who share a key are paired in list order. */
function matchByKey(
  state: MatchState,
  importedPeople: readonly FamilyMember[],
  existingPeople: readonly Person[],
  getKey: (person: FamilyMember) => string,
): void {
  const existingByKey = groupBy([...existingPeople].reverse(), getKey);
  for (const imported of importedPeople) {
    const existing = existingByKey[getKey(imported)]?.pop();
    if (existing) {
      addConfidentMatch(state, imported, existing);
    }
  }
}

function listUnmatchedRelatives<T>(side: MatchSide<T>, personId: string, group: keyof Relatives): T[] {
  return side.family.getRelatives(personId)[group].flatMap((link) => side.unmatchedById.get(link.personId) ?? []);
}

/** Matches the relatives of a matched pair who have the same role and name. Equal dates take precedence. */
function matchRelatives(state: MatchState, importedId: string, existingId: string): void {
  for (const group of RELATIVE_GROUPS) {
    const listImported = (): FamilyMember[] => listUnmatchedRelatives(state.imported, importedId, group);
    const listExisting = (): Person[] => listUnmatchedRelatives(state.existing, existingId, group);
    matchByKey(state, listImported(), listExisting(), (person) => `${getIdentityKey(person)}/${person.sex}`);
    for (const relative of listImported()) {
      const duplicates = findLikelyDuplicates(relative, listExisting);
      if (duplicates.length === 1) {
        addConfidentMatch(state, relative, duplicates[0]);
      }
    }
  }
}

function getDetailsKey(person: FamilyMember): string {
  return JSON.stringify([getIdentityKey(person), person.sex, person.birthPlace, person.deathPlace, person.notes]);
}

/** Returns the first of the matches with the most dates on both sides, or nothing for an empty list. */
function selectBestMatch(matches: readonly PersonMatch[]): PersonMatch[] {
  const bestMatch = maxBy(
    matches,
    ({ imported, existing }) => DATE_FIELDS.filter((field) => imported[field] && existing[field]).length,
  );
  return bestMatch ? [bestMatch] : [];
}

/** Pairs the unmatched people who are likely duplicates. */
async function listUncertainMatches(
  state: MatchState,
  search: ExistingPeople["search"],
  onProgress: ProgressHandler | undefined,
): Promise<PersonMatch[]> {
  const { unmatchedById } = state.existing;
  const searchUnmatched = (text: string): Person[] => search(text).filter(({ id }) => unmatchedById.has(id));
  const people = unmatchedById.size > 0 ? Array.from(state.imported.unmatchedById.values()) : [];
  const matches: PersonMatch[] = [];
  await forEachInChunks(people, onProgress, (imported) => {
    const candidates = findLikelyDuplicates(imported, searchUnmatched);
    matches.push(...selectBestMatch(candidates.map((existing) => ({ imported, existing, isConfident: false }))));
  });
  return Object.values(groupBy(matches, (match) => match.existing.id)).flatMap(selectBestMatch);
}

/** Finds the people in `contents` who are recorded already. */
export async function matchPeople(
  contents: GedcomContents,
  { people, family, getRelation, search }: ExistingPeople,
  onProgress?: ProgressHandler,
): Promise<MatchResult> {
  const knownIds = new Map<string, string>();
  const unmatchedExisting = new Map(people.map((person) => [person.id, person]));
  const unmatchedImported = new Map<string, FamilyMember>();
  for (const person of contents.people) {
    const existingId = unmatchedExisting.has(person.id) ? person.id : contents.exportedIds.get(person.id);
    if (existingId && unmatchedExisting.delete(existingId)) {
      knownIds.set(person.id, existingId);
    } else {
      unmatchedImported.set(person.id, person);
    }
  }
  // Merging a person moves their relations to the survivor, so an earlier import's relation shows who they became.
  for (const relation of contents.relations) {
    const savedRelation = getRelation(relation.id);
    for (const end of RELATION_ENDS) {
      if (savedRelation && family.getPerson(savedRelation[end]) && unmatchedImported.delete(relation[end])) {
        knownIds.set(relation[end], savedRelation[end]);
        unmatchedExisting.delete(savedRelation[end]);
      }
    }
  }
  if (unmatchedExisting.size === 0 || unmatchedImported.size === 0) {
    return { knownIds, matches: [] };
  }

  const state: MatchState = {
    imported: { family: buildFamily(contents.people, contents.relations), unmatchedById: unmatchedImported },
    existing: { family, unmatchedById: unmatchedExisting },
    matches: [],
  };
  await matchByIdentity(state, scaleProgress(onProgress, 0, 0.2));
  await forEachInChunks(Array.from(knownIds), scaleProgress(onProgress, 0.2, 0.4), ([importedId, existingId]) =>
    matchRelatives(state, importedId, existingId),
  );
  // `state.matches` grows during this loop, so the matches spread through the family.
  await forEachInChunks(state.matches, scaleProgress(onProgress, 0.4, 0.6), ({ imported, existing }) =>
    matchRelatives(state, imported.id, existing.id),
  );
  // When most of the file is matched, it is a new export of the same tree, and equal details are evidence enough.
  if (unmatchedImported.size < contents.people.length / 2) {
    matchByKey(state, Array.from(unmatchedImported.values()), Array.from(unmatchedExisting.values()), getDetailsKey);
  }
  const uncertainMatches = await listUncertainMatches(state, search, scaleProgress(onProgress, 0.6, 1));
  return { knownIds, matches: [...uncertainMatches, ...state.matches] };
}
