import { addCalendarDays, type CalendarDate } from '@aboio/domain/calendar';
import { cashTransactionTable, deriveId, entryTable } from '@aboio/domain/finance';
import { createId } from '@aboio/domain/ids';
import type { FieldsInput } from '@aboio/domain/tables';
import { sortBy } from 'es-toolkit';

import { buildCreate, type Change } from '@/database/changes';
import { buildEntries, type EntryInput } from '@/features/finance/services/createEntries';

type TransactionFields = FieldsInput<typeof cashTransactionTable>;

/** Collects the changes of a farm's finance history. */
export class FinanceHistory {
  readonly changes: Change[] = [];
  private readonly transactions: TransactionFields[] = [];

  constructor(private readonly today: CalendarDate) {}

  addOpenEntry(input: Omit<EntryInput, 'dueDate'>, daysUntilDue: number): void {
    const dueDate = addCalendarDays(this.today, daysUntilDue);
    this.changes.push(...buildEntries({ ...input, dueDate }));
  }

  /** Settles, on its due date, each entry among `changes` that is due before `openFromDate`. */
  addAndSettle(changes: Change[], openFromDate: CalendarDate = this.today): void {
    this.changes.push(...changes);
    for (const { rowId: entryId, fields } of changes.filter(({ table }) => table === entryTable)) {
      const { kind, accountId, amountCents, dueDate, description } =
        entryTable.fields.parse(fields);
      if (dueDate < openFromDate && accountId !== null) {
        const signedCents = kind === 'payable' ? -amountCents : amountCents;
        this.addTransaction(
          { entryId, accountId, amountCents: signedCents, date: dueDate, description },
          deriveId('settlement', entryId, 0),
        );
      }
    }
  }

  /** Ignores a transaction whose date is in the future. */
  addTransaction(fields: TransactionFields, rowId?: string): void {
    if (fields.date <= this.today) {
      this.transactions.push(fields);
      this.changes.push(buildCreate(cashTransactionTable, fields, rowId));
    }
  }

  addTransfer(fromAccountId: string, credit: TransactionFields): void {
    const transferId = createId();
    this.addTransaction({
      ...credit,
      transferId,
      accountId: fromAccountId,
      amountCents: -credit.amountCents,
    });
    this.addTransaction({ ...credit, transferId });
  }

  /** Returns the least opening balance with which the account is never overdrawn. */
  getRequiredOpeningCents(accountId: string): number {
    const transactions = this.transactions.filter((fields) => fields.accountId === accountId);
    let balanceCents = 0;
    let requiredCents = 0;
    for (const { amountCents } of sortBy(transactions, ['date'])) {
      balanceCents += amountCents;
      requiredCents = Math.max(requiredCents, -balanceCents);
    }
    return requiredCents;
  }
}
