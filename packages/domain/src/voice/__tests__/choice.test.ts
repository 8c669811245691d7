import { expect, it } from 'vitest';

import { parseChoiceIndex } from '../choice.ts';

it.each([
  ['O primeiro.', 0],
  ['é a segunda opção', 1],
  ['opção três', 2],
  ['o 2º', 1],
])('reads "%s" as index %i', (text, expectedIndex) => {
  expect(parseChoiceIndex(text)).toBe(expectedIndex);
});

it.each(['2', 'o primeiro não', 'espera um segundo', 'novilha'])(
  'finds no choice in "%s"',
  (text) => {
    expect(parseChoiceIndex(text)).toBeNull();
  },
);
