import type { SpeechErrorCode } from '@/platform/speechRecognizer';

import { FakeSpeechRecognizer } from '../../testing/FakeSpeechRecognizer';
import type { DevControl, DevControlGroup } from '../controls/devControl';

export const fakeSpeechRecognizer = new FakeSpeechRecognizer();

function createErrorControl(
  action: string,
  label: string,
  errorCode: SpeechErrorCode | null,
): DevControl {
  return {
    id: `speechRecognizer.${action}`,
    label,
    run() {
      fakeSpeechRecognizer.errorCode = errorCode;
      fakeSpeechRecognizer.sayPhrase('');
    },
  };
}

export const speechRecognizerControls: DevControlGroup[] = [
  {
    title: 'Microphone',
    controls: [
      {
        id: 'speechRecognizer.say',
        label: 'Say a phrase',
        defaultInput: 'o 1234 deu quatrocentos e setenta e dois',
        run: (transcript) => fakeSpeechRecognizer.sayPhrase(transcript),
      },
      {
        id: 'speechRecognizer.isListening',
        label: 'Is it on?',
        run: () => fakeSpeechRecognizer.isListening,
      },
      createErrorControl('deny', 'Deny', 'speech_denied'),
      createErrorControl('removeRecognizer', 'Remove the recognizer', 'speech_unavailable'),
      createErrorControl('removeLanguage', 'Remove Portuguese', 'speech_language_missing'),
      createErrorControl('restore', 'Restore', null),
    ],
  },
];
