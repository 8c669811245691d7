import { DEFAULT_PERMISSIONS } from '@aboio/domain/access';
import { uniq } from 'es-toolkit';
import { expect, it } from 'vitest';

import { listHelpEntries, searchHelp } from '../helpSearch';

it.each([
  ['BALANCA', 'Conectar bastão e balança'],
  ['como faço a importação do excel?', 'Importar uma planilha'],
  ['esqueci minha senha', 'Proteger a conta ou trocar de celular'],
  ['zebra', undefined],
])('ranks first for %j the article %j', (searchText, expectedTitle) => {
  expect(searchHelp(listHelpEntries(), searchText)[0]?.article.title).toBe(expectedTitle);
});

it("lists only the sections of a field worker's jobs", () => {
  const entries = listHelpEntries(DEFAULT_PERMISSIONS.field);

  expect(uniq(entries.map((entry) => entry.sectionTitle))).toEqual([
    'No curral e no pasto',
    'Sanidade, reprodução e leite',
    'Conta e celular',
  ]);
});
