import {
  convertToCoordinates,
  type Coordinates,
  findLabelAnchor,
  getBounds,
} from '@aboio/domain/geography';
import type { Polygon } from '@aboio/domain/herd';
import { getOccupancyLevel } from '@aboio/domain/stocking';

import { estimateTextWidthEm } from '@/components/ui/content/estimateTextWidth';
import { t } from '@/i18n';
import type { MapLabel, SatelliteMapProps } from '@/platform/satelliteMap';
import { colors } from '@/theme';

import { getOccupancyTone } from './occupancy';
import type { PaddockSummary } from './repositories/paddockRepository';

export const LABEL_TEXT_STYLE = { fontSize: 11, lineHeight: 13 };
/** Labels are semibold, which is narrower than the bold that `estimateTextWidthEm` assumes. */
const LABEL_PIXELS_PER_EM = 0.88 * LABEL_TEXT_STYLE.fontSize;

export type MappedPaddock = PaddockSummary & { polygon: Polygon };
export type MapLayers = Pick<SatelliteMapProps, 'bounds' | 'shapes' | 'labels'>;

export function isMappedPaddock(paddock: PaddockSummary): paddock is MappedPaddock {
  return paddock.polygon !== null;
}

/** The bounds hold `paddocks` and `framedPoints`. */
export function createMapLayers(
  paddocks: readonly PaddockSummary[],
  framedPoints: readonly Coordinates[] = [],
): MapLayers {
  const mappedPaddocks = paddocks.filter(isMappedPaddock);
  const corners = mappedPaddocks.flatMap(({ polygon }) => polygon.map(convertToCoordinates));
  return {
    bounds: getBounds([...corners, ...framedPoints]),
    shapes: mappedPaddocks.map((paddock) => ({
      id: paddock.id,
      polygon: paddock.polygon,
      fillColor: colors[getOccupancyTone(paddock)].border,
    })),
    labels: mappedPaddocks.map(createLabel),
  };
}

/** The second line says in words what the fill color shows. */
function createLabel(paddock: MappedPaddock): MapLabel {
  const level = getOccupancyLevel(paddock);
  const lines = [paddock.name];
  if (level !== 'resting') {
    lines.push(t(`paddocks.map.labels.${level}`, { headCount: paddock.headCount }));
  }
  return {
    id: paddock.id,
    text: lines.join('\n'),
    anchor: findLabelAnchor(paddock.polygon),
    width: Math.max(...lines.map(estimateTextWidthEm)) * LABEL_PIXELS_PER_EM,
    height: lines.length * LABEL_TEXT_STYLE.lineHeight,
  };
}
