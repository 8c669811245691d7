import { NavigationContext } from '@react-navigation/native';
import { use, useCallback, useEffect, useRef, useState } from 'react';

import { usePlatformServices } from '@/platform/PlatformContext';

interface Dictation {
  isListening: boolean;
  /** Why the last attempt failed, or null. */
  error: unknown;
  /** Calls `onTranscript` with the whole utterance so far, each time that it changes. */
  startDictation: (onTranscript: (transcript: string) => void) => Promise<void>;
  stopDictation: () => void;
}

/** Listens for one utterance. Stops when the screen is left or the app goes to the background. */
export function useDictation(): Dictation {
  const { speechRecognizer, lifecycle } = usePlatformServices();
  // Undefined in a sheet, which renders outside its screen.
  const navigation = use(NavigationContext);
  const controller = useRef<AbortController>(null);
  const [isListening, setIsListening] = useState(false);
  const [error, setError] = useState<unknown>(null);
  const stopDictation = useCallback(() => controller.current?.abort(), []);

  useEffect(() => stopDictation, [stopDictation]);
  useEffect(() => navigation?.addListener('blur', stopDictation), [navigation, stopDictation]);
  // Not before listening starts: Android's permission prompt also sends the app to the background.
  useEffect(
    () => (isListening ? lifecycle.subscribe(stopDictation) : undefined),
    [isListening, lifecycle, stopDictation],
  );

  async function startDictation(onTranscript: (transcript: string) => void): Promise<void> {
    stopDictation();
    controller.current = new AbortController();
    const { signal } = controller.current;
    setError(null);
    try {
      await speechRecognizer.requestAccess();
      setIsListening(true);
      const transcript = await speechRecognizer.listen({
        signal,
        onPartialTranscript: onTranscript,
      });
      if (transcript !== '') {
        onTranscript(transcript);
      }
    } catch (speechError) {
      setError(speechError);
    }
    setIsListening(false);
  }

  return { isListening, error, startDictation, stopDictation };
}
