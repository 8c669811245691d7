import type { SpeechSynthesizer } from '../speechSynthesizer';

export const nativeSpeechSynthesizer: SpeechSynthesizer = {};
