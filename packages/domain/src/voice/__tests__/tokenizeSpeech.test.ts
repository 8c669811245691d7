import { expect, it } from 'vitest';

import { tokenizeSpeech } from '../index.ts';

it.each([
  ['quatrocentos e doze', ['412']],
  ['dois mil trezentos e quarenta e um', ['2341']],
  ['mil e vinte', ['1020']],
  ['400 e 12', ['412']],
  ['400 é 12', ['400', 'e', '12']],
  ['doze trinta e quatro', ['12', '34']],
  ['zero meia sete', ['0', '6', '7']],
  ['quinze e meia', ['15', 'e', 'meia']],
  ['meia dúzia', ['6']],
  ['007', ['007']],
  ['1.234', ['1234']],
  ['412,5kg.', ['412,5', 'kg', ',']],
  ['1234,412', ['1234', ',', '412']],
])('tokenizes "%s" as %j', (transcript, expected) => {
  expect(tokenizeSpeech(transcript).map(({ text }) => text)).toEqual(expected);
});
