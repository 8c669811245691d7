import {
  createContext,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
  useContext,
  useEffect,
  useEffectEvent,
  useId,
  useLayoutEffect,
  useState,
} from 'react';
import { BackHandler, Keyboard, Platform, View } from 'react-native';

import { useRequiredContext } from '@/hooks/useRequiredContext';

/** The content of each open overlay by id, in the order that they opened. */
type Layers = ReadonlyMap<string, ReactNode>;

const LayersContext = createContext<Layers>(new Map());
const SetLayersContext = createContext<Dispatch<SetStateAction<Layers>> | null>(null);

export function OverlayProvider({ children }: PropsWithChildren): ReactNode {
  const [layers, setLayers] = useState<Layers>(new Map());
  return (
    <SetLayersContext value={setLayers}>
      <LayersContext value={layers}>{children}</LayersContext>
    </SetLayersContext>
  );
}

/** Draws the open overlays over `children`. Screen readers reach only the topmost layer. */
export function OverlayHost({ children }: PropsWithChildren): ReactNode {
  const layers = useContext(LayersContext);
  return (
    <>
      <View collapsable={false} aria-hidden={layers.size > 0} className="flex-1">
        {children}
      </View>
      {[...layers].map(([id, content], index) => (
        <View
          key={id}
          collapsable={false}
          aria-hidden={index < layers.size - 1}
          className="absolute inset-0 overflow-hidden"
        >
          {content}
        </View>
      ))}
    </>
  );
}

/**
 * Renders `children` in the `OverlayHost` while mounted. It replaces `Modal`, because iOS cannot
 * present two sibling modals. `children` see the host's React contexts, not the caller's.
 */
export function Overlay({ onClose, children }: PropsWithChildren<{ onClose: () => void }>): null {
  const id = useId();
  const setLayers = useRequiredContext(SetLayersContext, 'SetLayersContext');
  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  useLayoutEffect(() => {
    setLayers((layers) => new Map(layers).set(id, children));
  }, [id, children, setLayers]);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => setLayers((layers) => new Map([...layers].filter(([layerId]) => layerId !== id)));
  }, [id, setLayers]);

  // Android calls the newest listener first, so the topmost overlay closes.
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);

  return null;
}
