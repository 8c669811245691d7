import { expect, it } from 'vitest';

import * as translations from '@/i18n/pt-BR';

import { listHelpEntries } from '../helpSearch';

function listTexts(value) {
  return typeof value === 'string' ? [value] : Object.values(value).flatMap(listTexts);
}

it('names only buttons, tabs and fields that the app has', () => {
  const appTexts = new Set(listTexts(translations));

  const labels = listHelpEntries()
    .flatMap(({ article }) => article.steps)
    .flatMap((step) => step.split('*').filter((_part, index) => index % 2 === 1));

  expect(labels.filter((label) => !appTexts.has(label))).toEqual([]);
});
