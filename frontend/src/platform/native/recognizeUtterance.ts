import { RuleError } from '@aboio/domain/errors';
import { debounce } from 'es-toolkit';
import {
  type ExpoSpeechRecognitionErrorCode,
  type ExpoSpeechRecognitionErrorEvent,
  ExpoSpeechRecognitionModule as recognition,
  type ExpoSpeechRecognitionOptions,
  SpeechRecognizerErrorAndroid,
} from 'expo-speech-recognition';

import type { ListenOptions, SpeechErrorCode } from '../speechRecognizer';

/** iOS gives no final result until recognition stops, which takes it 3 seconds or more. */
const END_OF_SPEECH_TIMEOUT_MS = 1800;

const IGNORED_ERRORS: ExpoSpeechRecognitionErrorCode[] = ['aborted', 'no-speech', 'speech-timeout'];
const ERROR_CODES: Partial<Record<ExpoSpeechRecognitionErrorCode, SpeechErrorCode>> = {
  'not-allowed': 'speech_denied',
  'service-not-allowed': 'speech_unavailable',
  'language-not-supported': 'speech_language_missing',
  network: 'speech_offline',
};

function convertError({ error, code, message }: ExpoSpeechRecognitionErrorEvent): RuleError {
  // The library also reports a lost binding to Android's recognition service as `network`.
  const isUnbound = code === SpeechRecognizerErrorAndroid.ERROR_SERVER_DISCONNECTED;
  const errorCode = isUnbound ? undefined : ERROR_CODES[error];
  return new RuleError(errorCode ?? 'speech_interrupted', { error, message });
}

/** Runs one native recognition session. Its events name no session, so no other may be running. */
export function recognizeUtterance(
  recognitionOptions: ExpoSpeechRecognitionOptions,
  { signal, onPartialTranscript }: ListenOptions,
): Promise<string> {
  return new Promise((resolve, reject) => {
    let phase: 'starting' | 'listening' | 'stopping' = 'starting';
    let transcript = '';
    let failure: RuleError | null = null;

    const scheduleStop = debounce(() => {
      phase = 'stopping';
      recognition.stop();
    }, END_OF_SPEECH_TIMEOUT_MS);

    // On iOS an abort can overtake the start, which would leave the microphone on.
    function abortIfRequested(): void {
      if (signal.aborted && phase !== 'starting') {
        recognition.abort();
      }
    }

    function endSession(): void {
      scheduleStop.cancel();
      signal.removeEventListener('abort', abortIfRequested);
      subscriptions.forEach((subscription) => subscription.remove());
      if (signal.aborted) {
        resolve('');
      } else if (failure) {
        reject(failure);
      } else {
        resolve(transcript);
      }
    }

    const subscriptions = [
      recognition.addListener('audiostart', () => {
        phase = 'listening';
        abortIfRequested();
      }),
      recognition.addListener('result', ({ results: [result] }) => {
        if (result?.transcript && !signal.aborted) {
          transcript = result.transcript.trim();
          onPartialTranscript(transcript);
          scheduleStop();
        }
      }),
      recognition.addListener('error', (event) => {
        // Android may answer `stop` with an error instead of a final result.
        if (phase !== 'stopping' && !IGNORED_ERRORS.includes(event.error)) {
          failure = convertError(event);
        }
        // iOS emits no `end` when it cannot create its recognizer.
        if (phase === 'starting' && failure) {
          endSession();
        }
      }),
      recognition.addListener('end', () => {
        // A previous session that was aborted as it ended emits `end` twice.
        if (phase !== 'starting') {
          endSession();
        }
      }),
    ];
    signal.addEventListener('abort', abortIfRequested);
    recognition.start(recognitionOptions);
  });
}
