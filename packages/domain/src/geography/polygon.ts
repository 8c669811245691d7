import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { minBy, zip } from 'es-toolkit';
import geographicLib from 'geographiclib-geodesic';

import type { Polygon } from '../herd/index.ts';

export interface Coordinates {
  latitude: number;
  longitude: number;
}

export type Vertex = Polygon[number];

const SQUARE_METERS_PER_HECTARE = 10_000;

export function convertToCoordinates([latitude, longitude]: Vertex): Coordinates {
  return { latitude, longitude };
}

/** Measures on the WGS84 ellipsoid. The winding direction of `polygon` does not matter. */
export function measurePolygon(polygon: Polygon): { areaHa: number; perimeterM: number } {
  const accumulator = geographicLib.Geodesic.WGS84.Polygon();
  polygon.forEach(([latitude, longitude]) => accumulator.AddPoint(latitude, longitude));
  const { area = 0, perimeter } = accumulator.Compute(false, true);
  return { areaHa: Math.abs(area) / SQUARE_METERS_PER_HECTARE, perimeterM: perimeter };
}

export function calculateDistanceM(start: Vertex, end: Vertex): number {
  return geographicLib.Geodesic.WGS84.Inverse(...start, ...end).s12 ?? 0;
}

export function isInsidePolygon({ latitude, longitude }: Coordinates, polygon: Polygon): boolean {
  // The test is planar, so it holds with both axes swapped from GeoJSON's order.
  return booleanPointInPolygon([latitude, longitude], {
    type: 'Polygon',
    coordinates: [[...polygon, ...polygon.slice(0, 1)]],
  });
}

/** Of nested polygons, such as a corral inside a pasture, returns the smallest. */
export function findPaddockAt<Paddock extends { polygon: Polygon | null }>(
  paddocks: readonly Paddock[],
  coordinates: Coordinates,
): Paddock | null {
  const candidates = paddocks.filter(
    ({ polygon }) => polygon !== null && isInsidePolygon(coordinates, polygon),
  );
  return minBy(candidates, ({ polygon }) => measurePolygon(polygon ?? []).areaHa) ?? null;
}

/** True when two edges cross, as they do when corners are marked out of order. */
export function isSelfIntersecting(polygon: Polygon): boolean {
  const edges = zip(polygon, [...polygon.slice(1), ...polygon.slice(0, 1)]);
  return edges.some((edge, index) =>
    edges.slice(index + 2).some((other) => isStraddling(edge, other) && isStraddling(other, edge)),
  );
}

/** True when the ends of `edge` are on opposite sides of the line through `start` and `end`. */
function isStraddling(edge: [Vertex, Vertex], [start, end]: [Vertex, Vertex]): boolean {
  const getCrossProduct = (vertex: Vertex): number =>
    (end[0] - start[0]) * (vertex[1] - start[1]) - (end[1] - start[1]) * (vertex[0] - start[0]);
  return getCrossProduct(edge[0]) * getCrossProduct(edge[1]) < 0;
}
