import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { minBy } from 'es-toolkit';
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
