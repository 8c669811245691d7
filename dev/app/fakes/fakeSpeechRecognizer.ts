import type { SpeechRecognizer } from '@/platform/speechRecognizer';

import type { DevControlGroup } from '../controls/devControl';

export const fakeSpeechRecognizer: SpeechRecognizer = {};

export const speechRecognizerControls: DevControlGroup[] = [];
