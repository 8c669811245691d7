import type { CalendarDate } from '@aboio/domain/calendar';
import type { Period } from '@aboio/domain/finance';

import type { FarmScope } from '@/database/context';
import { createOffsetPage, type Page } from '@/database/paging';
import type { SqlParameters } from '@/platform/database';

import { getCostCentreParameter } from './costCentreRepository';
import { ENTRY_REFERENCE_COLUMNS, type EntryReference } from './entryRepository';
import { ANIMAL_LINK_CONDITION, buildLotCondition } from './placementSql';
import { getLotParameters, listAnimalTradeIds } from './tradeShareRepository';

const PAGE_SIZE = 60;

export interface LinkTarget {
  linkType: 'lot' | 'animal';
  linkId: string;
}

export interface CostCentreTarget {
  /** Null selects what has no cost centre. */
  costCentreId: string | null;
  period: Period;
}

export type LedgerTarget = LinkTarget | CostCentreTarget;

export interface LedgerItem extends EntryReference {
  id: string;
  source: 'entry' | 'cash';
  date: CalendarDate;
  description: string;
  /** Negative for an expense. For a trade it is the entry's whole amount, not the target's share. */
  amountCents: number;
}

interface Selection {
  sql: string;
  parameters: SqlParameters;
}

const SELECT_ITEMS = `
  SELECT id, source, date, description, incomeCents - expenseCents AS amountCents
  FROM ledgerItems`;

async function selectByLot(scope: FarmScope, lotId: string): Promise<Selection> {
  return {
    sql: `${SELECT_ITEMS} WHERE farmId = :farmId AND ${buildLotCondition('date')}`,
    parameters: { farmId: scope.farmId, ...(await getLotParameters(scope, lotId)) },
  };
}

async function selectByAnimal(scope: FarmScope, animalId: string): Promise<Selection> {
  return {
    sql: `${SELECT_ITEMS} WHERE ${ANIMAL_LINK_CONDITION}
      UNION
      ${SELECT_ITEMS} WHERE source = 'entry' AND tradeId IN (SELECT value FROM json_each(:tradeIds))`,
    parameters: { animalId, tradeIds: JSON.stringify(await listAnimalTradeIds(scope, animalId)) },
  };
}

function selectByLink(scope: FarmScope, { linkType, linkId }: LinkTarget): Promise<Selection> {
  return linkType === 'lot' ? selectByLot(scope, linkId) : selectByAnimal(scope, linkId);
}

async function selectByCostCentre(
  scope: FarmScope,
  { costCentreId, period }: CostCentreTarget,
): Promise<Selection> {
  const costCentreIds = await getCostCentreParameter(scope, costCentreId);
  return {
    sql: `${SELECT_ITEMS}
      WHERE farmId = :farmId AND date BETWEEN :startDate AND :endDate
        AND costCentreId ${costCentreId ? 'IN (SELECT value FROM json_each(:costCentreIds))' : 'IS NULL'}`,
    parameters: { farmId: scope.farmId, ...period, costCentreIds },
  };
}

/** Adds the columns of their entries to the rows of `ledgerItems` that `sql` selects, latest first. */
export function selectLedgerItems<OtherColumns>(
  { database }: FarmScope,
  sql: string,
  parameters: SqlParameters,
): Promise<(LedgerItem & OtherColumns)[]> {
  return database.getAll(
    `SELECT item.*, ${ENTRY_REFERENCE_COLUMNS}
     FROM (${sql}) AS item
     LEFT JOIN entries ON entries.id = item.id
     ORDER BY item.date DESC, item.id`,
    parameters,
  );
}

/** Lists the latest item first. A lot or an animal also gets the entries of its trades. */
export async function listLedgerItems(
  scope: FarmScope,
  { target }: { target: LedgerTarget },
  cursor: number | null = null,
): Promise<Page<LedgerItem>> {
  const { sql, parameters } =
    'linkId' in target
      ? await selectByLink(scope, target)
      : await selectByCostCentre(scope, target);
  const offset = cursor ?? 0;
  const items = await selectLedgerItems(
    scope,
    `${sql} ORDER BY date DESC, id LIMIT ${PAGE_SIZE} OFFSET :offset`,
    { ...parameters, offset },
  );
  return createOffsetPage(items, PAGE_SIZE, offset);
}
