import { addHours } from "date-fns/addHours";

export const PROOF_TIMEOUT_HOURS = 48;
const REVIEW_TIMEOUT_HOURS = 72;

export const FAVOR_STATUSES = [
  "open",
  "accepted",
  "proof_submitted",
  "completed",
  "disputed",
  "cancelled",
  "expired",
] as const;
export type FavorStatus = (typeof FAVOR_STATUSES)[number];

/** A visitor is any saved account that is neither party. */
export const FAVOR_ROLES = ["requester", "helper", "visitor"] as const;
export type FavorRole = (typeof FAVOR_ROLES)[number];

export const FAVOR_ACTIONS = ["accept", "release", "submit", "confirm", "report", "cancel"] as const;
export type FavorAction = (typeof FAVOR_ACTIONS)[number];

type TimerEvent = "deadlinePassed" | "proofTimedOut" | "reviewTimedOut";
export type FavorEvent = FavorAction | TimerEvent | "graveDeleted";

/** Every time is in the format of `timestampSchema`, so times compare as strings. */
export interface FavorState {
  status: FavorStatus;
  requesterId: string;
  helperId: string | null;
  deadline: string;
  statusChangedAt: string;
}

interface Transition {
  from: readonly FavorStatus[];
  to: FavorStatus;
  /** Absent when the server raises the event. */
  role?: FavorRole;
}

const TRANSITIONS: Record<FavorEvent, Transition> = {
  accept: { from: ["open"], to: "accepted", role: "visitor" },
  release: { from: ["accepted"], to: "open", role: "helper" },
  submit: { from: ["accepted"], to: "proof_submitted", role: "helper" },
  confirm: { from: ["proof_submitted"], to: "completed", role: "requester" },
  report: { from: ["proof_submitted"], to: "disputed", role: "requester" },
  cancel: { from: ["open"], to: "cancelled", role: "requester" },
  deadlinePassed: { from: ["open", "accepted"], to: "expired" },
  proofTimedOut: { from: ["accepted"], to: "open" },
  reviewTimedOut: { from: ["proof_submitted"], to: "completed" },
  graveDeleted: { from: ["open", "accepted"], to: "cancelled" },
};

export function getFavorRole({ requesterId, helperId }: FavorState, userId: string): FavorRole {
  if (userId === requesterId) {
    return "requester";
  }
  return userId === helperId ? "helper" : "visitor";
}

export function isAllowedForRole(action: FavorAction, role: FavorRole): boolean {
  return TRANSITIONS[action].role === role;
}

export function isAllowedInStatus(event: FavorEvent, status: FavorStatus): boolean {
  return TRANSITIONS[event].from.includes(status);
}

/** An accepted favor can return to open, so both statuses count toward the requester's limit. */
export function isAwaitingProof(status: FavorStatus): boolean {
  return status === "open" || status === "accepted";
}

/** `actorId` is the user who raised `event`, if one did. */
export function applyEvent<Favor extends FavorState>(
  favor: Favor,
  event: FavorEvent,
  occurredAt: string,
  actorId: string | null = null,
): Favor {
  if (!isAllowedInStatus(event, favor.status)) {
    throw new Error(`Event "${event}" is not allowed in status "${favor.status}"`);
  }
  const nextFavor = { ...favor, status: TRANSITIONS[event].to, statusChangedAt: occurredAt };
  if (nextFavor.status === "open") {
    return { ...nextFavor, helperId: null };
  }
  return event === "accept" ? { ...nextFavor, helperId: actorId } : nextFavor;
}

/** Returns the timer that fires first, or `null` when the status is final. */
export function getNextTimer({
  status,
  deadline,
  statusChangedAt,
}: FavorState): { event: TimerEvent; dueAt: string } | null {
  if (status === "proof_submitted") {
    return { event: "reviewTimedOut", dueAt: addHours(statusChangedAt, REVIEW_TIMEOUT_HOURS).toISOString() };
  }
  if (status === "accepted") {
    const dueAt = addHours(statusChangedAt, PROOF_TIMEOUT_HOURS).toISOString();
    if (dueAt < deadline) {
      return { event: "proofTimedOut", dueAt };
    }
  }
  return isAwaitingProof(status) ? { event: "deadlinePassed", dueAt: deadline } : null;
}

/** Fires each timer at its own due time, so the result does not depend on how late or how often this is called. */
export function applyTimers<Favor extends FavorState>(favor: Favor, now: string): Favor {
  const timer = getNextTimer(favor);
  return timer && timer.dueAt <= now ? applyTimers(applyEvent(favor, timer.event, timer.dueAt), now) : favor;
}
