import { range } from "es-toolkit";
import { expect, test } from "vitest";
import { buildGrave, getPositionAt } from "@/test/support/record-builders";
import { buildTrip, createGraveLookup } from "@/test/support/trip-builders";
import { idSchema } from "../records";
import { addStops, findShorterRoute, getTripCemeteryId, resolveCemeteryId, STOP_LIMIT_MESSAGE } from "./planning";
import { getTripProgress } from "./stops";

const graves = range(51).map((index) =>
  buildGrave({ id: `${index}`, cemeteryId: "oak", ...getPositionAt(index * 10, 0) }),
);
const getGrave = createGraveLookup(graves);
const listGraveIds = (trip) => trip.stops.map((stop) => stop.graveId);
const resolveStops = (tripGraves) => getTripProgress(buildTrip(tripGraves), getGrave).pendingStops;

test("an added grave goes where it adds the least distance", () => {
  const trip = buildTrip([graves[9], graves[5], graves[1]]);
  expect(listGraveIds(addStops(trip, [graves[0], graves[7]], getGrave))).toEqual(["9", "7", "5", "1", "0"]);
});

test("an added grave does not replace the next stop", () => {
  expect(listGraveIds(addStops(buildTrip([graves[1], graves[9]]), [graves[0]], getGrave))).toEqual(["1", "0", "9"]);
});

test("a grave can be added to a trip with no stops", () => {
  expect(listGraveIds(addStops(buildTrip(graves, { stops: [] }), [graves[3]], getGrave))).toEqual(["3"]);
});

test("adding a grave that is already a stop changes nothing", () => {
  const trip = buildTrip(graves.slice(0, 3));
  expect(addStops(trip, [graves[1]], getGrave)).toEqual(trip);
});

test("a 51st stop is refused", () => {
  expect(() => addStops(buildTrip(graves.slice(0, 50)), [graves[50]], getGrave)).toThrow(STOP_LIMIT_MESSAGE);
});

test("the stop of an absent grave is kept while the trip has room", () => {
  const trip = addStops(buildTrip(graves.slice(0, 2)), [graves[2]], createGraveLookup(graves.slice(1)));
  expect(listGraveIds(trip)).toEqual(["1", "2", "0"]);
});

test("the stop of an absent grave does not count toward the limit", () => {
  const trip = addStops(buildTrip(graves.slice(0, 50)), [graves[50]], createGraveLookup(graves.slice(1)));
  expect(listGraveIds(trip)).toEqual(range(1, 51).map(String));
});

test("finds a shorter route from the other end", () => {
  expect(findShorterRoute(resolveStops(graves.slice(0, 3)), getPositionAt(30, 0))).toEqual({
    graveIds: ["2", "1", "0"],
    savedDistanceM: expect.closeTo(20),
  });
});

test("finds no shorter route when the order is already the best", () => {
  expect(findShorterRoute(resolveStops(graves.slice(0, 3)), getPositionAt(-10, 0))).toBeNull();
});

test("a trip follows its graves to another cemetery", () => {
  expect(resolveCemeteryId(buildTrip(graves, { cemeteryId: "former" }), resolveStops(graves))).toBe("oak");
});

test("a trip keeps its cemetery when only one grave was moved", () => {
  const [movedStop, otherStop] = resolveStops(graves.slice(0, 2));
  const stops = [{ ...movedStop, grave: { ...movedStop.grave, cemeteryId: "elm" } }, otherStop];
  expect(resolveCemeteryId(buildTrip(graves), stops)).toBe("oak");
});

test("a grave without a cemetery gets a valid cemetery id for its trips", () => {
  expect(idSchema.safeParse(getTripCemeteryId(buildGrave())).success).toBe(true);
});
