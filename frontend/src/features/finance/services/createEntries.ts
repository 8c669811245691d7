import { RuleError } from '@aboio/domain/errors';
import { entryTable, scheduleSeries } from '@aboio/domain/finance';
import { createId } from '@aboio/domain/ids';
import type { FieldsInput } from '@aboio/domain/tables';

import { buildCreate, type Change } from '@/database/changes';
import type { FarmContext } from '@/database/context';
import { saveChanges } from '@/database/saveChanges';

/** With `seriesKind: 'installments'`, `amountCents` is the total. `dueDate` is the first one. */
export type EntryInput = Omit<
  FieldsInput<typeof entryTable>,
  'cancelledAt' | 'seriesId' | 'seriesNumber'
>;

export function buildEntries(
  input: EntryInput,
  createEntryId: (index: number) => string = () => createId(),
): Change[] {
  const fields = entryTable.fields.parse(input);
  const { seriesKind, seriesLength, amountCents } = fields;
  const firstId = createEntryId(0);
  if (seriesKind === null || seriesLength === 1) {
    return [buildCreate(entryTable, { ...fields, seriesKind: null, seriesLength: 1 }, firstId)];
  }
  if (seriesKind === 'installments' && amountCents < seriesLength) {
    throw new RuleError('installment_below_one_cent', { amountCents, seriesLength });
  }
  return scheduleSeries({ ...fields, seriesKind }).map((scheduled, index) =>
    buildCreate(
      entryTable,
      { ...fields, ...scheduled, seriesId: firstId, seriesNumber: index + 1 },
      index === 0 ? firstId : createEntryId(index),
    ),
  );
}

/** Resolves with the ids of the entries, in order of due date. */
export async function createEntries(context: FarmContext, input: EntryInput): Promise<string[]> {
  const changes = await saveChanges(context, () => buildEntries(input));
  return changes.map((change) => change.rowId);
}
