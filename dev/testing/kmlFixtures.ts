import type { Polygon } from '@aboio/domain/herd';

/** Returns a square with sides of 0.01 degrees, of 115.54 ha. Each `index` is one further east. */
export function createSquare(index = 0): Polygon {
  const [west, east] = [(index - 5400) / 100, (index - 5399) / 100];
  return [
    [-20.42, west],
    [-20.42, east],
    [-20.43, east],
    [-20.43, west],
  ];
}

export function createRingXml(polygon: Polygon): string {
  const positions = [...polygon, ...polygon.slice(0, 1)].map(
    ([latitude, longitude]) => `${longitude},${latitude},0`,
  );
  return `<LinearRing><coordinates>${positions.join(' ')}</coordinates></LinearRing>`;
}

export function createPolygonXml(polygon: Polygon): string {
  return `<Polygon><outerBoundaryIs>${createRingXml(polygon)}</outerBoundaryIs></Polygon>`;
}

export function createKml(placemarks: [name: string, geometryXml: string][]): string {
  const elements = placemarks.map(
    ([name, geometryXml]) => `<Placemark><name>${name}</name>${geometryXml}</Placemark>`,
  );
  return `<?xml version="1.0"?>
    <kml xmlns="http://www.opengis.net/kml/2.2"><Document>${elements.join('')}</Document></kml>`;
}

/** Returns a map of adjacent squares. */
export function createFarmKml(...names: string[]): string {
  return createKml(names.map((name, index) => [name, createPolygonXml(createSquare(index))]));
}
