import { range } from "es-toolkit";
import type { MultiLineString, MultiPolygon, Position } from "geojson";
import { type Coordinates, getLongitudeSpan, METERS_PER_DEGREE } from "../geo";
import { getBoundingBox, getScaleDistanceM, type Viewport } from "./viewport";

const CIRCLE_SEGMENT_COUNT = 64;
/** The grid extends past the viewport, so it covers a pan until the next update. */
const GRID_EXTENT_SCALE = 3;

export function toLngLat({ lat, lng }: Coordinates): [number, number] {
  return [lng, lat];
}

export function fromLngLat([lng, lat]: Position): Coordinates {
  return { lat, lng };
}

export function createCircles(circles: readonly (Coordinates & { radiusM: number })[]): MultiPolygon {
  return {
    type: "MultiPolygon",
    coordinates: circles.map(({ lat, lng, radiusM }) => [
      range(CIRCLE_SEGMENT_COUNT + 1).map((index) => {
        const angle = (2 * Math.PI * (index % CIRCLE_SEGMENT_COUNT)) / CIRCLE_SEGMENT_COUNT;
        return [
          lng + getLongitudeSpan(radiusM * Math.cos(angle), lat),
          lat + (radiusM * Math.sin(angle)) / METERS_PER_DEGREE,
        ];
      }),
    ]),
  };
}

/** A square grid whose cell is as long as the scale bar. */
export function createGrid(viewport: Viewport): MultiLineString {
  const [west, south, east, north] = getBoundingBox(viewport, GRID_EXTENT_SCALE);
  const cellSizeM = getScaleDistanceM(viewport);
  const latStep = cellSizeM / METERS_PER_DEGREE;
  // The rounded latitude keeps the vertical lines fixed while the camera pans north or south.
  const lngStep = getLongitudeSpan(cellSizeM, Math.round(viewport.center.lat));
  const parallels = range(Math.ceil(south / latStep), Math.ceil(north / latStep)).map((index) => [
    [west, index * latStep],
    [east, index * latStep],
  ]);
  const meridians = range(Math.ceil(west / lngStep), Math.ceil(east / lngStep)).map((index) => [
    [index * lngStep, south],
    [index * lngStep, north],
  ]);
  return { type: "MultiLineString", coordinates: [...parallels, ...meridians] };
}
