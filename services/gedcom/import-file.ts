import {
  assertGedcomSize,
  type GedcomContents,
  matchPeople,
  type MatchResult,
  planImport,
  type ProgressHandler,
  readGedcom,
  scaleProgress,
} from "@/domain/gedcom";
import { UserFacingError } from "@/domain/user-facing-error";
import type { LocalDatabase } from "@/services/database/local-database";
import type { PickedFile } from "@/services/device/sharing";
import { selectFamily } from "@/store/family-selectors";
import { getPeopleDirectoryStore } from "@/store/people-directory";
import { throwIfAborted } from "@/utils/abort";
import { yieldToEventLoop } from "@/utils/event-loop";
import { createFileIdGenerator } from "./file-ids";

/** The longest that the work runs before it lets input and rendering through. */
const TIME_SLICE_MS = 40;
const READING_SHARE = 0.7;
const PLANNING_SHARE = 0.2;

export interface GedcomPreview extends MatchResult {
  readonly contents: GedcomContents;
}

export interface GedcomTaskOptions {
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

function createYieldingHandler({ signal, onProgress }: GedcomTaskOptions): ProgressHandler {
  let sliceStartMs = Date.now();
  return async (fraction) => {
    if (Date.now() - sliceStartMs >= TIME_SLICE_MS) {
      onProgress(fraction);
      await yieldToEventLoop();
      sliceStartMs = Date.now();
    }
    throwIfAborted(signal);
  };
}

/** Reads `file` and compares it with the recorded people. Saves nothing. */
export async function previewGedcom(
  file: PickedFile,
  { records }: LocalDatabase,
  options: GedcomTaskOptions,
): Promise<GedcomPreview> {
  assertGedcomSize(file.sizeBytes);
  const bytes = await file.readBytes().catch((cause: unknown) => {
    throw new UserFacingError("This file could not be opened. Save it to this phone, then choose it again.", { cause });
  });
  const createId = await createFileIdGenerator(bytes);
  const onProgress = createYieldingHandler(options);
  const contents = await readGedcom(bytes, createId, scaleProgress(onProgress, 0, READING_SHARE));
  if (contents.people.length === 0) {
    throw new UserFacingError("This file has no people in it. Export the tree again with everyone selected.");
  }
  const tables = records.getState();
  const { search } = getPeopleDirectoryStore(records).getState();
  const existing = {
    people: tables.people.list(),
    family: selectFamily(tables),
    getRelation: tables.relations.get,
    search,
  };
  return { contents, ...(await matchPeople(contents, existing, scaleProgress(onProgress, READING_SHARE, 1))) };
}

/** Saves `preview` in one commit, merging each of its matches. Resolves to the id of the person to show in the tree. */
export async function saveGedcom(
  preview: GedcomPreview,
  database: LocalDatabase,
  options: GedcomTaskOptions,
): Promise<string> {
  const existing = {
    family: selectFamily(database.records.getState()),
    isRelationDeleted: (id: string): boolean => database.isDeleted("relations", id),
  };
  const onPlanningProgress = scaleProgress(createYieldingHandler(options), 0, PLANNING_SHARE);
  const { people, relations, focusPersonId } = await planImport(
    preview.contents,
    preview,
    existing,
    onPlanningProgress,
  );
  await database.commit(
    { save: { people, relations } },
    { signal: options.signal, onProgress: scaleProgress(options.onProgress, PLANNING_SHARE, 1), isBaseline: true },
  );
  return focusPersonId;
}
