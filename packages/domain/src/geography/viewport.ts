import type { Coordinates } from './polygon.ts';

export interface Size {
  width: number;
  height: number;
}

/** Pixels from the top left corner of the map. */
export interface Pixel {
  x: number;
  y: number;
}

export interface Bounds {
  north: number;
  south: number;
  east: number;
  west: number;
}

/** An equirectangular view with north up. At the size of a farm its distortion is not visible. */
export interface Viewport extends Size {
  center: Coordinates;
  pixelsPerDegreeLatitude: number;
  pixelsPerDegreeLongitude: number;
}

/** About 110 m, so that a single point or a corral is shown with its surroundings. */
const MIN_SPAN_DEGREES = 0.001;

export function getBounds(points: readonly Coordinates[]): Bounds {
  return points.reduce<Bounds>(
    (bounds, { latitude, longitude }) => ({
      north: Math.max(bounds.north, latitude),
      south: Math.min(bounds.south, latitude),
      east: Math.max(bounds.east, longitude),
      west: Math.min(bounds.west, longitude),
    }),
    { north: -90, south: 90, east: -180, west: 180 },
  );
}

export function fitViewport(bounds: Bounds, { width, height }: Size, padding: number): Viewport {
  const { north, south, east, west } = bounds;
  const center = { latitude: (north + south) / 2, longitude: (east + west) / 2 };
  const longitudeScale = Math.cos((center.latitude * Math.PI) / 180);
  const pixelsPerDegreeLatitude = Math.min(
    (height - 2 * padding) / Math.max(north - south, MIN_SPAN_DEGREES),
    (width - 2 * padding) / Math.max((east - west) * longitudeScale, MIN_SPAN_DEGREES),
  );
  return {
    width,
    height,
    center,
    pixelsPerDegreeLatitude,
    pixelsPerDegreeLongitude: pixelsPerDegreeLatitude * longitudeScale,
  };
}

export function projectCoordinates(
  viewport: Viewport,
  { latitude, longitude }: Coordinates,
): Pixel {
  const { width, height, center } = viewport;
  return {
    x: width / 2 + (longitude - center.longitude) * viewport.pixelsPerDegreeLongitude,
    y: height / 2 - (latitude - center.latitude) * viewport.pixelsPerDegreeLatitude,
  };
}

export function unprojectPixel(viewport: Viewport, { x, y }: Pixel): Coordinates {
  const { width, height, center } = viewport;
  return {
    latitude: center.latitude - (y - height / 2) / viewport.pixelsPerDegreeLatitude,
    longitude: center.longitude + (x - width / 2) / viewport.pixelsPerDegreeLongitude,
  };
}

/** Moves the map's content by `offset`. */
export function panViewport(viewport: Viewport, offset: Pixel): Viewport {
  const centerPixel = { x: viewport.width / 2 - offset.x, y: viewport.height / 2 - offset.y };
  return { ...viewport, center: unprojectPixel(viewport, centerPixel) };
}

/** The coordinates under `focus` stay under it. */
export function zoomViewport(viewport: Viewport, factor: number, focus: Pixel): Viewport {
  const zoomedViewport = {
    ...viewport,
    pixelsPerDegreeLatitude: viewport.pixelsPerDegreeLatitude * factor,
    pixelsPerDegreeLongitude: viewport.pixelsPerDegreeLongitude * factor,
  };
  const { x, y } = projectCoordinates(zoomedViewport, unprojectPixel(viewport, focus));
  return panViewport(zoomedViewport, { x: focus.x - x, y: focus.y - y });
}
