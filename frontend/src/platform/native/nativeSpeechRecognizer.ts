import type { SpeechRecognizer } from '../speechRecognizer';

export const nativeSpeechRecognizer: SpeechRecognizer = {};
