import type { FarmScope } from '@/database/context';
import type { FarmTransaction } from '@/database/farmTransaction';

import { type ReadingDraft, readingDraftSchema } from '../readingDraft';

export async function listReadingDrafts({ database, farmId }: FarmScope): Promise<ReadingDraft[]> {
  const rows = await database.getAll<{ content: string }>(
    'SELECT content FROM readingDrafts WHERE farmId = :farmId ORDER BY readingId DESC',
    { farmId },
  );
  return rows.map((row) => readingDraftSchema.parse(JSON.parse(row.content)));
}

export function upsertDraft(
  { database, farmId }: FarmTransaction,
  draft: ReadingDraft,
): Promise<void> {
  return database.write(
    'readingDrafts',
    `INSERT OR REPLACE INTO readingDrafts (readingId, farmId, content)
     VALUES (:readingId, :farmId, :content)`,
    { readingId: draft.readingId, farmId, content: JSON.stringify(draft) },
  );
}

export function deleteDraft({ database }: FarmTransaction, readingId: string): Promise<void> {
  return database.write('readingDrafts', 'DELETE FROM readingDrafts WHERE readingId = :readingId', {
    readingId,
  });
}
