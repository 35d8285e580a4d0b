import type { FamilyMember, FamilyRelation } from "../family";

export interface Burial {
  personId: string;
  place?: string;
  lat?: number;
  lng?: number;
}

export type GedcomWarningKind =
  // The file is damaged or unclear.
  | "missingTrailer"
  | "undecodableCharacter"
  | "malformedLine"
  | "invalidLink"
  | "unknownPedigree"
  | "truncatedNotes"
  // The value has no field and is kept in the person's notes.
  | "dateInNotes"
  | "nameInNotes"
  | "longValueInNotes"
  // The structure is not imported.
  | "omittedFact"
  | "omittedFamilyFact"
  | "omittedSource"
  | "omittedMedia";

export interface GedcomWarning {
  kind: GedcomWarningKind;
  count: number;
}

export interface GedcomContents {
  /** In file order. */
  people: FamilyMember[];
  relations: FamilyRelation[];
  /** Each burial is also stored on its person, as `burialPlace`, `burialLat` and `burialLng`. */
  burials: Burial[];
  warnings: GedcomWarning[];
  /** For a file that Candlewalk wrote, maps each id in `people` to the id that the person was exported with. */
  exportedIds: Map<string, string>;
}

/** Optional fields may also be `null`, as in a database row. */
export type WithNullableFields<T> = { [Key in keyof T]: undefined extends T[Key] ? T[Key] | null : T[Key] };
export type ExportedPerson = WithNullableFields<FamilyMember>;

export interface GedcomExport {
  people: readonly ExportedPerson[];
  relations: readonly WithNullableFields<FamilyRelation>[];
  /** An entry replaces the burial fields of its person. */
  burials: readonly WithNullableFields<Burial>[];
}
