import { describe, expect, it } from 'vitest';

import { derivePlacements } from '../index.ts';

function createMovement(reason, date, overrides = {}) {
  return {
    id: `${reason}-${date}`,
    reason,
    date,
    recordedAt: '2027-04-01T00:00:00.000Z',
    toLotId: null,
    toPaddockId: null,
    ...overrides,
  };
}

const purchase = createMovement('purchase', '2027-03-01', { toLotId: 'L1', toPaddockId: 'P1' });

describe('derivePlacements', () => {
  it('orders a backdated movement by its date', () => {
    const movements = [
      purchase,
      createMovement('transfer', '2027-03-10', { toPaddockId: 'P2' }),
      createMovement('transfer', '2027-03-05', {
        toPaddockId: 'P3',
        recordedAt: '2027-04-02T00:00:00.000Z',
      }),
    ];

    expect(derivePlacements(movements, null)).toMatchObject([
      { paddockId: 'P1', startDate: '2027-03-01', endDate: '2027-03-05' },
      { paddockId: 'P3', startDate: '2027-03-05', endDate: '2027-03-10' },
      { paddockId: 'P2', startDate: '2027-03-10', endDate: null },
    ]);
  });

  it('keeps the lot when a movement names only a paddock', () => {
    const movements = [purchase, createMovement('transfer', '2027-03-10', { toPaddockId: 'P2' })];

    expect(derivePlacements(movements, null).at(-1).lotId).toBe('L1');
  });

  it('ignores a movement dated after a sale', () => {
    const movements = [
      purchase,
      createMovement('sale', '2027-03-10'),
      createMovement('transfer', '2027-03-11', { toLotId: 'L2' }),
    ];

    expect(derivePlacements(movements, null).at(-1)).toMatchObject({ status: 'sold', lotId: 'L1' });
  });

  it('puts a purchase before a transfer with an earlier date', () => {
    const movements = [createMovement('transfer', '2027-02-20', { toLotId: 'L2' }), purchase];

    expect(derivePlacements(movements, null)).toMatchObject([
      { reason: 'purchase', startDate: '2027-03-01' },
      { reason: 'transfer', startDate: '2027-03-01' },
    ]);
  });

  it('starts a registration at an earlier first weighing', () => {
    const [entry] = derivePlacements([createMovement('registration', '2027-03-01')], '2026-12-20');

    expect(entry.startDate).toBe('2026-12-20');
  });

  it('replaces a registration with a birth recorded for the same animal', () => {
    const movements = [
      createMovement('registration', '2027-03-01', { toLotId: 'L1' }),
      createMovement('birth', '2027-02-10'),
    ];

    expect(derivePlacements(movements, null)).toMatchObject([
      { reason: 'birth', startDate: '2027-02-10', lotId: 'L1' },
    ]);
  });

  it('counts the second registration of a merged duplicate as a transfer', () => {
    const movements = [
      createMovement('registration', '2027-03-01'),
      createMovement('registration', '2027-03-02'),
    ];

    expect(derivePlacements(movements, null).map(({ reason }) => reason)).toEqual([
      'registration',
      'transfer',
    ]);
  });
});
