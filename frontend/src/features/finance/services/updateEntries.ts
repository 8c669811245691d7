import { RuleError } from '@aboio/domain/errors';
import { type Entry, entryTable } from '@aboio/domain/finance';
import { omit, pick } from 'es-toolkit';

import { buildUpdate } from '@/database/changes';
import type { FarmContext } from '@/database/context';
import { saveChanges } from '@/database/saveChanges';

import { type EntryArgs, getEntry, listFollowingEntries } from '../repositories/entryRepository';
import type { EntryInput } from './createEntries';

interface SeriesArgs extends EntryArgs {
  /** Also applies to the later entries of the series that are open and have no settlement. */
  includesFollowing?: boolean;
}

interface EntryUpdate extends SeriesArgs {
  fields: Partial<Omit<EntryInput, 'kind' | 'seriesKind' | 'seriesLength' | 'tradeId'>>;
}

const LINK_FIELDS = ['linkType', 'linkId', 'activity'] as const;

/** The following entries keep their due dates, and take a changed link whole: theirs may differ. */
function getFollowingFields(entry: Entry, fields: EntryUpdate['fields']): EntryUpdate['fields'] {
  const isLinkChanged = LINK_FIELDS.some((name) => name in fields);
  const link = isLinkChanged ? pick(entry, LINK_FIELDS) : {};
  return { ...link, ...omit(fields, ['dueDate']) };
}

export async function updateEntry(
  context: FarmContext,
  { entryId, fields, includesFollowing }: EntryUpdate,
): Promise<void> {
  await saveChanges(context, async (scope) => {
    const entry = await getEntry(scope, { entryId });
    if (fields.amountCents !== undefined && entry.tradeId !== null) {
      throw new RuleError('field_not_writable', { field: 'amountCents', entryId });
    }
    if (fields.amountCents !== undefined && fields.amountCents < entry.settledCents) {
      throw new RuleError('amount_below_settled', {
        amountCents: fields.amountCents,
        settledCents: entry.settledCents,
      });
    }
    const following = includesFollowing ? await listFollowingEntries(scope, entry) : [];
    return [
      buildUpdate(entryTable, entryId, fields),
      ...following.map(({ id }) => buildUpdate(entryTable, id, getFollowingFields(entry, fields))),
    ];
  });
}

/** Resolves with the ids of the cancelled entries. */
export async function cancelEntry(
  context: FarmContext,
  { entryId, includesFollowing }: SeriesArgs,
): Promise<string[]> {
  const cancelledAt = context.clock.now().toISOString();
  const changes = await saveChanges(context, async (scope) => {
    const entry = await getEntry(scope, { entryId });
    if (entry.settledCents > 0) {
      throw new RuleError('entry_has_settlement', { entryId });
    }
    const following = includesFollowing ? await listFollowingEntries(scope, entry) : [];
    return [entry, ...following].map(({ id }) => buildUpdate(entryTable, id, { cancelledAt }));
  });
  return changes.map((change) => change.rowId);
}

export async function restoreEntries(
  context: FarmContext,
  { entryIds }: { entryIds: string[] },
): Promise<void> {
  await saveChanges(context, () =>
    entryIds.map((entryId) => buildUpdate(entryTable, entryId, { cancelledAt: null })),
  );
}
