import { DEFAULT_PERMISSIONS } from '@aboio/domain/access';
import { countBy } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { insertAccount } from '@dev/testing/financeFixtures.ts';

import { REPORT_DEFINITIONS } from '../definitions';
import { listCatalog } from '../services/catalog';
import { createReportScope } from '../services/runReport';
import { DEFAULT_FILTERS, readReport } from './reportReader';
import { createSampleFarm } from './sampleFarm';

const { phone, recria, centreIds } = await createSampleFarm();

const FILTER_VALUES = {
  ...recria,
  period: { startDate: '2027-03-11', endDate: '2027-03-15' },
  category: 'garrote',
  costCentreId: centreIds.Sanidade,
  accountId: await insertAccount(phone, { name: 'Poupança' }),
  targetWeightKg: 400,
};

describe.each(REPORT_DEFINITIONS)('$id', (definition) => {
  it.each(definition.filterNames)('changes its figures with the filter %s', async (name) => {
    const unfiltered = await readReport(phone, definition.id);

    const filtered = await readReport(phone, definition.id, { [name]: FILTER_VALUES[name] });

    expect(filtered.figures).not.toEqual(unfiltered.figures);
  });

  it('has no rows for an empty farm that shares the database', async () => {
    const scope = { ...(await createReportScope(phone)), farmId: 'another-farm' };

    const { table } = await definition.build(scope, DEFAULT_FILTERS);

    expect(table.rows).toEqual([]);
  });
});

it.each([
  ['owner', { herd: 8, performance: 7, finance: 9, field: 5 }],
  ['manager', { herd: 8, performance: 7, field: 5 }],
  ['field', {}],
])('lists the reports that the role %s may see', (role, expectedCounts) => {
  const catalog = listCatalog(REPORT_DEFINITIONS, DEFAULT_PERMISSIONS[role], '');

  expect(countBy(catalog, ({ group }) => group)).toEqual(expectedCounts);
});

it.each([
  ['INVENTARIO', 'inventory'],
  ['gta', 'ageBands'],
  ['desfrute', 'production'],
  ['contador', 'statement'],
  ['caixa fluxo', 'cashFlow'],
])('finds by "%s" the report %s', (searchText, expectedId) => {
  const catalog = listCatalog(REPORT_DEFINITIONS, DEFAULT_PERMISSIONS.owner, searchText);

  expect(catalog.map(({ id }) => id)).toEqual([expectedId]);
});
