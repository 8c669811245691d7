import { RuleError } from '@aboio/domain/errors';
import { debounce, Mutex } from 'es-toolkit';
import {
  type ExpoSpeechRecognitionErrorCode,
  ExpoSpeechRecognitionModule as recognition,
  type ExpoSpeechRecognitionOptions,
} from 'expo-speech-recognition';

import type { ListenOptions, SpeechErrorCode, SpeechRecognizer } from '../speechRecognizer';

const LOCALE = 'pt-BR';
/** iOS gives no final result until recognition stops, which takes it 3 seconds or more. */
const END_OF_SPEECH_TIMEOUT_MS = 1800;

const RECOGNITION_OPTIONS: ExpoSpeechRecognitionOptions = {
  lang: LOCALE,
  interimResults: true,
  maxAlternatives: 1,
  // The library's default mode, `measurement`, stays set and makes the read-back quiet.
  iosCategory: {
    category: 'playAndRecord',
    categoryOptions: ['defaultToSpeaker', 'allowBluetooth'],
    mode: 'default',
  },
};

const SILENCE_CODES: ExpoSpeechRecognitionErrorCode[] = ['no-speech', 'speech-timeout'];
const ERROR_CODES: Partial<Record<ExpoSpeechRecognitionErrorCode, SpeechErrorCode>> = {
  'not-allowed': 'speech_denied',
  'service-not-allowed': 'speech_unavailable',
  'language-not-supported': 'speech_language_missing',
  network: 'speech_offline',
};

/** A recognition service that cannot list its languages may still recognize over the network. */
function isLocaleInstalled(): Promise<boolean> {
  return recognition.getSupportedLocales({}).then(
    ({ installedLocales }) => installedLocales.includes(LOCALE),
    () => false,
  );
}

function recognizeUtterance(
  { signal, onPartialTranscript, vocabulary }: ListenOptions,
  requiresOnDeviceRecognition: boolean,
): Promise<string> {
  return new Promise((resolve, reject) => {
    let transcript = '';
    let failure: RuleError | null = null;
    const scheduleStop = debounce(() => recognition.stop(), END_OF_SPEECH_TIMEOUT_MS);
    const abort = (): void => recognition.abort();

    const subscriptions = [
      recognition.addListener('result', ({ results: [result] }) => {
        if (result?.transcript && !signal.aborted) {
          transcript = result.transcript.trim();
          onPartialTranscript(transcript);
          scheduleStop();
        }
      }),
      recognition.addListener('error', ({ error, message }) => {
        if (!SILENCE_CODES.includes(error)) {
          failure = new RuleError(ERROR_CODES[error] ?? 'speech_interrupted', { error, message });
        }
      }),
      recognition.addListener('end', () => {
        scheduleStop.cancel();
        signal.removeEventListener('abort', abort);
        subscriptions.forEach((subscription) => subscription.remove());
        if (signal.aborted) {
          resolve('');
        } else if (failure) {
          reject(failure);
        } else {
          resolve(transcript);
        }
      }),
    ];
    signal.addEventListener('abort', abort);
    recognition.start({
      ...RECOGNITION_OPTIONS,
      requiresOnDeviceRecognition,
      contextualStrings: vocabulary,
    });
  });
}

class NativeSpeechRecognizer implements SpeechRecognizer {
  /** Events name no session, so one must end before the next starts. */
  private readonly mutex = new Mutex();
  private isOnDevice = false;

  async requestAccess(): Promise<void> {
    this.isOnDevice = await isLocaleInstalled();
    if (!this.isOnDevice && !recognition.isRecognitionAvailable()) {
      throw new RuleError('speech_unavailable');
    }
    const { granted } = await recognition.getPermissionsAsync();
    if (!granted && !(await recognition.requestPermissionsAsync()).granted) {
      throw new RuleError('speech_denied');
    }
  }

  async listen(options: ListenOptions): Promise<string> {
    await this.mutex.acquire();
    try {
      return options.signal.aborted ? '' : await recognizeUtterance(options, this.isOnDevice);
    } finally {
      this.mutex.release();
    }
  }
}

export const nativeSpeechRecognizer: SpeechRecognizer = new NativeSpeechRecognizer();
