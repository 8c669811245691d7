import { meanBy, orderBy } from 'es-toolkit';
import polylabel from 'polylabel';

import type { Polygon } from '../herd/index.ts';
import { type Coordinates, isInsidePolygon } from './polygon.ts';
import { type Pixel, projectCoordinates, type Size, type Viewport } from './viewport.ts';

export interface LabelAnchor extends Coordinates {
  /** The radius of the largest circle that fits in the polygon. */
  radiusDegrees: number;
}

interface AnchoredLabel extends Size {
  anchor: LabelAnchor;
}

/** About 5 m. */
const ANCHOR_PRECISION_DEGREES = 0.00005;
const LABEL_GAP = 2;
/** A label that is much wider than its polygon would seem to name the neighbors. */
const MAX_LABEL_WIDTH_IN_RADII = 3.5;
/** In order of preference. Each keeps the center of a label inside its polygon. */
const LABEL_OFFSETS_IN_RADII = [0, -0.25, 0.25, -0.5, 0.5, -0.75, 0.75];
const MARKER_SIZE: Size = { width: 18, height: 18 };

/** Prefers the mean of the vertices, because polylabel's point is off center in a long rectangle. */
export function findLabelAnchor(polygon: Polygon): LabelAnchor {
  const pole = polylabel([polygon], ANCHOR_PRECISION_DEGREES);
  const [latitude = 0, longitude = 0] = pole;
  const mean = {
    latitude: meanBy(polygon, (vertex) => vertex[0]),
    longitude: meanBy(polygon, (vertex) => vertex[1]),
  };
  const center = hasClearance(mean, pole.distance / 2, polygon) ? mean : { latitude, longitude };
  return { ...center, radiusDegrees: pole.distance };
}

function hasClearance(center: Coordinates, clearanceDegrees: number, polygon: Polygon): boolean {
  return [-clearanceDegrees, 0, clearanceDegrees].every(
    (offset) =>
      isInsidePolygon({ ...center, latitude: center.latitude + offset }, polygon) &&
      isInsidePolygon({ ...center, longitude: center.longitude + offset }, polygon),
  );
}

/**
 * Returns the labels that are readable in `viewport`, each with the pixel of its center. A label
 * moves up or down to clear `markers`. Of two that would overlap, the larger polygon's stays.
 */
export function layOutLabels<Label extends AnchoredLabel>(
  labels: readonly Label[],
  viewport: Viewport,
  markers: readonly Coordinates[] = [],
): (Label & Pixel)[] {
  const markerBoxes = markers.map((marker) => ({
    ...MARKER_SIZE,
    ...projectCoordinates(viewport, marker),
  }));
  const visibleLabels: (Label & Pixel)[] = [];
  for (const label of orderBy(labels, [({ anchor }) => anchor.radiusDegrees], ['desc'])) {
    const { x, y } = projectCoordinates(viewport, label.anchor);
    const radius = label.anchor.radiusDegrees * viewport.pixelsPerDegreeLatitude;
    const box = LABEL_OFFSETS_IN_RADII.map((offset) => ({
      ...label,
      x,
      y: y + offset * radius,
    })).find((candidate) => !markerBoxes.some((markerBox) => isOverlapping(candidate, markerBox)));
    if (
      box &&
      label.width <= radius * MAX_LABEL_WIDTH_IN_RADII &&
      isOnScreen(box, viewport) &&
      !visibleLabels.some((other) => isOverlapping(box, other))
    ) {
      visibleLabels.push(box);
    }
  }
  return visibleLabels;
}

function isOnScreen({ x, y, width, height }: Pixel & Size, screen: Size): boolean {
  return Math.min(x, screen.width - x) >= width / 2 && Math.min(y, screen.height - y) >= height / 2;
}

function isOverlapping(left: Pixel & Size, right: Pixel & Size): boolean {
  return (
    Math.abs(left.x - right.x) < (left.width + right.width) / 2 + LABEL_GAP &&
    Math.abs(left.y - right.y) < (left.height + right.height) / 2 + LABEL_GAP
  );
}
