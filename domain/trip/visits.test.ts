import { expect, test } from "vitest";
import { buildGrave } from "@/test/support/record-builders";
import { buildTrip, createGraveLookup } from "@/test/support/trip-builders";
import { getLocalDate } from "./dates";
import { getTripProgress } from "./stops";
import { closeStop, endVisit, getLastVisitedAt, recordDirectVisit, resumeAtStop } from "./visits";

const VISITED_AT = "2027-11-01T12:00:00.000Z";
const YEAR_EARLIER = "2026-11-01T12:00:00.000Z";

const graves = ["a", "b", "c"].map((id) => buildGrave({ id, cemeteryId: "oak" }));
const getGrave = createGraveLookup(graves);
const activeTrip = buildTrip(graves, { status: "active" });
const listStates = (trip) => trip.stops.map((stop) => `${stop.graveId} ${stop.state}`);
const visitStop = (trip, graveId) => closeStop(trip, { graveId, state: "visited", visitedAt: VISITED_AT }, getGrave);
const visitDirectly = (trips, grave) =>
  recordDirectVisit(trips, { grave, visitedAt: VISITED_AT, newTripId: "new" }, getGrave);
const buildDoneTrip = (graveId, visitedAt) =>
  buildTrip(graves, { status: "done", stops: [{ graveId, state: "visited", visitedAt }] });

test("stops are stored in the order in which they were closed", () => {
  expect(listStates(["c", "a"].reduce(visitStop, activeTrip))).toEqual(["c visited", "a visited", "b pending"]);
});

test("closing the last stop completes the trip", () => {
  expect(["a", "b"].reduce(visitStop, activeTrip).status).toBe("active");
  expect(["a", "b", "c"].reduce(visitStop, activeTrip).status).toBe("done");
});

test("resuming at the last stop undoes the completion", () => {
  const trip = ["a", "b"].reduce(visitStop, activeTrip);
  expect(resumeAtStop(visitStop(trip, "c"), "c")).toEqual(trip);
});

test("ending a visit skips the remaining stops", () => {
  expect(listStates(endVisit(visitStop(activeTrip, "a")))).toEqual(["a visited", "b skipped", "c skipped"]);
});

test("the next stop passes over a deleted grave", () => {
  expect(getTripProgress(activeTrip, createGraveLookup(graves.slice(1))).pendingStops[0].graveId).toBe("b");
});

test("a visit is done when its remaining graves are deleted", () => {
  expect(getTripProgress(visitStop(activeTrip, "a"), createGraveLookup(graves.slice(0, 1))).status).toBe("done");
});

test("a direct visit closes the stop of an active trip", () => {
  expect(listStates(visitDirectly([activeTrip], graves[1]))).toEqual(["b visited", "a pending", "c pending"]);
});

test("a direct visit joins the same day's completed trip", () => {
  expect(listStates(visitDirectly([buildDoneTrip("a", VISITED_AT)], graves[1]))).toEqual(["a visited", "b visited"]);
});

test("a direct visit changes neither a planned trip nor an earlier one", () => {
  expect(visitDirectly([buildTrip(graves), buildDoneTrip("a", YEAR_EARLIER)], graves[0])).toEqual({
    id: "new",
    cemeteryId: "oak",
    plannedFor: getLocalDate(VISITED_AT),
    status: "done",
    stops: [{ graveId: "a", state: "visited", visitedAt: VISITED_AT }],
  });
});

test("the last visit is the latest arrival on any trip", () => {
  expect(getLastVisitedAt([buildDoneTrip("a", VISITED_AT), buildDoneTrip("a", YEAR_EARLIER)], "a")).toBe(VISITED_AT);
});

test("a skipped stop is not a visit", () => {
  expect(getLastVisitedAt([endVisit(visitStop(activeTrip, "a"))], "b")).toBeUndefined();
});
