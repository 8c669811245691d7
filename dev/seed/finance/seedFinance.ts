import { addCalendarDays, addCalendarMonths, type CalendarDate } from '@aboio/domain/calendar';
import { costCentreTable, financialAccountTable, getMonthPeriod } from '@aboio/domain/finance';
import { animalTable, type LotPurpose, lotTable } from '@aboio/domain/herd';
import { createId } from '@aboio/domain/ids';
import { range } from 'es-toolkit';

import { buildCreate, buildUpdate, type Change } from '@/database/changes';
import type { FarmScope } from '@/database/context';
import { listRows } from '@/database/rowReader';
import { buildEntries } from '@/features/finance/services/createEntries';

import { PLANNED_HEAD_COUNT } from '../herd/ranchPlan.ts';
import type { SeedOptions } from '../seedStep.ts';
import { buildTrades } from './buildTrades.ts';
import { FinanceHistory } from './FinanceHistory.ts';
import {
  MONTHLY_WITHDRAWAL_CENTS,
  NUTRITION_BY_PURPOSE,
  RECURRING_ITEMS,
  UPCOMING_BILLS,
  VACCINATION_CENTS_PER_HEAD,
  VACCINATION_MONTHS,
} from './financePlan.ts';

const HISTORY_MONTH_COUNT = 18;
const TREATED_SHARE = 0.02;
const RESERVE_CENTS = { bank: 18_000_000, tradeBank: 6_500_000, cash: 150_000 };

interface FinanceSeed extends SeedOptions {
  scope: FarmScope;
  history: FinanceHistory;
  scale: number;
  accountIds: Record<keyof typeof RESERVE_CENTS, string>;
  costCentreIds: Record<string, string>;
}

export async function seedFinance(scope: FarmScope, options: SeedOptions): Promise<Change[]> {
  const { today, headCount, random } = options;
  const [cashAccount] = await listRows(scope, financialAccountTable);
  if (!cashAccount) {
    throw new Error(`Farm ${scope.farmId} must have its initial account, and has none`);
  }
  const costCentres = await listRows(scope, costCentreTable);
  const history = new FinanceHistory(today);
  const seed: FinanceSeed = {
    ...options,
    scope,
    history,
    scale: headCount / PLANNED_HEAD_COUNT,
    accountIds: { bank: createId(), tradeBank: createId(), cash: cashAccount.id },
    costCentreIds: Object.fromEntries(costCentres.map(({ name, id }) => [name, id])),
  };

  for (const monthOffset of range(1 - HISTORY_MONTH_COUNT, 1)) {
    const month = addCalendarMonths(getMonthPeriod(today).startDate, monthOffset);
    addRecurringItems(seed, month);
    await addLotCosts(seed, month);
  }
  await addTreatments(seed);
  await addUpcomingBills(seed);
  history.addAndSettle(await buildTrades(scope, seed.accountIds.tradeBank, random));
  return [...buildAccounts(seed), ...history.changes];
}

function buildAccounts({ history, accountIds, scale }: FinanceSeed): Change[] {
  function getOpening(key: keyof typeof RESERVE_CENTS): { openingBalanceCents: number } {
    const reserveCents = Math.round(RESERVE_CENTS[key] * scale);
    return { openingBalanceCents: history.getRequiredOpeningCents(accountIds[key]) + reserveCents };
  }
  return [
    buildCreate(
      financialAccountTable,
      { name: 'Conta corrente', type: 'bank', ...getOpening('bank') },
      accountIds.bank,
    ),
    buildCreate(
      financialAccountTable,
      { name: 'Cooperativa', type: 'bank', ...getOpening('tradeBank') },
      accountIds.tradeBank,
    ),
    buildUpdate(financialAccountTable, accountIds.cash, getOpening('cash')),
  ];
}

function getMonthNumber(month: CalendarDate): number {
  return Number(month.slice(5, 7));
}

function addRecurringItems(
  { history, accountIds, costCentreIds, scale, random }: FinanceSeed,
  month: CalendarDate,
): void {
  history.addTransfer(accountIds.bank, {
    accountId: accountIds.cash,
    amountCents: Math.round(MONTHLY_WITHDRAWAL_CENTS * scale),
    date: month,
    description: 'Saque para o caixa',
  });
  for (const { kind, dayOfMonth, months, costCentreName, ...item } of RECURRING_ITEMS) {
    if (months && !months.includes(getMonthNumber(month))) {
      continue;
    }
    const date = addCalendarDays(month, dayOfMonth - 1);
    const amountCents = Math.round(item.amountCents * scale * random.nextAround(1, 0.08));
    const fields = { ...item, amountCents, costCentreId: costCentreIds[costCentreName] };
    if (kind === 'cashExpense') {
      history.addTransaction({
        ...fields,
        accountId: accountIds.cash,
        amountCents: -amountCents,
        date,
      });
    } else {
      history.addAndSettle(
        buildEntries({ ...fields, kind, accountId: accountIds.bank, dueDate: date }),
      );
    }
  }
}

async function addLotCosts(
  { scope, history, accountIds, costCentreIds, random }: FinanceSeed,
  month: CalendarDate,
): Promise<void> {
  const lots = await scope.database.getAll<{ id: string; purpose: LotPurpose; headCount: number }>(
    `SELECT lots.id, purpose, COUNT(*) AS headCount
     FROM placements CROSS JOIN lots ON lots.id = placements.lotId
     WHERE placements.farmId = :farmId AND status = 'active'
       AND startDate <= :month AND (endDate IS NULL OR endDate > :month)
     GROUP BY lots.id`,
    { farmId: scope.farmId, month },
  );
  for (const [index, { id, purpose, headCount }] of lots.entries()) {
    const { description, monthlyCentsPerHead } = NUTRITION_BY_PURPOSE[purpose];
    const bill = {
      kind: 'payable',
      linkType: 'lot',
      linkId: id,
      accountId: accountIds.bank,
      counterparty: 'Casa agropecuária',
      dueDate: addCalendarDays(month, 9 + 3 * (index % 7)),
    } as const;
    const amountCents = Math.round(headCount * monthlyCentsPerHead * random.nextAround(1, 0.1));
    history.addAndSettle(
      buildEntries({ ...bill, description, amountCents, costCentreId: costCentreIds['Nutrição'] }),
    );
    if (VACCINATION_MONTHS.includes(getMonthNumber(month))) {
      history.addAndSettle(
        buildEntries({
          ...bill,
          description: 'Vacinas e vermífugo',
          amountCents: headCount * VACCINATION_CENTS_PER_HEAD,
          costCentreId: costCentreIds['Sanidade'],
        }),
      );
    }
  }
}

async function addTreatments({
  scope,
  history,
  accountIds,
  costCentreIds,
  headCount,
  today,
  random,
}: FinanceSeed): Promise<void> {
  const animals = await listRows(scope, animalTable, {
    where: "status = 'active'",
    limit: Math.ceil(headCount * TREATED_SHARE),
  });
  for (const { id } of animals) {
    history.addTransaction({
      accountId: accountIds.cash,
      amountCents: -random.nextInteger(60, 320) * 100,
      date: addCalendarDays(today, -random.nextInteger(1, 300)),
      description: random.pickItem(['Atendimento veterinário', 'Antibiótico', 'Casqueamento']),
      costCentreId: costCentreIds['Sanidade'],
      linkType: 'animal',
      linkId: id,
    });
  }
}

async function addUpcomingBills({
  scope,
  history,
  accountIds,
  costCentreIds,
  scale,
  today,
}: FinanceSeed): Promise<void> {
  const payable = { kind: 'payable', accountId: accountIds.bank } as const;
  for (const { daysUntilDue, costCentreName, amountCents, ...bill } of UPCOMING_BILLS) {
    history.addOpenEntry(
      {
        ...payable,
        ...bill,
        amountCents: Math.round(amountCents * scale),
        costCentreId: costCentreIds[costCentreName],
      },
      daysUntilDue,
    );
  }

  const [lot] = await listRows(scope, lotTable);
  const firstDueDate = addCalendarMonths(addCalendarDays(today, -1), -1);
  const installments = buildEntries({
    ...payable,
    description: 'Núcleo mineral',
    amountCents: Math.round(1_200_000 * scale),
    dueDate: firstDueDate,
    seriesKind: 'installments',
    seriesLength: 3,
    counterparty: 'Casa agropecuária',
    costCentreId: costCentreIds['Nutrição'],
    linkType: 'lot',
    linkId: lot?.id,
  });
  history.addAndSettle(installments, addCalendarDays(firstDueDate, 1));
}
