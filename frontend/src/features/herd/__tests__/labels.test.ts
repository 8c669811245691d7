import { expect, it } from 'vitest';

import { formatAge, formatCategory, formatPaddockName } from '../labels';

it('names a female calf "Bezerra"', () => {
  expect(formatCategory('bezerro', 'F')).toBe('Bezerra');
});

it.each([
  ['2027-03-15', 'Recém-nascido'],
  ['2027-03-03', '12 dias'],
  ['2027-02-15', '1 mês'],
  ['2025-01-01', '26 meses'],
  ['2020-01-01', '7 anos'],
  [null, null],
])('formats the age of an animal born on %s', (birthDate, expectedAge) => {
  expect(formatAge({ birthDate, exitDate: null }, '2027-03-15')).toBe(expectedAge);
});

it('stops the age at the exit from the herd', () => {
  expect(formatAge({ birthDate: '2025-01-01', exitDate: '2026-01-01' }, '2027-03-15')).toBe(
    '12 meses',
  );
});

it.each([
  ['4-TN', 'Piquete 4-TN'],
  ['Pasto 4', 'Pasto 4'],
  ['3 Barras', '3 Barras'],
])('shows the paddock %s as %s', (name, expected) => {
  expect(formatPaddockName(name)).toBe(expected);
});
