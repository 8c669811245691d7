import { RuleError } from '@aboio/domain/errors';
import {
  costCentreTable,
  deriveId,
  deriveNextId,
  getValidTradeValue,
  type TradeKind,
  tradeMovementTable,
  tradeTable,
} from '@aboio/domain/finance';
import type { FieldsInput } from '@aboio/domain/tables';
import { groupBy } from 'es-toolkit';

import { buildCreate, type Change } from '@/database/changes';
import type { FarmScope } from '@/database/context';
import { listRows } from '@/database/rowReader';
import { buildEntries } from '@/features/finance/services/createEntries';
import { t } from '@/i18n';

import { listPricings } from '../repositories/tradeRepository';

export interface TradeInput extends Omit<FieldsInput<typeof tradeTable>, 'kind' | 'headCount'> {
  /** The account that the entries are expected to be settled in. */
  accountId?: string | null;
  /** Defaults to the farm's centre for purchases or for sales. */
  costCentreId?: string | null;
}

interface TradeSubject {
  kind: TradeKind;
  movementIds: string[];
  headCount: number;
}

async function findCostCentreId(scope: FarmScope, kind: TradeKind): Promise<string | null> {
  const [centre] = await listRows(scope, costCentreTable, {
    where: 'tradeKind = :kind AND NOT isArchived',
    parameters: { kind },
  });
  return centre?.id ?? null;
}

/**
 * Returns the trade, its movement rows and its entries. Every id derives from a movement and its
 * count of earlier prices, so two phones that price the same movement bill it once.
 */
export async function buildTrade(
  scope: FarmScope,
  { kind, movementIds, headCount }: TradeSubject,
  { accountId, costCentreId, ...input }: TradeInput,
): Promise<[trade: Change, ...Change[]]> {
  const [firstMovementId] = [...movementIds].sort();
  if (firstMovementId === undefined) {
    throw new RuleError('trade_has_no_movement');
  }
  const fields = tradeTable.fields.parse({ ...input, kind, headCount });
  const { netCents } = getValidTradeValue(fields);

  const pricingsByMovement = groupBy(
    await listPricings(scope, movementIds),
    (row) => row.movementId,
  );
  const earlierTradeIds = pricingsByMovement[firstMovementId]?.map((row) => row.tradeId) ?? [];
  const tradeId = deriveNextId('trade', firstMovementId, earlierTradeIds);
  const pricings = movementIds.map((movementId) => {
    const earlierIds = pricingsByMovement[movementId]?.map((row) => row.id) ?? [];
    return buildCreate(
      tradeMovementTable,
      { tradeId, movementId },
      deriveNextId('tradeMovement', movementId, earlierIds),
    );
  });

  const entries = buildEntries(
    {
      tradeId,
      accountId,
      kind: kind === 'sale' ? 'receivable' : 'payable',
      description: t(`trades.titles.${kind}`, { count: headCount }),
      amountCents: netCents,
      dueDate: fields.firstDueDate,
      counterparty: fields.counterparty,
      costCentreId: costCentreId ?? (await findCostCentreId(scope, kind)),
      seriesKind: 'installments',
      seriesLength: fields.installmentCount,
    },
    (index) => deriveId('installment', tradeId, index),
  );
  return [buildCreate(tradeTable, fields, tradeId), ...pricings, ...entries];
}
