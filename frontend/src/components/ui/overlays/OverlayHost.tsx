import {
  createContext,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
  use,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { View } from 'react-native';

import { useRequiredContext } from '@/hooks/useRequiredContext';

import { LastPressedContext, type ViewRef } from '../accessibility/screenReaderFocus';

export interface Layer {
  id: string;
  content: ReactNode;
  exitDurationMs: number;
  /** True during the exit animation. */
  isClosing: boolean;
}

/** In the order that the overlays opened. */
const LayersContext = createContext<Layer[]>([]);
export const SetLayersContext = createContext<Dispatch<SetStateAction<Layer[]>> | null>(null);
export const IsClosingContext = createContext(false);

export function OverlayProvider({ children }: PropsWithChildren): ReactNode {
  const [layers, setLayers] = useState<Layer[]>([]);
  const lastPressedRef = useRef<ViewRef>(null);
  return (
    <LastPressedContext value={lastPressedRef}>
      <SetLayersContext value={setLayers}>
        <LayersContext value={layers}>{children}</LayersContext>
      </SetLayersContext>
    </LastPressedContext>
  );
}

function LayerView({ layer, isTopmost }: { layer: Layer; isTopmost: boolean }): ReactNode {
  const { id, content, exitDurationMs, isClosing } = layer;
  const setLayers = useRequiredContext(SetLayersContext, 'SetLayersContext');

  useLayoutEffect(() => {
    function removeLayer(): void {
      setLayers((layers) => layers.filter((other) => other.id !== id));
    }
    if (isClosing && exitDurationMs === 0) {
      removeLayer();
    } else if (isClosing) {
      const timer = setTimeout(removeLayer, exitDurationMs);
      return () => clearTimeout(timer);
    }
  }, [id, exitDurationMs, isClosing, setLayers]);

  return (
    <View collapsable={false} aria-hidden={!isTopmost} className="absolute inset-0 overflow-hidden">
      <IsClosingContext value={isClosing}>{content}</IsClosingContext>
    </View>
  );
}

/** Draws the overlays over `children`. Screen readers reach only the topmost open layer. */
export function OverlayHost({ children }: PropsWithChildren): ReactNode {
  const layers = use(LayersContext);
  const topLayer = layers.findLast((layer) => !layer.isClosing);
  return (
    <>
      <View collapsable={false} aria-hidden={topLayer !== undefined} className="flex-1">
        {children}
      </View>
      {layers.map((layer) => (
        <LayerView key={layer.id} layer={layer} isTopmost={layer === topLayer} />
      ))}
    </>
  );
}
