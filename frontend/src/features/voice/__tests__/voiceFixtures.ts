import { FakeSpeechRecognizer } from '@dev/testing/FakeSpeechRecognizer.ts';
import { interpretFixedPhrase } from '@dev/testing/interpretFixedPhrase.ts';

import { findCapacityWarning } from '@/features/movements/services/findCapacityWarning';

export function createVoiceContext(phone) {
  const spokenTexts = [];
  return {
    ...phone,
    spokenTexts,
    interpret: interpretFixedPhrase,
    features: [{ movementWarnings: [findCapacityWarning] }],
    services: {
      network: { isConnected: async () => true },
      locationProvider: { requestAccess: async () => 'denied' },
      speechRecognizer: new FakeSpeechRecognizer(),
      speechSynthesizer: {
        speak: async (text) => void spokenTexts.push(text.replace(/\s/g, ' ')),
        stop: async () => {},
      },
    },
  };
}
