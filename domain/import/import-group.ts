import { minBy, partition, sortBy } from "es-toolkit";
import { type Coordinates, getDistanceM } from "../geo";
import type { GraveDraft, Pin } from "../grave";
import { type Inscription, mergeInscriptions, subtractPeople } from "../inscription";
import { DEFAULT_CEMETERY_RADIUS_M, MAX_PHOTOS_PER_GRAVE } from "../records";
import { clusterPhotos, getCentroid, GROUP_RADIUS_M } from "./cluster-photos";

export const MAX_IMPORT_PHOTO_COUNT = 5000;

export interface ImportPhoto {
  readonly assetId: string;
  readonly uri: string;
  readonly takenAtMs: number | null;
  readonly position: Coordinates | null;
  /** Absent until recognition has run. */
  readonly inscription?: Inscription;
  /** True when the image could not be decoded. */
  readonly isUnreadable?: boolean;
}

/** One card of the review, or an entry of the Unplaced list while `pin` is `null`. */
export interface ImportGroup extends Pick<GraveDraft, "id" | "pin" | "cemeteryName" | "plotNote"> {
  readonly photos: readonly ImportPhoto[];
  readonly decision: "pending" | "accepted" | "discarded";
  /** The people as the user edited them. While absent, they follow the recognized text. */
  readonly editedPeople?: GraveDraft["people"];
  /** The user's answers, by person id, to whether a recorded person is the one on the stone. */
  readonly linkChoices?: Readonly<Record<string, boolean>>;
  /** The recorded grave that receives the photos and people instead of a new one. */
  readonly targetGrave?: { readonly id: string; readonly photoCount: number };
}

/** The library reports no GPS accuracy, so the grouping radius serves as the estimate. */
function suggestPin(photos: readonly ImportPhoto[]): Pin | null {
  const centroid = getCentroid(photos);
  return centroid && { lat: centroid.lat, lng: centroid.lng, accuracyM: GROUP_RADIUS_M };
}

function createGroup(id: string, photos: readonly ImportPhoto[]): ImportGroup {
  return { id, photos, pin: suggestPin(photos), cemeteryName: null, plotNote: "", decision: "pending" };
}

/** Requires a new confirmation. The pin stays when the user set it or chose a recorded grave beside it. */
function replacePhotos(group: ImportGroup, photos: readonly ImportPhoto[]): ImportGroup {
  const isPinFixed = group.pin && (group.pin.accuracyM === undefined || group.targetGrave);
  return { ...group, photos, pin: isPinFixed ? group.pin : (suggestPin(photos) ?? group.pin), decision: "pending" };
}

export function createImportGroups(photos: readonly ImportPhoto[], newId: () => string): ImportGroup[] {
  const { clusters, unplacedPhotos } = clusterPhotos(photos);
  return [...clusters, ...unplacedPhotos.map((photo) => [photo])].map((members) => createGroup(newId(), members));
}

export function getGroupInscription({ photos }: ImportGroup): Inscription {
  return mergeInscriptions(photos.flatMap(({ inscription }) => inscription ?? []));
}

export function getPhotoLimit({ targetGrave }: ImportGroup): number {
  return Math.max(0, MAX_PHOTOS_PER_GRAVE - (targetGrave?.photoCount ?? 0));
}

export function canAcceptGroup(group: ImportGroup): boolean {
  return group.decision === "pending" && group.pin !== null && group.photos.length <= getPhotoLimit(group);
}

/** Returns `group` unchanged when it is discarded, unplaced or over its photo limit. */
export function acceptGroup(group: ImportGroup): ImportGroup {
  return canAcceptGroup(group) ? { ...group, decision: "accepted" } : group;
}

export function keepPhotos(group: ImportGroup, assetIds: readonly string[]): ImportGroup {
  return replacePhotos(
    group,
    group.photos.filter(({ assetId }) => assetIds.includes(assetId)),
  );
}

/** Moves the photos in `assetIds` to a second group, with the people who appear only on them. */
export function splitGroup(group: ImportGroup, assetIds: readonly string[], newGroupId: string): ImportGroup[] {
  const [movedPhotos, keptPhotos] = partition(group.photos, ({ assetId }) => assetIds.includes(assetId));
  const newGroup = createGroup(newGroupId, movedPhotos);
  const keptGroup = replacePhotos(group, keptPhotos);
  const movedPeople = subtractPeople(getGroupInscription(newGroup).people, getGroupInscription(keptGroup).people);
  const keptPeople = group.editedPeople && subtractPeople(group.editedPeople, movedPeople);
  return [
    { ...keptGroup, editedPeople: keptPeople },
    { ...newGroup, pin: newGroup.pin ?? group.pin, cemeteryName: group.cemeteryName },
  ];
}

/** Sorted by distance from `source`, or by the time between their photos when either has no pin. */
export function listMergeTargets(groups: readonly ImportGroup[], source: ImportGroup): ImportGroup[] {
  const getTimeMs = ({ photos }: ImportGroup): number => photos[0]?.takenAtMs ?? 0;
  const targets = groups.filter(({ id, decision }) => id !== source.id && decision !== "discarded");
  return sortBy(targets, [
    ({ pin }) => (pin && source.pin ? getDistanceM(pin, source.pin) : Infinity),
    (target) => Math.abs(getTimeMs(target) - getTimeMs(source)),
  ]);
}

/** Returns `target` with the photos of `source` and with what the user entered on either. */
export function mergeGroups(
  target: ImportGroup,
  source: ImportGroup,
  targetPeople: GraveDraft["people"],
  sourcePeople: GraveDraft["people"],
): ImportGroup {
  return {
    ...replacePhotos({ ...target, pin: target.pin ?? source.pin }, [...target.photos, ...source.photos]),
    cemeteryName: target.cemeteryName ?? source.cemeteryName,
    plotNote: target.plotNote || source.plotNote,
    editedPeople:
      target.editedPeople || source.editedPeople
        ? [...targetPeople, ...subtractPeople(sourcePeople, targetPeople)]
        : undefined,
    linkChoices: { ...source.linkChoices, ...target.linkChoices },
  };
}

/** Gives the cemetery name of `edited` to each nearby group that had `previousName`, so it is typed only once. */
export function shareCemeteryName(
  groups: readonly ImportGroup[],
  { pin, cemeteryName }: ImportGroup,
  previousName: string | null,
): ImportGroup[] {
  return groups.map((group) => {
    const isNearby = pin && group.pin && getDistanceM(pin, group.pin) <= DEFAULT_CEMETERY_RADIUS_M;
    return isNearby && group.cemeteryName === previousName ? { ...group, cemeteryName } : group;
  });
}

export function isUnread({ inscription, isUnreadable }: ImportPhoto): boolean {
  return !inscription && !isUnreadable;
}

/** Every card gets its first photo read before any card gets its second. */
export function findNextUnreadPhoto(groups: readonly ImportGroup[]): ImportPhoto | undefined {
  const unreadGroups = groups.filter(({ decision, photos }) => decision !== "discarded" && photos.some(isUnread));
  return minBy(unreadGroups, ({ photos }) => photos.findIndex(isUnread))?.photos.find(isUnread);
}
