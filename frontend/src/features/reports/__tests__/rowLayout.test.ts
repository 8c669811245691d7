import { expect, it } from 'vitest';

import { FORMATS, NOT_APPLICABLE } from '../model';
import { layOutRow } from '../model/rowLayout';

function layOutCell(role, value) {
  return layOutRow([{ role, header: 'Mortes', format: FORMATS.count }], {
    values: [value],
    link: null,
  });
}

it.each([
  ['detail', 0, ['0']],
  ['detail', null, ['—']],
  ['detail', NOT_APPLICABLE, []],
  ['term', 0, []],
  ['term', 1200, ['1.200']],
])('shows a %s of %j as %j', (role, value, expectedTexts) => {
  expect(layOutCell(role, value).details.map(({ text }) => text)).toEqual(expectedTexts);
});

it('puts the header before a number in the subtitle', () => {
  expect(layOutCell('subtitle', 3).subtitle).toBe('Mortes:\u00a03');
});
