import { delay } from 'es-toolkit';
import { useRef, useState } from 'react';

import { useToast } from '../overlays/toastContext';

const DOUBLE_TAP_INTERVAL_MS = 400;

/** May return a promise. */
export type PressHandler = () => unknown;

export interface LabeledAction {
  label: string;
  onPress: PressHandler;
}

interface GuardedPress {
  handlePress: () => Promise<void>;
  /** True while the promise that `onPress` returned is pending. */
  isPending: boolean;
  /** True while a press would be ignored. */
  isLocked: boolean;
}

/** Runs `onPress` once for a double tap, never concurrently, and shows its failure in a toast. */
export function useGuardedPress(onPress: PressHandler): GuardedPress {
  const { showError } = useToast();
  // A second tap can arrive before React renders the state that the first one set.
  const lock = useRef(false);
  const [isLocked, setIsLocked] = useState(false);
  const [isPending, setIsPending] = useState(false);

  async function runHandler(): Promise<void> {
    try {
      const result = onPress();
      setIsPending(result instanceof Promise);
      await result;
    } catch (error) {
      showError(error);
    }
    setIsPending(false);
  }

  async function handlePress(): Promise<void> {
    if (lock.current) {
      return;
    }
    lock.current = true;
    setIsLocked(true);
    await Promise.all([runHandler(), delay(DOUBLE_TAP_INTERVAL_MS)]);
    lock.current = false;
    setIsLocked(false);
  }

  return { handlePress, isPending, isLocked };
}
