import { noop } from 'es-toolkit';
import { speak, stop } from 'expo-speech';

import type { SpeechSynthesizer } from '../speechSynthesizer';

/** Android's engine emits no event at all once an activity of the app has been destroyed. */
const START_TIMEOUT_MS = 5000;
/** expo-speech has no event for an utterance that iOS pauses, as during a call. */
const END_TIMEOUT_MS = 60_000;

class NativeSpeechSynthesizer implements SpeechSynthesizer {
  private endUtterance: () => void = noop;

  async speak(text: string): Promise<void> {
    // expo-speech would queue `text` behind the current utterance.
    await this.stop();
    await new Promise<void>((resolve, reject) => {
      let hasEnded = false;
      let timer = startTimer(START_TIMEOUT_MS);

      function endUtterance(error?: Error): void {
        hasEnded = true;
        clearTimeout(timer);
        return error ? reject(error) : resolve();
      }

      function startTimer(timeoutMs: number): ReturnType<typeof setTimeout> {
        const error = new Error(`The speech engine emitted no event for ${timeoutMs} ms`);
        return setTimeout(() => endUtterance(error), timeoutMs);
      }

      function handleStart(): void {
        clearTimeout(timer);
        if (hasEnded) {
          // The microphone may be on by now, and would hear the read-back as a confirmation.
          stop().catch(console.warn);
        } else {
          timer = startTimer(END_TIMEOUT_MS);
        }
      }

      this.endUtterance = endUtterance;
      speak(text, {
        language: 'pt-BR',
        onStart: handleStart,
        onDone: () => endUtterance(),
        onStopped: () => endUtterance(),
        onError: endUtterance,
      });
    });
  }

  stop(): Promise<void> {
    // An utterance that has not started may emit no event when it is stopped.
    this.endUtterance();
    return stop();
  }
}

export const nativeSpeechSynthesizer: SpeechSynthesizer = new NativeSpeechSynthesizer();
