import { layOutLabels, type Viewport } from '@aboio/domain/geography';
import type { ReactNode } from 'react';

import { Text } from '@/components/ui';
import type { MapLabel, MapMarker } from '@/platform/satelliteMap';

import { LABEL_TEXT_STYLE } from '../../mapLayers';

interface LabelLayerProps {
  labels: readonly MapLabel[];
  markers: readonly MapMarker[];
  viewport: Viewport;
}

export function LabelLayer({ labels, markers, viewport }: LabelLayerProps): ReactNode {
  // A label's `width` is an estimate, so its box is twice as wide and the text never wraps.
  return layOutLabels(labels, viewport, markers).map(({ id, text, x, y, width, height }) => (
    <Text
      key={id}
      variant="caption"
      weight="semibold"
      allowFontScaling={false}
      className="absolute select-none text-center"
      style={{ ...LABEL_TEXT_STYLE, left: x - width, top: y - height / 2, width: 2 * width }}
    >
      {text}
    </Text>
  ));
}
