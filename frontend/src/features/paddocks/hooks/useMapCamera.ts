import {
  type Bounds,
  panViewport,
  type Pixel,
  type Viewport,
  zoomViewport,
} from '@aboio/domain/geography';
import { clamp } from 'es-toolkit';
import { useState } from 'react';

/** About 20 cm to a pixel. */
const MAX_PIXELS_PER_DEGREE = 550_000;

interface MapCamera {
  viewport: Viewport;
  panBy: (offset: Pixel) => void;
  /** `focus` defaults to the center of the map. */
  zoomBy: (factor: number, focus?: Pixel) => void;
  resetCamera: () => void;
}

/** The center stays inside `bounds`, and the map never gets smaller than `fittedViewport`. */
export function useMapCamera(fittedViewport: Viewport, bounds: Bounds): MapCamera {
  const [movedViewport, setMovedViewport] = useState<Viewport | null>(null);
  const { width, height } = fittedViewport;

  function moveCamera(getNextViewport: (viewport: Viewport) => Viewport): void {
    setMovedViewport((previous) => {
      const next = getNextViewport({ ...(previous ?? fittedViewport), width, height });
      const latitude = clamp(next.center.latitude, bounds.south, bounds.north);
      const longitude = clamp(next.center.longitude, bounds.west, bounds.east);
      return { ...next, center: { latitude, longitude } };
    });
  }

  return {
    viewport: { ...(movedViewport ?? fittedViewport), width, height },
    panBy: (offset) => moveCamera((viewport) => panViewport(viewport, offset)),
    zoomBy: (factor, focus = { x: width / 2, y: height / 2 }) =>
      moveCamera((viewport) => {
        const scale = viewport.pixelsPerDegreeLatitude;
        const minScale = fittedViewport.pixelsPerDegreeLatitude;
        const nextScale = clamp(scale * factor, minScale, MAX_PIXELS_PER_DEGREE);
        return zoomViewport(viewport, nextScale / scale, focus);
      }),
    resetCamera: () => setMovedViewport(null),
  };
}
