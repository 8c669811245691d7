import type { Bounds, Coordinates, LabelAnchor, Size } from '@aboio/domain/geography';
import type { Polygon } from '@aboio/domain/herd';
import type { ReactElement } from 'react';

export interface MapShape {
  id: string;
  polygon: Polygon;
  /** An opaque `#rrggbb` color. */
  fillColor: string;
  isSelected?: boolean;
}

export interface MapLabel extends Size {
  id: string;
  text: string;
  anchor: LabelAnchor;
}

export interface MapMarker extends Coordinates {
  id: string;
  accessibilityLabel: string;
  /** Drawn centered on the coordinates. */
  element: ReactElement;
  onPress?: () => void;
}

/** The offline map takes the same props. */
export interface SatelliteMapProps {
  /** The area that is shown first. */
  bounds: Bounds;
  shapes: readonly MapShape[];
  labels: readonly MapLabel[];
  markers: readonly MapMarker[];
  onPress?: (coordinates: Coordinates) => void;
}
