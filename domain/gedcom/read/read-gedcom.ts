import type { FamilyMember } from "../../family";
import { PERSON_ID_TAG } from "../conventions";
import {
  assertGedcomSize,
  assertWithinLimit,
  MAX_GEDCOM_PEOPLE,
  MAX_GEDCOM_RELATIONS,
  MAX_TOTAL_NOTES_LENGTH,
} from "../limits";
import { forEachInChunks, type ProgressHandler, scaleProgress } from "../progress";
import type { Burial, GedcomContents } from "../types";
import { ReadContext } from "./context";
import { ANSEL, decodeChunks, readDeclaredEncoding } from "./encoding";
import { assignBurialPosition, readPlace } from "./events";
import { type FamilyDraft, linkFamilies, linkMembers, readFamily, shareFamilyNotes } from "./families";
import { readIndividual } from "./individual";
import type { IndividualDraft } from "./individual-draft";
import { findChild, type GedcomNode } from "./node";
import { assignNotes, readNoteText } from "./notes";
import { createRecordParser } from "./record-parser";
import { createRelationBuilder } from "./relations";

const PARSING_SHARE = 0.8;

/** The records that are read so far. The first three maps are keyed by xref and keep the file's order. */
interface RecordIndex {
  readonly individuals: Map<string, IndividualDraft>;
  readonly families: Map<string, FamilyDraft>;
  readonly sharedNotes: Map<string, string>;
  readonly mapNodesByPlace: Map<string, GedcomNode>;
  readonly exportedIds: Map<string, string>;
  hasTrailer: boolean;
}

/** A record with a missing or repeated xref is kept under a key that no pointer can have. */
function addByXref<T>(target: Map<string, T>, xref: string | undefined, value: T, context: ReadContext): void {
  const isRepeated = xref !== undefined && target.has(xref);
  if (isRepeated) {
    context.addWarning("invalidLink");
  }
  target.set(xref === undefined || isRepeated ? ` ${target.size}` : xref, value);
}

function addRecord(record: GedcomNode, index: RecordIndex, newId: () => string, context: ReadContext): void {
  switch (record.tag) {
    case "INDI": {
      const id = newId();
      addByXref(index.individuals, record.xref, readIndividual(record, index.individuals.size, id, context), context);
      if (context.isOwnExport) {
        index.exportedIds.set(id, context.readText(findChild(record, PERSON_ID_TAG)));
      }
      break;
    }
    case "FAM":
      addByXref(index.families, record.xref, readFamily(record, context), context);
      break;
    case "NOTE":
    case "SNOTE":
      addByXref(index.sharedNotes, record.xref, readNoteText(record, context), context);
      break;
    // RootsMagic and Legacy keep a place's coordinates in a record of its own.
    case "_PLAC":
    case "_PLAC_DEFN": {
      const placeNode = findChild(record, "PLAC") ?? record;
      const mapNode = findChild(placeNode, "MAP");
      if (mapNode) {
        index.mapNodesByPlace.set(readPlace(placeNode, context), mapNode);
      }
      break;
    }
    case "SOUR":
      context.addWarning("omittedSource");
      break;
    case "OBJE":
      context.addWarning("omittedMedia");
      break;
    case "HEAD":
      context.applyHeader(record);
      break;
    case "TRLR":
      index.hasTrailer = true;
  }
}

function assertRecordCounts({ individuals, families }: RecordIndex): void {
  assertWithinLimit(individuals.size, MAX_GEDCOM_PEOPLE, "people");
  assertWithinLimit(families.size, MAX_GEDCOM_RELATIONS, "families");
}

function listBurials(people: readonly FamilyMember[]): Burial[] {
  return people
    .filter((person) => person.burialPlace !== undefined || person.burialLat !== undefined)
    .map((person) => ({
      personId: person.id,
      place: person.burialPlace,
      lat: person.burialLat,
      lng: person.burialLng,
    }));
}

/** Resolves the pointers between the records, which is possible only after the last one is read. */
async function resolveRecords(
  index: RecordIndex,
  newId: () => string,
  context: ReadContext,
  onProgress: ProgressHandler | undefined,
): Promise<GedcomContents> {
  const individuals = Array.from(index.individuals.values());
  const families = Array.from(index.families.values());
  const { addFamily, relations } = createRelationBuilder(newId, context);
  let totalNotesLength = 0;
  await forEachInChunks(families, scaleProgress(onProgress, 0, 0.25), (family) =>
    linkMembers(family, index.individuals, context),
  );
  await forEachInChunks(individuals, scaleProgress(onProgress, 0.25, 0.5), (individual) =>
    linkFamilies(individual, index.families, context),
  );
  await forEachInChunks(families, scaleProgress(onProgress, 0.5, 0.75), (family) => {
    addFamily(family);
    shareFamilyNotes(family);
  });
  await forEachInChunks(individuals, scaleProgress(onProgress, 0.75, 1), (individual) => {
    assignBurialPosition(individual, index.mapNodesByPlace);
    assignNotes(individual, index.sharedNotes, context);
    totalNotesLength += individual.person.notes?.length ?? 0;
    assertWithinLimit(totalNotesLength, MAX_TOTAL_NOTES_LENGTH, "characters of notes");
  });
  if (!index.hasTrailer) {
    context.addWarning("missingTrailer");
  }
  const people = individuals.map(({ person }) => person);
  const { exportedIds } = index;
  return { people, relations, burials: listBurials(people), warnings: context.listWarnings(), exportedIds };
}

/**
 * Reads a GEDCOM 5.5, 5.5.1 or 7 file into record drafts. Rejects with a `UserFacingError` when `bytes` is another kind
 * of file or exceeds a limit.
 */
export async function readGedcom(
  bytes: Uint8Array,
  newId: () => string,
  onProgress?: ProgressHandler,
): Promise<GedcomContents> {
  assertGedcomSize(bytes.length);
  const encoding = readDeclaredEncoding(bytes);
  const context = new ReadContext(encoding === ANSEL);
  const index: RecordIndex = {
    individuals: new Map(),
    families: new Map(),
    sharedNotes: new Map(),
    mapNodesByPlace: new Map(),
    exportedIds: new Map(),
    hasTrailer: false,
  };
  const parser = createRecordParser({
    onRecord: (record) => addRecord(record, index, newId, context),
    onMalformedLine: () => context.addWarning("malformedLine"),
  });
  for (const { text, progress } of decodeChunks(bytes, encoding)) {
    parser.write(text);
    assertRecordCounts(index);
    await onProgress?.(progress * PARSING_SHARE);
  }
  parser.end();
  assertRecordCounts(index);
  return resolveRecords(index, newId, context, scaleProgress(onProgress, PARSING_SHARE, 1));
}
