import { createFamily, createKinshipFinder, type Family, type KinshipFinder } from "@/domain/family";
import { type Person, PROFILE_ID } from "@/domain/records";
import type { RecordTables } from "./record-store";

// The caches are shared by all components, so the rows of a list resolve each relative and ancestor once.
const familyCache = new WeakMap<RecordTables["people"], { relations: RecordTables["relations"]; family: Family }>();
const finderCache = new WeakMap<Family, { selfId: string; findKinship: KinshipFinder }>();

export function selectFamily({ people, relations }: RecordTables): Family {
  let cached = familyCache.get(people);
  if (cached?.relations !== relations) {
    cached = { relations, family: createFamily({ getPerson: people.get, listRelations: relations.listReferencing }) };
    familyCache.set(people, cached);
  }
  return cached.family;
}

export function selectSelfPerson({ people, profiles }: RecordTables): Person | undefined {
  return people.get(profiles.get(PROFILE_ID)?.selfPersonId);
}

/** Returns `null` until someone is marked "This is me". */
export function selectKinshipFinder(tables: RecordTables): KinshipFinder | null {
  const selfId = selectSelfPerson(tables)?.id;
  if (!selfId) {
    return null;
  }
  const family = selectFamily(tables);
  let cached = finderCache.get(family);
  if (cached?.selfId !== selfId) {
    cached = { selfId, findKinship: createKinshipFinder(family, selfId) };
    finderCache.set(family, cached);
  }
  return cached.findKinship;
}
