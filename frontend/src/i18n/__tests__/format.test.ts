import { expect, it } from 'vitest';

import * as i18n from '..';

const NOW = new Date('2027-01-08T12:00:00.000Z');

it.each([
  ['formatKg', [1234.5], '1.234,5 kg'],
  ['formatKg', [null], '—'],
  ['formatAdg', [1], '1,000 kg/dia'],
  ['formatAdg', [-0.133], '−0,133 kg/dia'],
  ['formatAdg', [-0.0001], '0,000 kg/dia'],
  ['formatArrobas', [18.72, 2], '18,72 @'],
  ['formatPercent', [NaN], '—'],
  ['formatCents', [1234567890], 'R$ 12.345.678,90'],
  ['formatCents', [-1230000], '−R$ 12.300,00'],
  ['formatSigned', [30, i18n.formatKg], '+30 kg'],
  ['formatEid', ['076000123456789'], '076 000123456789'],
  ['formatDate', ['2027-01-08'], '08/01/2027'],
  ['formatMonthYear', ['2027-03'], 'mar/27'],
  ['formatDateTime', ['2027-01-08T02:30:00.000Z', 'America/Cuiaba'], '07/01/2027 às 22:30'],
  ['formatRelativeDate', ['2027-01-08', '2027-01-08'], 'hoje'],
  ['formatRelativeDate', ['2026-12-09', '2027-01-08'], 'há 30 dias'],
  ['formatRelativeTime', ['2027-01-08T09:30:00.000Z', NOW], 'há 2 horas'],
  ['formatRelativeTime', ['2027-01-08T12:05:00.000Z', NOW], 'agora'],
])('%s(%j) is %s', (formatterName, args, expectedText) => {
  expect(i18n[formatterName](...args).replaceAll('\u00a0', ' ')).toBe(expectedText);
});
