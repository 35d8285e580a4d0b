import type { Point, Rectangle } from "@/domain/family/tree-layout";

/** A point of the tree appears on the screen at `point * scale + (x, y)`. */
export interface Camera extends Point {
  readonly scale: number;
}

export interface Scene {
  /** In the tree's coordinates. */
  readonly bounds: Rectangle;
  readonly focus: Point;
  /** The part of the view that no control covers, in screen coordinates. */
  readonly frame: Rectangle;
}

export const TRANSITION_DURATION_MS = 320;
/** Below this scale, names are unreadable and cards are too small to tap. */
export const OVERVIEW_SCALE = 0.4;
const READING_SCALE = 0.95;
/** The tree opens this small only if all of it then fits. */
const MIN_OPENING_SCALE = 0.78;
const MAX_FIT_SCALE = 1.1;
const MAX_SCALE = 2;
/** Leaves room for the badges that extend beyond a card. */
const MARGIN = { x: 10, y: 26 };
/** Panning stops while this much of the tree's bounds is still in the frame. */
const MIN_VISIBLE_LENGTH = 100;

// es-toolkit's `clamp` is not a worklet, so the UI thread cannot call it.
function clampValue(value: number, [min, max]: readonly [number, number]): number {
  "worklet";
  return Math.min(Math.max(value, min), max);
}

export function getCenter({ x, y, width, height }: Rectangle): Point {
  "worklet";
  return { x: x + width / 2, y: y + height / 2 };
}

export function toTreePoint(camera: Camera, screenPoint: Point): Point {
  "worklet";
  return { x: (screenPoint.x - camera.x) / camera.scale, y: (screenPoint.y - camera.y) / camera.scale };
}

function getFitScale({ bounds, frame }: Scene): number {
  "worklet";
  const widthScale = frame.width / (bounds.width + 2 * MARGIN.x);
  return Math.min(widthScale, frame.height / (bounds.height + 2 * MARGIN.y), MAX_FIT_SCALE);
}

export function getPanRanges({ bounds, frame }: Scene, scale: number): Record<"x" | "y", [number, number]> {
  "worklet";
  const getRange = (axis: "x" | "y", size: "width" | "height"): [number, number] => {
    const visibleLength = Math.min(MIN_VISIBLE_LENGTH, frame[size] / 2);
    return [
      frame[axis] + visibleLength - (bounds[axis] + bounds[size]) * scale,
      frame[axis] + frame[size] - visibleLength - bounds[axis] * scale,
    ];
  };
  return { x: getRange("x", "width"), y: getRange("y", "height") };
}

export function panCamera(scene: Scene, { x, y, scale }: Camera, delta: Point): Camera {
  "worklet";
  const ranges = getPanRanges(scene, scale);
  return { x: clampValue(x + delta.x, ranges.x), y: clampValue(y + delta.y, ranges.y), scale };
}

/** Zooms by `factor`, keeping the part of the tree at `screenPoint` in position. */
export function zoomCamera(scene: Scene, camera: Camera, factor: number, screenPoint: Point): Camera {
  "worklet";
  const scale = clampValue(camera.scale * factor, [Math.min(getFitScale(scene), OVERVIEW_SCALE), MAX_SCALE]);
  const treePoint = toTreePoint(camera, screenPoint);
  return panCamera(scene, { x: -treePoint.x * scale, y: -treePoint.y * scale, scale }, screenPoint);
}

function centerCamera({ frame }: Scene, treePoint: Point, scale: number): Camera {
  const frameCenter = getCenter(frame);
  return { x: frameCenter.x - treePoint.x * scale, y: frameCenter.y - treePoint.y * scale, scale };
}

export function getFitCamera(scene: Scene): Camera {
  return centerCamera(scene, getCenter(scene.bounds), getFitScale(scene));
}

function getOpeningScale(scene: Scene): number {
  const fitScale = getFitScale(scene);
  return fitScale >= MIN_OPENING_SCALE ? fitScale : READING_SCALE;
}

/** Centers the focus, then shifts so that no side of the frame is empty while the tree overflows the other. */
export function getFocusCamera(scene: Scene, scale = getOpeningScale(scene)): Camera {
  const { bounds, focus, frame } = scene;
  const getCoordinate = (axis: "x" | "y", size: "width" | "height"): number => {
    const overflow = Math.max(bounds[size] / 2 + MARGIN[axis] - frame[size] / scale / 2, 0);
    const center = getCenter(bounds)[axis];
    return clampValue(focus[axis], [center - overflow, center + overflow]);
  };
  return centerCamera(scene, { x: getCoordinate("x", "width"), y: getCoordinate("y", "height") }, scale);
}
