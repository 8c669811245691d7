import { parseEidFrame } from '@aboio/domain/devices';
import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect, useRef } from 'react';
import { TextInput } from 'react-native';

import { t } from '@/i18n';
import { useAppSelector } from '@/store';
import { selectLockState } from '@/store/sessionSlice';

import { useDeviceManager, useDevices } from '../hooks/useDevices';

const REFOCUS_INTERVAL_MS = 250;

function CaptureInput(): ReactNode {
  const manager = useDeviceManager();
  const input = useRef<TextInput>(null);
  const currentText = useRef('');
  // The native input ignores `clear` when a newer key has arrived, and keeps this as a prefix.
  const consumedText = useRef('');

  // A tap outside the input, a scroll and an opening sheet each take its focus.
  useEffect(() => {
    const timer = setInterval(() => {
      if (!input.current?.isFocused()) {
        // Keys were lost meanwhile, so a partial frame must not join the next one.
        consumedText.current = currentText.current;
        input.current?.clear();
        input.current?.focus();
      }
    }, REFOCUS_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  function handleTextChange(text: string): void {
    const isAppended = text !== currentText.current && text.startsWith(currentText.current);
    if (!isAppended) {
      consumedText.current = '';
    }
    currentText.current = text;
  }

  function handleSubmit(text: string): void {
    const eid = parseEidFrame(text.slice(consumedText.current.length));
    consumedText.current = text;
    input.current?.clear();
    if (eid !== null) {
      manager.eids.dispatchEid(eid);
    }
  }

  return (
    <TextInput
      ref={input}
      aria-label={t('devices.keyboard.label')}
      testID="keyboard-reader-input"
      autoCapitalize="none"
      autoCorrect={false}
      caretHidden
      showSoftInputOnFocus={false}
      submitBehavior="submit"
      onChangeText={handleTextChange}
      onSubmitEditing={(event) => handleSubmit(event.nativeEvent.text)}
      className="absolute h-px w-px opacity-0"
    />
  );
}

/**
 * Receives what a keyboard-mode reader types. It holds the focus, so render it only while no other
 * text input is in use.
 */
export function KeyboardReaderInput(): ReactNode {
  const { hasKeyboardReader } = useDevices();
  const isFocused = useIsFocused();
  // The screen stays focused under the unlock screen, whose password field needs the keyboard.
  const isLocked = useAppSelector(selectLockState) === 'locked';
  return hasKeyboardReader && isFocused && !isLocked ? <CaptureInput /> : null;
}
