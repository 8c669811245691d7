import { voiceActionSchema } from '@aboio/domain/voice';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { gradePhrase } from '@dev/voice/gradePhrase.ts';
import { loadPhraseSet } from '@dev/voice/phraseSets.ts';

import { interpretSpeech } from '../interpretSpeech.ts';

const phrases = loadPhraseSet('development');

it.each(phrases)('interprets $request.text as $expected', (phrase) => {
  expect(gradePhrase(phrase)).toBe('exact');
});

it('keeps a phrase that says more than its status as the notes', () => {
  const text = 'o 12 tá mancando da pata traseira';

  expect(interpretSpeech({ text })).toMatchObject({ status: 'lame', notes: text });
});

it('adds no notes to a phrase that the status fully describes', () => {
  expect(interpretSpeech({ text: 'o 12 tá mancando' })).not.toHaveProperty('notes');
});

it('returns a valid action for any sequence of words', () => {
  const words = phrases.flatMap(({ request }) => request.text.split(' '));
  const word = fc.oneof(
    { arbitrary: fc.constantFrom(...words), weight: 10 },
    {
      arbitrary: fc.constantFrom(
        '0',
        '0,0001',
        '9'.repeat(60),
        'z'.repeat(90),
        '🐂',
        '/',
        'constructor',
      ),
      weight: 1,
    },
  );
  const property = fc.property(
    fc.constantFrom(...phrases),
    fc.array(word, { minLength: 1 }),
    ({ request }, sequence) => {
      const action = interpretSpeech({ ...request, text: sequence.join(' ') });

      expect(voiceActionSchema.safeParse(action).success).toBe(true);
    },
  );

  fc.assert(property, { numRuns: 2000, seed: 1 });
});
