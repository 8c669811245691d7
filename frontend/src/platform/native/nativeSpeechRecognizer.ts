import { RuleError } from '@aboio/domain/errors';
import { Mutex } from 'async-mutex';
import {
  ExpoSpeechRecognitionModule as recognition,
  type ExpoSpeechRecognitionOptions,
} from 'expo-speech-recognition';

import type { ListenOptions, SpeechRecognizer } from '../speechRecognizer';
import { recognizeUtterance } from './recognizeUtterance';

const LOCALE = 'pt-BR';
/** Android fails a session that starts while the previous one is still unbinding its service. */
const RESTART_DELAY_MS = 300;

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

/** A recognition service that cannot list its languages may still recognize over the network. */
function isLocaleInstalled(): Promise<boolean> {
  return recognition.getSupportedLocales({}).then(
    ({ installedLocales }) => installedLocales.includes(LOCALE),
    () => false,
  );
}

class NativeSpeechRecognizer implements SpeechRecognizer {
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
    const releaseMutex = await this.mutex.acquire();
    const recognitionOptions = {
      ...RECOGNITION_OPTIONS,
      requiresOnDeviceRecognition: this.isOnDevice,
      contextualStrings: options.vocabulary,
    };
    try {
      return options.signal.aborted ? '' : await recognizeUtterance(recognitionOptions, options);
    } finally {
      setTimeout(releaseMutex, RESTART_DELAY_MS);
    }
  }
}

export const nativeSpeechRecognizer: SpeechRecognizer = new NativeSpeechRecognizer();
