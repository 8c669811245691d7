import { expect, it } from 'vitest';

import { countDaysInMilk, deriveBreedingState } from '../index.ts';

const CALVING = { kind: 'calving', date: '2025-11-01' };
const SERVICE = { kind: 'insemination', date: '2026-01-01' };
const POSITIVE_CHECK = { kind: 'pregnancyCheck', date: '2026-03-01', isPregnant: true };
const NEGATIVE_CHECK = { ...POSITIVE_CHECK, isPregnant: false };
const WEANING = { kind: 'weaning', date: '2026-06-01' };
const DRY_OFF = { kind: 'dryOff', date: '2026-08-01' };

function deriveState(events, calfBirthDates = []) {
  return deriveBreedingState({ events, calfBirthDates, gestationDays: 292 });
}

it.each([
  ['no event', [], null, null],
  ['a service', [SERVICE], 'served', '2026-10-20'],
  ['a positive check', [SERVICE, POSITIVE_CHECK], 'pregnant', '2026-10-20'],
  ['a service recorded after its check', [POSITIVE_CHECK, SERVICE], 'pregnant', '2026-10-20'],
  [
    'a repeated service',
    [SERVICE, { ...SERVICE, date: '2026-01-22' }, POSITIVE_CHECK],
    'pregnant',
    '2026-11-10',
  ],
  [
    'a service too recent to detect',
    [SERVICE, { ...SERVICE, date: '2026-02-25' }, POSITIVE_CHECK],
    'pregnant',
    '2026-10-20',
  ],
  [
    "the examiner's estimate",
    [SERVICE, { ...POSITIVE_CHECK, pregnancyDays: 30 }],
    'pregnant',
    '2026-11-18',
  ],
  ['a positive check with no service', [POSITIVE_CHECK], 'pregnant', null],
  [
    'a service of an earlier season',
    [SERVICE, { ...POSITIVE_CHECK, date: '2027-03-01' }],
    'pregnant',
    null,
  ],
  ['a negative check', [SERVICE, NEGATIVE_CHECK], 'open', null],
  [
    'an abortion',
    [SERVICE, POSITIVE_CHECK, { kind: 'abortion', date: '2026-04-01' }],
    'open',
    null,
  ],
  ['a calving', [CALVING], 'calved', null],
  ['a weaning', [CALVING, WEANING], 'open', null],
  [
    'a weaning during a pregnancy',
    [CALVING, SERVICE, POSITIVE_CHECK, WEANING],
    'pregnant',
    '2026-10-20',
  ],
])(
  'derives the status and expected calving from %s',
  (_title, events, breedingStatus, expectedCalvingDate) => {
    expect(deriveState(events)).toMatchObject({ breedingStatus, expectedCalvingDate });
  },
);

it('keeps the date of a recorded calving when the birth date of its calf differs', () => {
  expect(deriveState([CALVING], ['2025-11-10']).lastCalvingDate).toBe('2025-11-01');
});

it.each([
  ['no calving', [], null],
  ['a calving', [CALVING], 365],
  ['a dry-off', [CALVING, DRY_OFF], null],
  ['a calving after a dry-off', [CALVING, DRY_OFF, { ...CALVING, date: '2026-10-20' }], 12],
])('counts the days in milk after %s', (_title, events, expectedDayCount) => {
  expect(countDaysInMilk(deriveState(events), '2026-11-01')).toBe(expectedDayCount);
});
