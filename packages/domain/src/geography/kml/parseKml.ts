import { kml } from '@tmcw/togeojson';
import { type Document, DOMParser } from '@xmldom/xmldom';
import { isEqual, noop, sumBy } from 'es-toolkit';

import { RuleError } from '../../errors/index.ts';
import { MAX_POLYGON_POINT_COUNT, paddockTable, type Polygon } from '../../herd/index.ts';
import { roundToDecimals } from '../../numbers/index.ts';
import { nameSchema, normalizeText } from '../../text/index.ts';
import { measurePolygon, type Vertex } from '../polygon.ts';

export const MAX_BOUNDARY_COUNT = 2000;

export interface Boundary {
  name: string;
  polygon: Polygon;
  /** Excludes the holes of the shape, which `polygon` does not keep. */
  areaHa: number;
}

export interface RejectedBoundary {
  name: string;
  reason: 'invalidName' | 'invalidShape' | 'tooManyPoints';
}

export interface ParsedKml {
  boundaries: Boundary[];
  rejected: RejectedBoundary[];
}

type Geometry = ReturnType<typeof kml>['features'][number]['geometry'];
/** `[longitude, latitude]` positions. A shape is its outer ring followed by its holes. */
type Ring = number[][];

/** About 1 cm. */
const COORDINATE_DECIMAL_COUNT = 7;
/** Each element takes over 1 kB of memory once parsed. */
const MAX_ELEMENT_COUNT = 150_000;

/** Reads each polygon and closed path. A repeated name gets a suffix: `Pasto`, `Pasto (2)`. */
export function parseKml(text: string, defaultName: string): ParsedKml {
  const shapes = kml(parseDocument(text))
    .features.filter(({ properties }) => properties?.['@geometry-type'] !== 'groundoverlay')
    .flatMap(({ geometry, properties }) => {
      const name = String(properties?.name ?? '').trim() || defaultName;
      return listShapes(geometry).map((rings) => ({ name, rings }));
    });
  if (shapes.length === 0) {
    throw new RuleError('kml_without_polygons');
  }
  if (shapes.length > MAX_BOUNDARY_COUNT) {
    throw new RuleError('kml_too_many_polygons', { maxCount: MAX_BOUNDARY_COUNT });
  }

  const result: ParsedKml = { boundaries: [], rejected: [] };
  const getUniqueName = createNameAllocator(shapes.map(({ name }) => name));
  for (const { name, rings } of shapes) {
    const boundary = createBoundary(getUniqueName(name), rings);
    const reason = findRejectionReason(boundary);
    if (reason) {
      result.rejected.push({ name: boundary.name, reason });
    } else {
      result.boundaries.push(boundary);
    }
  }
  return result;
}

function parseDocument(text: string): Document {
  if (text.split(/<[^/]/, MAX_ELEMENT_COUNT + 1).length > MAX_ELEMENT_COUNT) {
    throw new RuleError('kml_too_many_elements', { maxCount: MAX_ELEMENT_COUNT });
  }
  let document: Document;
  try {
    // Recoverable errors, such as a bare `&` in a description, are ignored. A fatal one throws.
    document = new DOMParser({ onError: noop }).parseFromString(text.trim(), 'text/xml');
  } catch {
    throw new RuleError('kml_invalid');
  }
  if (document.documentElement?.localName !== 'kml') {
    throw new RuleError('kml_invalid');
  }
  // Google Earth accepts spaces around commas, which togeojson reads as the end of a position.
  for (const element of Array.from(document.getElementsByTagName('coordinates'))) {
    const values = (element.textContent ?? '').split(',');
    element.textContent = values.map((value) => value.trim()).join(',');
  }
  return document;
}

function listShapes(geometry: Geometry): Ring[][] {
  switch (geometry?.type) {
    case 'Polygon':
      return [geometry.coordinates];
    case 'LineString':
      return isClosed(geometry.coordinates) ? [[geometry.coordinates]] : [];
    case 'GeometryCollection':
      return geometry.geometries.flatMap(listShapes);
    default:
      return [];
  }
}

function isClosed(ring: Ring): boolean {
  return isEqual(ring[0]?.slice(0, 2), ring.at(-1)?.slice(0, 2));
}

/** A suffixed name never takes one of `reservedNames`. */
function createNameAllocator(reservedNames: string[]): (name: string) => string {
  const reservedKeys = new Set(reservedNames.map(normalizeText));
  const lastSuffixes = new Map<string, number>();
  return (name) => {
    const key = normalizeText(name);
    let suffix = (lastSuffixes.get(key) ?? 0) + 1;
    while (suffix > 1 && reservedKeys.has(`${key} (${suffix})`)) {
      suffix += 1;
    }
    lastSuffixes.set(key, suffix);
    return suffix === 1 ? name : `${name} (${suffix})`;
  };
}

function createBoundary(name: string, rings: Ring[]): Boundary {
  const [polygon = [], ...holes] = rings.map(convertToPolygon);
  const holeAreaHa = sumBy(holes, (hole) => measurePolygon(hole).areaHa);
  return { name, polygon, areaHa: roundToDecimals(measurePolygon(polygon).areaHa - holeAreaHa, 3) };
}

/** Drops each vertex that equals the next one, which includes the one that closes the ring. */
function convertToPolygon(ring: Ring): Polygon {
  return ring
    .map(([longitude = NaN, latitude = NaN]): Vertex => [
      roundToDecimals(latitude, COORDINATE_DECIMAL_COUNT),
      roundToDecimals(longitude, COORDINATE_DECIMAL_COUNT),
    ])
    .filter((vertex, index, vertices) => !isEqual(vertex, vertices[(index + 1) % vertices.length]));
}

function findRejectionReason(boundary: Boundary): RejectedBoundary['reason'] | null {
  if (!nameSchema.safeParse(boundary.name).success) {
    return 'invalidName';
  }
  if (boundary.polygon.length > MAX_POLYGON_POINT_COUNT) {
    return 'tooManyPoints';
  }
  return paddockTable.fields.safeParse(boundary).success ? null : 'invalidShape';
}
