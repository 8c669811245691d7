import { type PropsWithChildren, use, useId, useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';

import { useBackHandler } from '@/hooks/useBackHandler';
import { useRequiredContext } from '@/hooks/useRequiredContext';

import { LastPressedContext, moveScreenReaderFocus } from '../accessibility/screenReaderFocus';
import { type Layer, SetLayersContext } from './OverlayHost';
import { useToast } from './toastContext';

/** The screen behind must be visible to screen readers before it can take their focus. */
const FOCUS_RETURN_DELAY_MS = 100;

function updateLayer(layers: Layer[], id: string, changes: Partial<Layer>): Layer[] {
  return layers.map((layer) => (layer.id === id ? { ...layer, ...changes } : layer));
}

interface OverlayProps extends PropsWithChildren {
  onClose: () => void;
  /** How long `children` stay after the overlay unmounts, with `IsClosingContext` set. */
  exitDurationMs?: number;
}

/**
 * Renders `children` in the `OverlayHost` while mounted. It replaces `Modal`, because iOS cannot
 * present two sibling modals. `children` see the host's React contexts, not the caller's.
 */
export function Overlay({ onClose, exitDurationMs = 0, children }: OverlayProps): null {
  const id = useId();
  const setLayers = useRequiredContext(SetLayersContext, 'SetLayersContext');
  const lastPressedRef = use(LastPressedContext);
  const { hideToast } = useToast();

  useBackHandler(() => {
    onClose();
    return true;
  });

  // Both would cover the overlay.
  useLayoutEffect(() => {
    Keyboard.dismiss();
    hideToast();
  }, [hideToast]);

  useLayoutEffect(() => {
    const layer = { id, content: children, exitDurationMs, isClosing: false };
    setLayers((layers) =>
      layers.some((other) => other.id === id) ? updateLayer(layers, id, layer) : [...layers, layer],
    );
  }, [id, children, exitDurationMs, setLayers]);

  useLayoutEffect(
    () => () => setLayers((layers) => updateLayer(layers, id, { isClosing: true })),
    [id, setLayers],
  );

  useLayoutEffect(() => {
    const openerRef = lastPressedRef.current;
    return () => {
      // An overlay that replaces this one has the same opener.
      lastPressedRef.current = openerRef;
      setTimeout(() => moveScreenReaderFocus(openerRef), FOCUS_RETURN_DELAY_MS);
    };
  }, [lastPressedRef]);

  return null;
}
