import { clamp } from "es-toolkit";
import { type Coordinates, METERS_PER_DEGREE, RADIANS_PER_DEGREE, wrapDegrees } from "../geo";

export interface MapCamera {
  readonly center: Coordinates;
  readonly zoom: number;
}

/** A camera and the size, in points, of the view that shows it. */
export interface Viewport extends MapCamera {
  readonly width: number;
  readonly height: number;
}

/** The size of a map view and the heights of the overlays that cover its top and bottom. */
export interface MapFrame {
  readonly width: number;
  readonly height: number;
  readonly topInset: number;
  readonly bottomInset: number;
}

export type BoundingBox = [west: number, south: number, east: number, north: number];

export const MAX_ZOOM = 22;
const WORLD_CAMERA: MapCamera = { center: { lat: 35, lng: -20 }, zoom: 1 };
const TILE_SIZE = 512;
const MAX_MERCATOR_LATITUDE = 85;
const FIT_PADDING = 48;

/** Web Mercator northing, scaled to the same unit as degrees of longitude. */
function projectLatitude(lat: number): number {
  const radians = clamp(lat, -MAX_MERCATOR_LATITUDE, MAX_MERCATOR_LATITUDE) * RADIANS_PER_DEGREE;
  return Math.asinh(Math.tan(radians)) / RADIANS_PER_DEGREE;
}

function unprojectLatitude(northing: number): number {
  return Math.atan(Math.sinh(northing * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

function getDegreesPerPoint(zoom: number): number {
  return 360 / (TILE_SIZE * 2 ** zoom);
}

export function getMetersPerPoint({ center, zoom }: MapCamera): number {
  return getDegreesPerPoint(zoom) * METERS_PER_DEGREE * Math.cos(center.lat * RADIANS_PER_DEGREE);
}

/** `scale` 1 returns the visible area; a larger value adds a margin around it. */
export function getBoundingBox({ center, zoom, width, height }: Viewport, scale: number): BoundingBox {
  const halfWidth = (getDegreesPerPoint(zoom) * width * scale) / 2;
  const halfHeight = (getDegreesPerPoint(zoom) * height * scale) / 2;
  const northing = projectLatitude(center.lat);
  return [
    center.lng - halfWidth,
    unprojectLatitude(northing - halfHeight),
    center.lng + halfWidth,
    unprojectLatitude(northing + halfHeight),
  ];
}

/** Returns the camera that shows all `positions` in the uncovered part of `frame`. */
export function fitCamera(positions: readonly Coordinates[], frame: MapFrame, maxZoom: number): MapCamera {
  if (positions.length === 0) {
    return WORLD_CAMERA;
  }
  // Longitudes are relative to the first position, so a set that spans the antimeridian stays compact.
  const originLng = positions[0].lng;
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { lat, lng } of positions) {
    const easting = wrapDegrees(lng - originLng);
    const northing = projectLatitude(lat);
    west = Math.min(west, easting);
    east = Math.max(east, easting);
    south = Math.min(south, northing);
    north = Math.max(north, northing);
  }
  const usableWidth = Math.max(frame.width - 2 * FIT_PADDING, FIT_PADDING);
  const usableHeight = Math.max(frame.height - frame.topInset - frame.bottomInset - 2 * FIT_PADDING, FIT_PADDING);
  const degreesPerPoint = Math.max((east - west) / usableWidth, (north - south) / usableHeight);
  const zoom = clamp(Math.log2(getDegreesPerPoint(0) / degreesPerPoint), 0, maxZoom);
  const insetShift = (getDegreesPerPoint(zoom) * (frame.topInset - frame.bottomInset)) / 2;
  return {
    center: {
      lat: unprojectLatitude((north + south) / 2 + insetShift),
      lng: wrapDegrees(originLng + (east + west) / 2),
    },
    zoom,
  };
}

/** Returns the longest round distance (1, 2 or 5 times a power of ten) that fits in 100 points. */
export function getScaleDistanceM(camera: MapCamera): number {
  const maxDistanceM = getMetersPerPoint(camera) * 100;
  const magnitude = 10 ** Math.floor(Math.log10(maxDistanceM));
  return magnitude * ([5, 2].find((factor) => factor * magnitude <= maxDistanceM) ?? 1);
}

export function isInViewport({ lat, lng }: Coordinates, viewport: Viewport): boolean {
  const [west, south, east, north] = getBoundingBox(viewport, 1);
  return lat >= south && lat <= north && Math.abs(wrapDegrees(lng - viewport.center.lng)) <= (east - west) / 2;
}

/** Returns the zoom at which `radiusM` around `center` is drawn `radiusPoints` long. */
export function getZoomForRadius(center: Coordinates, radiusM: number, radiusPoints: number): number {
  return Math.log2((getMetersPerPoint({ center, zoom: 0 }) * radiusPoints) / radiusM);
}
