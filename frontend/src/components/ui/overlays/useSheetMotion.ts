import { use, useEffect } from 'react';
import type { LayoutChangeEvent, ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  type AnimatedStyle,
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { IsClosingContext } from './OverlayHost';

export const ENTER_TIMING = { duration: 280, easing: Easing.out(Easing.cubic) };
const EXIT_TIMING = { duration: 180, easing: Easing.in(Easing.quad) };
/** Includes the frames that pass before the animation starts. */
export const EXIT_DURATION_MS = EXIT_TIMING.duration + 50;

const DISMISS_DISTANCE = 80;
/** In points per second. */
const DISMISS_VELOCITY = 800;

interface SheetMotion {
  backdropStyle: AnimatedStyle<ViewStyle>;
  panelStyle: AnimatedStyle<ViewStyle>;
  handlePanelLayout: (event: LayoutChangeEvent) => void;
  dragGesture: PanGesture;
  isMoving: () => boolean;
}

/** Slides a sheet in and out, and calls `onDismiss` when it is dragged down. */
export function useSheetMotion(onDismiss: () => void): SheetMotion {
  const isClosing = use(IsClosingContext);
  const panelHeight = useSharedValue(useSafeAreaFrame().height);
  // The part of the panel that is below the screen, from 0 to 1.
  const hiddenFraction = useSharedValue(useReducedMotion() ? 0 : 1);

  useEffect(() => {
    hiddenFraction.set(isClosing ? withTiming(1, EXIT_TIMING) : withTiming(0, ENTER_TIMING));
  }, [hiddenFraction, isClosing]);

  const backdropStyle = useAnimatedStyle(() => ({ opacity: 1 - hiddenFraction.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: hiddenFraction.get() * panelHeight.get() }],
  }));

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(8)
    .onUpdate((event) => hiddenFraction.set(Math.max(0, event.translationY) / panelHeight.get()))
    .onEnd((event) => {
      // A sheet with unsaved edits stays open.
      hiddenFraction.set(withTiming(0, EXIT_TIMING));
      if (event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY) {
        onDismiss();
      }
    });

  return {
    backdropStyle,
    panelStyle,
    handlePanelLayout: (event) => panelHeight.set(event.nativeEvent.layout.height),
    dragGesture,
    isMoving: () => isClosing || hiddenFraction.get() > 0,
  };
}
