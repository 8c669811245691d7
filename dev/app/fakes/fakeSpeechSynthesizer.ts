import type { SpeechSynthesizer } from '@/platform/speechSynthesizer';

import type { DevControlGroup } from '../controls/devControl';

export const fakeSpeechSynthesizer: SpeechSynthesizer = {};

export const speechSynthesizerControls: DevControlGroup[] = [];
