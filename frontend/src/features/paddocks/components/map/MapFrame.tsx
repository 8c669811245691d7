import { type Bounds, fitViewport, type Size, type Viewport } from '@aboio/domain/geography';
import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';

interface MapFrameProps {
  bounds: Bounds;
  padding: number;
  children: (fittedViewport: Viewport) => ReactNode;
}

/** Fills its parent, and passes `children` the viewport that shows all of `bounds`. */
export function MapFrame({ bounds, padding, children }: MapFrameProps): ReactNode {
  const [size, setSize] = useState<Size | null>(null);
  const viewport = useMemo(
    () => size && fitViewport(bounds, size, padding),
    [bounds, size, padding],
  );
  return (
    <View
      className="flex-1 overflow-hidden"
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen that another one covers may measure zero.
        if (Math.min(layout.width, layout.height) > 2 * padding) {
          setSize(layout);
        }
      }}
    >
      <View className="absolute inset-0">{viewport && children(viewport)}</View>
    </View>
  );
}
