import type { SpeechSynthesizer } from '@/platform/speechSynthesizer';

import type { DevControlGroup } from '../controls/devControl';

const spokenTexts: string[] = [];
let isFailing = false;

/** Records each text and ends its speech at once. */
export const fakeSpeechSynthesizer: SpeechSynthesizer = {
  speak(text) {
    if (isFailing) {
      return Promise.reject(new Error('The speechSynthesizer.fail control is on'));
    }
    spokenTexts.push(text);
    return Promise.resolve();
  },
  stop: () => Promise.resolve(),
};

export const speechSynthesizerControls: DevControlGroup[] = [
  {
    title: 'Spoken texts',
    controls: [
      {
        id: 'speechSynthesizer.getLast',
        label: 'Show the last one',
        run: () => spokenTexts.at(-1) ?? null,
      },
      { id: 'speechSynthesizer.fail', label: 'Fail until a reload', run: () => (isFailing = true) },
    ],
  },
];
