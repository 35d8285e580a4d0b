import fc from "fast-check";
import { expect, test } from "vitest";
import { fitCamera, isInViewport } from "./viewport";

const FRAME = { width: 390, height: 844, topInset: 130, bottomInset: 100 };

test("the fitted camera shows every position", () => {
  const positions = fc.record({
    lat: fc.double({ min: -70, max: 70, noNaN: true }),
    lng: fc.double({ min: -80, max: 80, noNaN: true }),
  });
  fc.assert(
    fc.property(fc.array(positions, { minLength: 1 }), (list) => {
      const viewport = { ...FRAME, ...fitCamera(list, FRAME, 18) };
      expect(list.filter((position) => !isInViewport(position, viewport))).toEqual([]);
    }),
  );
});

test("positions on both sides of the antimeridian are fitted closely", () => {
  expect(
    fitCamera(
      [
        { lat: -16.8, lng: 179.999 },
        { lat: -16.8, lng: -179.999 },
      ],
      FRAME,
      18,
    ).zoom,
  ).toBeGreaterThan(16);
});
