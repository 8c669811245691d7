import {
  createContext,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
  use,
  useRef,
  useState,
} from 'react';
import { View } from 'react-native';

import { LastPressedContext, type ViewRef } from '../accessibility/screenReaderFocus';

export interface Layer {
  id: string;
  content: ReactNode;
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
        <View
          key={layer.id}
          collapsable={false}
          aria-hidden={layer !== topLayer}
          className="absolute inset-0 overflow-hidden"
        >
          <IsClosingContext value={layer.isClosing}>{layer.content}</IsClosingContext>
        </View>
      ))}
    </>
  );
}
