import { authorTable, type Conflict } from '@aboio/domain/sync';

import type { FarmScope } from '@/database/context';
import { getFarm } from '@/database/farms';
import { listRows } from '@/database/rowReader';
import { t } from '@/i18n';
import type { TableDescriber } from '@/registry/tableDescriber';
import { listConflicts } from '@/sync/conflicts';

import { type RowDescription, RowFormatter } from './RowFormatter';

const MAX_DESCRIBED_CONFLICT_COUNT = 20;

export interface ConflictField {
  label: string;
  /** Null when the whole row was deleted. */
  keptValue: string | null;
  discardedValue: string;
}

export interface ConflictDescription
  extends RowDescription, Pick<Conflict, 'id' | 'kind' | 'createdAt'> {
  keptAuthor: string;
  discardedAuthor: string;
  fields: ConflictField[];
}

export interface ConflictList {
  conflictIds: string[];
  /** The newest conflicts only. */
  descriptions: ConflictDescription[];
}

function describeFields(
  formatter: RowFormatter,
  { tableName, keptValues, discardedValues }: Conflict,
): Promise<ConflictField[]> {
  return Promise.all(
    Object.entries(discardedValues).map(async ([field, value]) => ({
      label: formatter.getFieldLabel(tableName, field),
      keptValue:
        field in keptValues
          ? await formatter.formatField(tableName, field, keptValues[field])
          : null,
      discardedValue: await formatter.formatField(tableName, field, value),
    })),
  );
}

export async function describeConflicts(
  scope: FarmScope,
  describers: readonly TableDescriber[],
): Promise<ConflictList> {
  const { timeZone } = await getFarm(scope);
  const formatter = new RowFormatter(scope, describers, timeZone);
  const authors = await listRows(scope, authorTable);
  const conflicts = await listConflicts(scope);

  function getAuthorName(userId: string): string {
    return authors.find((author) => author.id === userId)?.name ?? t('sync.values.otherAuthor');
  }

  const descriptions = await Promise.all(
    conflicts.slice(0, MAX_DESCRIBED_CONFLICT_COUNT).map(async (conflict) => ({
      ...(await formatter.describeRow(conflict.tableName, conflict.rowId, conflict.keptValues)),
      id: conflict.id,
      kind: conflict.kind,
      createdAt: conflict.createdAt,
      keptAuthor: getAuthorName(conflict.keptBy),
      discardedAuthor: getAuthorName(conflict.discardedBy),
      fields: await describeFields(formatter, conflict),
    })),
  );
  return { conflictIds: conflicts.map((conflict) => conflict.id), descriptions };
}
