import { parseEidFrame } from '@aboio/domain/devices';
import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect, useRef } from 'react';
import { TextInput } from 'react-native';

import { useAppSelector } from '@/store';
import { selectLockState } from '@/store/sessionSlice';

import { useDeviceManager, useDevices } from '../hooks/useDevices';

const REFOCUS_INTERVAL_MS = 250;

function CaptureInput(): ReactNode {
  const manager = useDeviceManager();
  const input = useRef<TextInput>(null);

  // A tap outside the input, a scroll and an opening sheet each take its focus.
  useEffect(() => {
    const timer = setInterval(() => {
      if (!input.current?.isFocused()) {
        // Keys were lost meanwhile, so a partial frame must not join the next one.
        input.current?.clear();
        input.current?.focus();
      }
    }, REFOCUS_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  function handleFrame(text: string): void {
    input.current?.clear();
    const eid = parseEidFrame(text);
    if (eid !== null) {
      manager.eids.dispatchEid(eid);
    }
  }

  return (
    <TextInput
      ref={input}
      aria-hidden
      testID="keyboard-reader-input"
      autoCapitalize="none"
      autoCorrect={false}
      caretHidden
      showSoftInputOnFocus={false}
      submitBehavior="submit"
      onSubmitEditing={(event) => handleFrame(event.nativeEvent.text)}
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
