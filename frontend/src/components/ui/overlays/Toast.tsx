import { type PropsWithChildren, type ReactNode, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { logUnexpectedError, translateError } from '@/i18n';
import { colors, radii, shadows } from '@/theme';

import { announceMessage } from '../accessibility/useAnnouncement';
import { useHasScreenReader } from '../accessibility/useHasScreenReader';
import { Touchable } from '../buttons/Touchable';
import { useGuardedPress } from '../buttons/useGuardedPress';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { ToastContext, type Toaster, type ToastOptions } from './toastContext';

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 8000;
/** A screen reader's user has to hear the message and then find "Desfazer". */
const SCREEN_READER_DURATION_MS = 30_000;
const FADE_TIMING = { duration: 150 };

/** Clears the tab bar with a floating action above it, and an action bar of two buttons. */
const BOTTOM_OFFSET = 144;

const ICONS = {
  success: 'checkmark-circle',
  error: 'alert-circle',
  info: 'information-circle',
} as const;

/** Only "Desfazer" takes touches, so a toast never blocks the next action. */
const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: 16,
    right: 16,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.card,
    boxShadow: shadows.floating,
    pointerEvents: 'box-none',
  },
  message: { pointerEvents: 'none' },
});

function Toast({
  message,
  tone = 'success',
  onUndo,
  onClose,
}: ToastOptions & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => state.height);
  const { handlePress: handleUndo } = useGuardedPress(() => {
    onClose();
    return onUndo?.();
  });
  const opacity = useSharedValue(0);

  useEffect(() => opacity.set(withTiming(1, FADE_TIMING)), [opacity]);

  return (
    <Animated.View
      role={tone === 'error' ? 'alert' : 'status'}
      style={[
        styles.toast,
        {
          opacity,
          bottom: BOTTOM_OFFSET + Math.max(insets.bottom, keyboardHeight),
          backgroundColor: tone === 'error' ? colors.error.text : colors.surface.dark,
        },
      ]}
    >
      <View className="flex-1 flex-row items-center gap-3 px-4 py-3.5" style={styles.message}>
        <Icon name={ICONS[tone]} color="inverse" />
        <Text variant="helper" weight="medium" color="inverse" className="flex-1">
          {message}
        </Text>
      </View>
      {onUndo && (
        <Touchable onPress={handleUndo} className="min-h-touch justify-center pl-1 pr-4">
          <Text variant="label" color="accent">
            {t('common.actions.undo')}
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );
}

function getDurationMs({ onUndo, tone }: ToastOptions, hasScreenReader: boolean): number {
  if (onUndo && hasScreenReader) {
    return SCREEN_READER_DURATION_MS;
  }
  return onUndo || tone === 'error' ? LONG_DURATION_MS : SHORT_DURATION_MS;
}

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const [toast, setToast] = useState<ToastOptions | null>(null);
  const hasScreenReader = useHasScreenReader();
  const toaster = useMemo<Toaster>(
    () => ({
      showToast: setToast,
      showError: (error) => {
        logUnexpectedError(error);
        setToast({ message: translateError(error), tone: 'error' });
      },
      hideToast: () => setToast(null),
    }),
    [],
  );

  useEffect(() => {
    if (!toast) {
      return;
    }
    announceMessage(toast.message);
    const timer = setTimeout(() => setToast(null), getDurationMs(toast, hasScreenReader));
    return () => clearTimeout(timer);
  }, [toast, hasScreenReader]);

  return (
    <ToastContext value={toaster}>
      {children}
      {toast && <Toast {...toast} onClose={toaster.hideToast} />}
    </ToastContext>
  );
}
