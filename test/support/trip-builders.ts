import { randomUUID } from "node:crypto";
import { buildCemetery, buildGrave, buildPerson, getPositionAt } from "./record-builders";

/** Builds one grave per entry of `{ givenName: [eastM, northM] }`, each holding that member of the Reyes family. */
export function buildCemeteryRecords(offsetsByName) {
  const cemetery = buildCemetery();
  const graves = Object.values(offsetsByName).map(([eastM, northM]) =>
    buildGrave({ cemeteryId: cemetery.id, ...getPositionAt(eastM, northM) }),
  );
  const people = Object.keys(offsetsByName).map((givenName, index) =>
    buildPerson({ givenName, graveId: graves[index].id }),
  );
  return { cemeteries: [cemetery], graves, people };
}

export function buildTrip(graves, overrides = {}) {
  return {
    id: randomUUID(),
    cemeteryId: graves[0].cemeteryId,
    plannedFor: "2027-11-01",
    status: "planned",
    stops: graves.map((grave) => ({ graveId: grave.id, state: "pending" })),
    ...overrides,
  };
}

export function createGraveLookup(graves) {
  return (graveId) => graves.find((grave) => grave.id === graveId);
}
