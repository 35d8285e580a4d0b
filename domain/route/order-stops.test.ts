import { mean, range } from "es-toolkit";
import fc from "fast-check";
import { expect, test } from "vitest";
import { getAnnealedLengthM } from "@/scripts/bench/support/reference-routes";
import { LAYOUT_GENERATORS } from "@/scripts/bench/support/route-layouts";
import { getPositionAt } from "@/test/support/record-builders";
import { getDistanceM } from "../geo";
import { createSeededRandom } from "../random";
import { getRouteLengthM } from "./legs";
import { orderStops } from "./order-stops";

const position = fc.tuple(fc.nat(300), fc.nat(300)).map(([eastM, northM]) => getPositionAt(eastM, northM));

function getOptimalLengthM(start, stops) {
  const lengthsM = stops.map(
    (stop, index) => getDistanceM(start, stop) + getOptimalLengthM(stop, stops.toSpliced(index, 1)),
  );
  return stops.length === 0 ? 0 : Math.min(...lengthsM);
}

test("returns each stop object exactly once", () => {
  fc.assert(
    fc.property(fc.array(position, { maxLength: 50, size: "max" }), fc.option(position), (stops, start) => {
      const indexes = orderStops(Object.freeze(stops), start).map((stop) => stops.indexOf(stop));
      expect(indexes.sort((left, right) => left - right)).toEqual(range(stops.length));
    }),
    { numRuns: 40 },
  );
});

test("matches an exhaustive search on up to seven stops", () => {
  fc.assert(
    fc.property(fc.array(position, { maxLength: 7 }), position, (stops, start) => {
      expect(getRouteLengthM([start, ...orderStops(stops, start)])).toBeCloseTo(getOptimalLengthM(start, stops), 1);
    }),
  );
});

test("starts at the first stop when there is no start position", () => {
  const [west, middle, east] = [0, 40, 100].map((eastM) => getPositionAt(eastM, 0));
  expect(orderStops([middle, east, west], null)).toEqual([middle, west, east]);
});

test("returns the same order on every call", () => {
  const stops = LAYOUT_GENERATORS.rows(50, createSeededRandom(1));
  expect(orderStops(stops, null)).toEqual(orderStops(stops, null));
});

test("keeps the order of stops that share one position", () => {
  const stops = range(50).map((id) => ({ id, ...getPositionAt(10, 10) }));
  expect(orderStops(stops, getPositionAt(0, 0))).toEqual(stops);
});

test("orders stops across the antimeridian", () => {
  const [start, first, second, third] = [179.998, 179.9995, -179.9995, -179.998].map((lng) => ({ lat: -16.8, lng }));
  expect(orderStops([third, first, second], start)).toEqual([first, second, third]);
});

test.each(Object.keys(LAYOUT_GENERATORS))(
  "is close to simulated annealing on 50 stops, layout %s",
  (name) => {
    const lengthRatios = range(3).map((seed) => {
      const stops = LAYOUT_GENERATORS[name](50, createSeededRandom(seed));
      return getRouteLengthM(orderStops(stops, null)) / getAnnealedLengthM(stops);
    });
    expect(mean(lengthRatios)).toBeLessThanOrEqual(1.003);
  },
  60_000,
);
