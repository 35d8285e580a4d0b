import { randomUUID } from "node:crypto";
import { DEFAULT_SIMULATOR_STATE } from "@/dev/simulator-state";
import { offsetPosition } from "@/domain/geo";

/** Returns a position relative to where the simulated phone starts. */
export function getPositionAt(eastM, northM) {
  return offsetPosition(DEFAULT_SIMULATOR_STATE.position, eastM, northM);
}

export function buildCemetery(overrides = {}) {
  return {
    id: randomUUID(),
    name: "Oak Hill Cemetery",
    ...getPositionAt(0, 0),
    radiusM: 300,
    isPublic: false,
    ...overrides,
  };
}

export function buildGrave(overrides = {}) {
  return {
    id: randomUUID(),
    ...getPositionAt(0, 0),
    accuracyM: 4,
    createdAt: "2026-01-01T00:00:00.000Z",
    ...overrides,
  };
}

export function buildPhoto(overrides = {}) {
  return { id: randomUUID(), graveId: randomUUID(), sortIndex: 0, width: 900, height: 900, ...overrides };
}

export function buildPerson(overrides = {}) {
  return { id: randomUUID(), givenName: "Ana", familyName: "Reyes", ...overrides };
}

export function buildRelation(kind, fromPerson, toPerson, overrides = {}) {
  return { id: randomUUID(), kind, fromPersonId: fromPerson.id, toPersonId: toPerson.id, ...overrides };
}
