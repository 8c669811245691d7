import { speak, stop } from 'expo-speech';

import type { SpeechSynthesizer } from '../speechSynthesizer';

export const nativeSpeechSynthesizer: SpeechSynthesizer = {
  async speak(text) {
    // expo-speech would queue `text` behind the current utterance.
    await stop();
    await new Promise<void>((resolve, reject) =>
      speak(text, {
        language: 'pt-BR',
        onDone: () => resolve(),
        onStopped: () => resolve(),
        onError: reject,
      }),
    );
  },
  stop,
};
