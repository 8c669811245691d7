import { RuleError } from '@aboio/domain/errors';
import {
  entryTable,
  TRADE_KINDS,
  tradeMovementTable,
  tradeTable,
  tradeTermsSchema,
} from '@aboio/domain/finance';
import { isEqual, pick } from 'es-toolkit';
import { z } from 'zod';

import { buildDelete, buildRepeatedDeletes, buildUpdate, type Change } from '@/database/changes';
import type { FarmContext, FarmScope } from '@/database/context';
import { transactFarm } from '@/database/farmTransaction';
import { saveChanges, writeChangeGroups } from '@/database/saveChanges';
import type { MovementDraft } from '@/features/movements/movementDraft';
import { summarizeMovementDraft } from '@/features/movements/repositories/draftRepository';
import { buildMovementDraft } from '@/features/movements/services/saveMovementDraft';

import { getTradeDetails, listPricings, type TradeDetails } from '../repositories/tradeRepository';
import { summarizeMovements } from '../repositories/unpricedRepository';
import { buildTrade, type TradeInput } from './buildTrade';

/** Saves a purchase or sale and its price as one action. Resolves with the ids of the movements. */
export function recordPricedMovement(
  context: FarmContext,
  { draft, price }: { draft: MovementDraft; price: TradeInput },
): Promise<string[]> {
  return transactFarm(context, async (scope) => {
    const kind = z.enum(TRADE_KINDS).parse(draft.reason);
    const { headCount } = await summarizeMovementDraft(scope, draft);
    const { changes, movementIds } = await buildMovementDraft(scope, draft);
    const tradeChanges = await buildTrade(scope, { kind, movementIds, headCount }, price);
    await writeChangeGroups(scope, [[...changes, ...tradeChanges]]);
    return movementIds;
  });
}

/** Prices movements that are already saved. Resolves with the id of the trade. */
export async function priceMovements(
  context: FarmContext,
  { movementIds, price }: { movementIds: string[]; price: TradeInput },
): Promise<string> {
  const [trade] = await saveChanges(context, async (scope) => {
    const pricings = await listPricings(scope, movementIds);
    const pricing = pricings.find((row) => row.deletedAt === null);
    if (pricing) {
      throw new RuleError('movement_already_priced', { movementId: pricing.movementId });
    }
    return [
      ...(await buildTrade(scope, await summarizeMovements(scope, { movementIds }), price)),
      ...buildRepeatedDeletes(tradeMovementTable, pricings),
    ];
  });
  return trade.rowId;
}

/** The entries stay, and count as cancelled, so that a settlement made offline keeps its entry. */
async function buildTradeDeletion(
  scope: FarmScope,
  { trade, movementIds, hasSettlement }: TradeDetails,
): Promise<Change[]> {
  if (hasSettlement) {
    throw new RuleError('trade_has_settlement', { tradeId: trade.id });
  }
  const pricings = (await listPricings(scope, movementIds)).filter(
    (row) => row.tradeId === trade.id,
  );
  return [
    buildDelete(tradeTable, trade.id),
    ...pricings.map(({ id }) => buildDelete(tradeMovementTable, id)),
  ];
}

export async function deleteTrade(context: FarmContext, args: { tradeId: string }): Promise<void> {
  await saveChanges(context, async (scope) =>
    buildTradeDeletion(scope, await getTradeDetails(scope, args)),
  );
}

/** A change of terms replaces the trade and its entries. Resolves with the id of the current trade. */
export async function updateTrade(
  context: FarmContext,
  { tradeId, fields }: { tradeId: string; fields: Partial<TradeInput> },
): Promise<string> {
  const [change] = await saveChanges(context, async (scope): Promise<[Change, ...Change[]]> => {
    const details = await getTradeDetails(scope, { tradeId });
    const { trade, movementIds, entries } = details;
    const storedTerms = tradeTermsSchema.parse(trade);
    const terms = tradeTermsSchema.parse({ ...trade, ...fields, headCount: trade.movedHeadCount });

    if (isEqual(terms, storedTerms)) {
      return [
        buildUpdate(tradeTable, tradeId, pick(fields, ['counterparty', 'gtaNumber'])),
        ...entries.map(({ id }) =>
          buildUpdate(entryTable, id, pick(fields, ['counterparty', 'accountId'])),
        ),
      ];
    }
    const price = {
      ...pick(trade, ['counterparty', 'gtaNumber']),
      accountId: entries[0]?.accountId,
      costCentreId: entries[0]?.costCentreId,
      ...fields,
      ...terms,
    };
    const subject = { kind: trade.kind, movementIds, headCount: terms.headCount };
    return [
      ...(await buildTrade(scope, subject, price)),
      ...(await buildTradeDeletion(scope, details)),
    ];
  });
  return change.rowId;
}
