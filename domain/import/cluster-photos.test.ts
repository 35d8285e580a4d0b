import { minBy, range } from "es-toolkit";
import fc from "fast-check";
import { expect, test } from "vitest";
import { getDistanceM, offsetPosition } from "../geo";
import { createSeededRandom } from "../random";
import { clusterPhotos, getCentroid } from "./cluster-photos";

const ORIGIN = { lat: 48.86, lng: 2.39 };

/** Clusters photos taken in the given order at `eastMeters` from the origin. */
function clusterOffsets(eastMeters) {
  const photos = eastMeters.map((eastM, takenAtMs) => ({
    eastM,
    takenAtMs,
    position: offsetPosition(ORIGIN, eastM, 0),
  }));
  return clusterPhotos(photos).clusters.map((cluster) => cluster.map(({ eastM }) => eastM));
}

function clusterByLinearScan(photos) {
  const clusters = [];
  for (const photo of photos) {
    const getCentroidDistanceM = (cluster) => getDistanceM(getCentroid(cluster), photo.position);
    const nearest = minBy(clusters, getCentroidDistanceM);
    if (nearest && getCentroidDistanceM(nearest) <= 8) {
      nearest.push(photo);
    } else {
      clusters.push([photo]);
    }
  }
  return clusters;
}

test.each([
  [7.9, 1],
  [8.1, 2],
])("photos %d m apart form %d cluster(s)", (distanceM, clusterCount) => {
  expect(clusterOffsets([0, distanceM])).toHaveLength(clusterCount);
});

test("measures from the centroid, not from the first or the previous photo", () => {
  expect(clusterOffsets([0, 7, 11, 15])).toEqual([[0, 7, 11], [15]]);
});

test("a later visit joins the earlier cluster", () => {
  expect(clusterOffsets([0, 40, 1])).toEqual([[0, 1], [40]]);
});

test("sorts by time, with undated photos last", () => {
  const photos = [null, 2, 1].map((takenAtMs) => ({ takenAtMs, position: ORIGIN }));
  expect(clusterPhotos(photos).clusters[0].map(({ takenAtMs }) => takenAtMs)).toEqual([1, 2, null]);
});

test.each([null, { lat: 0, lng: 0 }, { lat: NaN, lng: 2 }, { lat: 91, lng: 2 }])("leaves %j unplaced", (position) => {
  const photo = { takenAtMs: 1, position };
  expect(clusterPhotos([photo])).toEqual({ clusters: [], unplacedPhotos: [photo] });
});

test("equals a linear scan, also at the antimeridian and near a pole", () => {
  const origin = fc.constantFrom(ORIGIN, { lat: -16.8, lng: 180 }, { lat: 89.9, lng: 10 });
  fc.assert(
    fc.property(origin, fc.integer(), (center, seed) => {
      // Continuous offsets avoid exact ties between two centroids.
      const random = createSeededRandom(seed);
      const photos = range(30).map((takenAtMs) => ({
        takenAtMs,
        position: offsetPosition(center, random() * 60 - 30, random() * 60 - 30),
      }));
      expect(clusterPhotos(photos).clusters).toEqual(clusterByLinearScan(photos));
    }),
  );
});
