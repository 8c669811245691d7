import { clamp } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const SWIPE_DISTANCE = 60;

interface ZoomableImageProps {
  uri: string;
  label: string;
  /** Receives 1 for a swipe to the left and -1 for one to the right, unless the image is zoomed. */
  onSwipe: (indexOffset: number) => void;
}

export function ZoomableImage({ uri, label, onSwipe }: ZoomableImageProps): ReactNode {
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const imageStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  function moveWithinFrame(changeX: number, changeY: number): void {
    const maxOffsetX = (frame.width * (scale.get() - 1)) / 2;
    const maxOffsetY = (frame.height * (scale.get() - 1)) / 2;
    offsetX.set(clamp(offsetX.get() + changeX, -maxOffsetX, maxOffsetX));
    offsetY.set(clamp(offsetY.get() + changeY, -maxOffsetY, maxOffsetY));
  }

  const pinchGesture = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => {
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
      moveWithinFrame(0, 0);
    });
  const panGesture = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => moveWithinFrame(changeX, changeY))
    .onEnd(({ translationX }) => {
      if (scale.get() === 1 && Math.abs(translationX) > SWIPE_DISTANCE) {
        onSwipe(-Math.sign(translationX));
      }
    });
  const doubleTapGesture = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .onEnd(() => {
      scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));
      offsetX.set(withTiming(0));
      offsetY.set(withTiming(0));
    });

  return (
    <GestureDetector gesture={Gesture.Race(pinchGesture, panGesture, doubleTapGesture)}>
      <View
        collapsable={false}
        className="flex-1"
        onLayout={(event) => setFrame(event.nativeEvent.layout)}
      >
        <Animated.Image
          source={{ uri }}
          alt={label}
          resizeMode="contain"
          style={[{ flex: 1 }, imageStyle]}
        />
      </View>
    </GestureDetector>
  );
}
