import { RuleError } from '@aboio/domain/errors';
import { expect, it } from 'vitest';

import { findCalvingErrorField } from '../forms/breedingForm';

it.each([
  [['a7'], 'calves.0.tag'],
  [['A7', '8'], 'calves.0.tag'],
  [[null, 'A7'], 'calves.1.tag'],
  [['A7', 'A7'], 'calves.1.tag'],
])('assigns the duplicate tag A7 among %j to %s', (tags, expectedField) => {
  const error = new RuleError('tag_in_use', { tag: 'A7' });
  const values = { kind: 'calving', calves: tags.map((tag) => ({ tag })) };

  expect(findCalvingErrorField(error, values)).toBe(expectedField);
});

it('assigns a male to the dam field of a calving', () => {
  const error = new RuleError('animal_is_male', { tag: '12' });

  expect(findCalvingErrorField(error, { kind: 'calving', calves: [] })).toBe('damId');
});
