import { type PropsWithChildren, type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { moveScreenReaderFocus } from '../accessibility/screenReaderFocus';
import { IconButton } from '../buttons/IconButton';
import { Text } from '../content/Text';
import { Overlay } from './Overlay';
import { ENTER_TIMING, EXIT_DURATION_MS, useSheetMotion } from './useSheetMotion';

interface SheetHeaderProps {
  onClose: () => void;
  title: string;
  subtitle?: string;
}

export interface SheetProps extends SheetHeaderProps {
  isOpen: boolean;
}

interface BottomSheetProps extends SheetProps, PropsWithChildren {
  /** Buttons that stay visible below the scrolling content. */
  footer?: ReactNode;
  /** Set to false when `children` hold their own list. They then get no padding. */
  isScrollable?: boolean;
}

function SheetHeader({ title, subtitle, onClose }: SheetHeaderProps): ReactNode {
  const { t } = useTranslation();
  const titleRef = useRef<View>(null);

  useEffect(() => {
    const timer = setTimeout(() => moveScreenReaderFocus(titleRef), ENTER_TIMING.duration);
    return () => clearTimeout(timer);
  }, [title]);

  return (
    <View className="flex-row items-start pb-1 pl-5 pr-2">
      <View ref={titleRef} accessible className="flex-1 pb-1 pt-3">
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
  );
}

function SheetPanel({
  onClose,
  title,
  subtitle,
  footer,
  isScrollable = true,
  children,
}: BottomSheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const motion = useSheetMotion(onClose);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, which the panel already pads.
      keyboardVerticalOffset={-insets.bottom}
      // The second tap of a double tap must not close the sheet or press a button that slides by.
      onStartShouldSetResponderCapture={motion.isMoving}
      style={{ flex: 1, justifyContent: 'flex-end', paddingTop: insets.top + 16 }}
    >
      <Animated.View style={[StyleSheet.absoluteFill, motion.backdropStyle]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => onClose()}
          className="flex-1 bg-surface-backdrop"
        />
      </Animated.View>
      <Animated.View style={[{ flexShrink: 1 }, motion.panelStyle]}>
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          // A flattened view is no ancestor of its children, and would get no escape gesture.
          collapsable={false}
          onAccessibilityEscape={onClose}
          onLayout={motion.handlePanelLayout}
          className="shrink rounded-t-sheet bg-surface-card"
          style={{ paddingBottom: insets.bottom + 12 }}
        >
          <GestureDetector gesture={motion.dragGesture}>
            <View collapsable={false} className="pt-2">
              <View className="h-1 w-10 self-center rounded-full bg-surface-outline" />
              <SheetHeader title={title} subtitle={subtitle} onClose={onClose} />
            </View>
          </GestureDetector>
          {isScrollable ? (
            <ScrollView
              tabIndex={0}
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
  const exitDurationMs = useReducedMotion() ? 0 : EXIT_DURATION_MS;
  if (!props.isOpen) {
    return null;
  }
  return (
    <Overlay onClose={props.onClose} exitDurationMs={exitDurationMs}>
      <SheetPanel {...props} />
    </Overlay>
  );
}
