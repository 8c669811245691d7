import { withTimeout } from 'es-toolkit';
import { speak, stop } from 'expo-speech';

import type { SpeechSynthesizer } from '../speechSynthesizer';

/** Android's engine emits no event at all once an activity of the app has been destroyed. */
const START_TIMEOUT_MS = 5000;
/** iOS emits no event for an utterance that a call interrupts. */
const SPEECH_TIMEOUT_MS = 60_000;

function speakUtterance(text: string): Promise<void> {
  let startTimer: ReturnType<typeof setTimeout>;
  return new Promise<void>((resolve, reject) => {
    startTimer = setTimeout(
      () => reject(new Error(`Speech did not start within ${START_TIMEOUT_MS} ms`)),
      START_TIMEOUT_MS,
    );
    speak(text, {
      language: 'pt-BR',
      onStart: () => clearTimeout(startTimer),
      onDone: () => resolve(),
      onStopped: () => resolve(),
      onError: reject,
    });
  }).finally(() => clearTimeout(startTimer));
}

export const nativeSpeechSynthesizer: SpeechSynthesizer = {
  async speak(text) {
    // expo-speech would queue `text` behind the current utterance.
    await stop();
    await withTimeout(() => speakUtterance(text), SPEECH_TIMEOUT_MS);
  },
  stop,
};
