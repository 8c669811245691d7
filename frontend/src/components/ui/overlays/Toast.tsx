import { clsx } from 'clsx';
import { type PropsWithChildren, type ReactNode, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { logUnexpectedError, translateError } from '@/i18n';
import { shadows } from '@/theme';

import { Touchable } from '../buttons/Touchable';
import { useGuardedPress } from '../buttons/useGuardedPress';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { ToastContext, type Toaster, type ToastOptions } from './toastContext';

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 8000;

/** Clears the tab bar with a floating action above it, and an action bar of two buttons. */
const BOTTOM_OFFSET = 144;

const ICONS = {
  success: 'checkmark-circle',
  error: 'alert-circle',
  info: 'information-circle',
} as const;

/** Only "Desfazer" takes touches, so a toast never blocks the next action. */
const styles = StyleSheet.create({
  toast: { pointerEvents: 'box-none', boxShadow: shadows.floating },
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

  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      className={clsx(
        'absolute inset-x-4 flex-row items-center rounded-card',
        tone === 'error' ? 'bg-error-text' : 'bg-surface-dark',
      )}
      style={[styles.toast, { bottom: BOTTOM_OFFSET + Math.max(insets.bottom, keyboardHeight) }]}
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
    </View>
  );
}

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const [toast, setToast] = useState<ToastOptions | null>(null);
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
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs =
      toast.onUndo || toast.tone === 'error' ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={toaster}>
      {children}
      {toast && <Toast {...toast} onClose={toaster.hideToast} />}
    </ToastContext>
  );
}
