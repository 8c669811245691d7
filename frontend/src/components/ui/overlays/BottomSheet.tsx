import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../buttons/IconButton';
import { Text } from '../content/Text';
import { Overlay } from './Overlay';

const SLIDE_DISTANCE = 400;
const DISMISS_DISTANCE = 80;
const SLIDE_TIMING = { duration: 220, easing: Easing.out(Easing.cubic) };

export interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
}

interface BottomSheetProps extends SheetProps, PropsWithChildren {
  /** Buttons that stay visible below the scrolling content. */
  footer?: ReactNode;
  /** Set to false when `children` hold their own list. They then get no padding. */
  isScrollable?: boolean;
}

function SheetPanel({
  onClose,
  title,
  subtitle,
  footer,
  isScrollable = true,
  children,
}: BottomSheetProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(SLIDE_DISTANCE);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: 1 - offset.get() / SLIDE_DISTANCE }));
  const panelStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => offset.set(withTiming(0, SLIDE_TIMING)), [offset]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(8)
    .onUpdate((event) => offset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      offset.set(withTiming(0, SLIDE_TIMING));
      if (event.translationY > DISMISS_DISTANCE) {
        onClose();
      }
    });

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={{ flex: 1, justifyContent: 'flex-end', paddingTop: insets.top + 16 }}
    >
      <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => onClose()}
          className="flex-1 bg-surface-backdrop"
        />
      </Animated.View>
      <Animated.View style={[{ flexShrink: 1 }, panelStyle]}>
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          className="shrink rounded-t-sheet bg-surface-card"
          style={{ paddingBottom: insets.bottom + 12 }}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} className="pb-1 pl-5 pr-2 pt-2">
              <View className="-ml-3 h-1 w-10 self-center rounded-full bg-surface-outline" />
              <View className="flex-row items-start">
                <View className="flex-1 pb-1 pt-3">
                  <Text role="heading" variant="heading">
                    {title}
                  </Text>
                  {subtitle !== undefined && (
                    <Text variant="helper" color="secondary">
                      {subtitle}
                    </Text>
                  )}
                </View>
                <IconButton
                  icon="close"
                  color="secondary"
                  label={t('common.actions.close')}
                  onPress={onClose}
                />
              </View>
            </View>
          </GestureDetector>
          {isScrollable ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerClassName="gap-3 px-5 py-1"
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
          {Boolean(footer) && <View className="gap-2 px-5 pt-4">{footer}</View>}
        </View>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

/**
 * `children` mount when the sheet opens. Props reach them one render late, so the state of a text
 * input belongs in a component inside the sheet or in a react-hook-form field.
 */
export function BottomSheet(props: BottomSheetProps): ReactNode {
  if (!props.isOpen) {
    return null;
  }
  return (
    <Overlay onClose={props.onClose}>
      <SheetPanel {...props} />
    </Overlay>
  );
}
