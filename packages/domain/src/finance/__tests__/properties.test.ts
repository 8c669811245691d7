import { sum, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { addCalendarDays } from '../../calendar/index.ts';
import {
  allocateLotCosts,
  allocateTradeCents,
  MAX_AMOUNT_CENTS,
  MAX_SERIES_LENGTH,
  scheduleSeries,
} from '../index.ts';

const OPTIONS = { seed: 2027, numRuns: 300 };

const cents = fc.integer({ min: 1, max: MAX_AMOUNT_CENTS });
const lotId = fc.constantFrom('lot1', 'lot2');
const installments = fc.record({
  amountCents: cents,
  seriesLength: fc.integer({ min: 1, max: MAX_SERIES_LENGTH }),
  seriesKind: fc.constant('installments'),
  dueDate: fc.constant('2027-01-31'),
});

it('installments add up to the amount', () => {
  fc.assert(
    fc.property(installments, (terms) => {
      expect(sumBy(scheduleSeries(terms), ({ amountCents }) => amountCents)).toBe(
        terms.amountCents,
      );
    }),
    OPTIONS,
  );
});

it('installments differ by at most one cent', () => {
  fc.assert(
    fc.property(installments, (terms) => {
      const amountsCents = scheduleSeries(terms).map(({ amountCents }) => amountCents);
      expect(Math.max(...amountsCents) - Math.min(...amountsCents)).toBeLessThanOrEqual(1);
    }),
    OPTIONS,
  );
});

it('the shares of a trade add up to its total', () => {
  const weightsKg = fc.array(fc.option(fc.double({ min: 20, max: 1500, noNaN: true })), {
    minLength: 1,
    maxLength: 300,
    size: 'max',
  });
  fc.assert(
    fc.property(cents, weightsKg, (totalCents, weights) => {
      expect(sum(allocateTradeCents(totalCents, weights))).toBe(totalCents);
    }),
    OPTIONS,
  );
});

it('allocated and unallocated lot costs add up to the costs', () => {
  const month = fc.constantFrom('2027-01-01', '2027-02-01', '2027-03-01');
  const costs = fc.array(fc.record({ lotId, month, costCents: cents }));
  const cohort = fc
    .tuple(
      lotId,
      fc.nat(90),
      fc.option(fc.nat(60)),
      fc.uniqueArray(fc.nat(40).map(String), { minLength: 1 }),
    )
    .map(([cohortLotId, startDay, dayCount, animalIds]) => ({
      lotId: cohortLotId,
      animalIds,
      startDate: addCalendarDays('2027-01-01', startDay),
      endDate: dayCount === null ? null : addCalendarDays('2027-01-01', startDay + dayCount),
    }));

  fc.assert(
    fc.property(costs, fc.array(cohort), (lotCosts, cohorts) => {
      const { centsByAnimal, unallocatedCents } = allocateLotCosts(lotCosts, cohorts);
      expect(sum([...centsByAnimal.values()]) + unallocatedCents).toBe(
        sumBy(lotCosts, ({ costCents }) => costCents),
      );
    }),
    OPTIONS,
  );
});
