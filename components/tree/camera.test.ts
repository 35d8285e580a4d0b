import { expect, test } from "vitest";
import { getCenter, getFitCamera, getFocusCamera, panCamera, toTreePoint, zoomCamera } from "./camera";

const frame = { x: 0, y: 40, width: 390, height: 520 };
const focus = { x: 0, y: 0 };
const largeScene = { frame, focus, bounds: { x: -5000, y: -700, width: 12_000, height: 1400 } };

function isInFrame({ x, y, scale }, bounds) {
  return (
    x + bounds.x * scale >= frame.x &&
    y + bounds.y * scale >= frame.y &&
    x + (bounds.x + bounds.width) * scale <= frame.x + frame.width &&
    y + (bounds.y + bounds.height) * scale <= frame.y + frame.height
  );
}

test("opens a small tree whole", () => {
  const bounds = { x: -400, y: -300, width: 460, height: 400 };
  expect(isInFrame(getFocusCamera({ frame, focus, bounds }), bounds)).toBe(true);
});

test("opens a large tree at a readable size", () => {
  expect(getFocusCamera(largeScene).scale).toBeGreaterThan(0.9);
});

test("opens a large tree centered on the focus", () => {
  expect(toTreePoint(getFocusCamera(largeScene), getCenter(frame))).toEqual(focus);
});

test("fits a large tree in the frame", () => {
  expect(isInFrame(getFitCamera(largeScene), largeScene.bounds)).toBe(true);
});

test("keeps the point under the fingers in position while zooming", () => {
  const camera = { x: 100, y: 200, scale: 1 };
  const screenPoint = { x: 300, y: 120 };
  expect(toTreePoint(zoomCamera(largeScene, camera, 1.5, screenPoint), screenPoint)).toEqual(
    toTreePoint(camera, screenPoint),
  );
});

test("zooms out no further than the whole tree", () => {
  expect(zoomCamera(largeScene, getFocusCamera(largeScene), 0, focus).scale).toBe(getFitCamera(largeScene).scale);
});

test("does not pan the tree out of the frame", () => {
  const camera = panCamera(largeScene, { x: 0, y: 0, scale: 1 }, { x: 1e6, y: 0 });
  expect(camera.x + largeScene.bounds.x).toBeLessThan(frame.width);
});
