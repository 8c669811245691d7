import { addCalendarDays } from '@aboio/domain/calendar';

import type { Change } from '@/database/changes';
import type { FarmScope } from '@/database/context';
import {
  listUnpricedBatches,
  type MovementsSummary,
  summarizeMovements,
} from '@/features/trades/repositories/unpricedRepository';
import { buildTrade, type TradeInput } from '@/features/trades/services/buildTrade';

import type { Random } from '../Random.ts';

/** Funrural and the state fund. */
const SALE_DEDUCTION_CENTS_PER_HEAD = 9400;

function createPrice(
  { kind, date, headCount, totalWeightKg }: MovementsSummary,
  random: Random,
): TradeInput {
  if (kind === 'sale') {
    return {
      priceUnit: 'arroba',
      unitPriceCents: random.nextInteger(312, 328) * 100,
      totalWeightKg,
      yieldPercent: 54,
      deductionCents: headCount * SALE_DEDUCTION_CENTS_PER_HEAD,
      firstDueDate: addCalendarDays(date, 30),
      counterparty: 'Frigorífico regional',
    };
  }
  return {
    priceUnit: 'kg',
    unitPriceCents: random.nextInteger(105, 118) * 10,
    totalWeightKg,
    firstDueDate: addCalendarDays(date, 10),
    installmentCount: 4,
    counterparty: 'Leilão regional',
  };
}

/** Prices every purchase and sale of the herd's history. */
export async function buildTrades(
  scope: FarmScope,
  accountId: string,
  random: Random,
): Promise<Change[]> {
  const batches = await listUnpricedBatches(scope);
  const changes: Change[] = [];
  for (const movementId of batches.flatMap(({ movementIds }) => movementIds)) {
    const subject = await summarizeMovements(scope, { movementIds: [movementId] });
    const gtaNumber = String(random.nextInteger(100_000, 999_999));
    const price = { ...createPrice(subject, random), accountId, gtaNumber };
    changes.push(...(await buildTrade(scope, subject, price)));
  }
  return changes;
}
