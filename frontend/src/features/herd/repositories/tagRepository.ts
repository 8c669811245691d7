import { createProvisionalTag, createTagKey, PROVISIONAL_TAG_PREFIX } from '@aboio/domain/herd';

import type { FarmScope } from '@/database/context';

/** Returns those of `tags` that an animal holds, as that animal spells them, in natural order. */
export async function listTagsInUse(
  { database, farmId }: FarmScope,
  tags: readonly string[],
): Promise<string[]> {
  const rows = await database.getAll<{ tag: string }>(
    `SELECT tag
     FROM animals
     WHERE tagKey IN (SELECT value FROM json_each(:tagKeys))
       AND +farmId = :farmId AND status <> 'deleted'
     ORDER BY tagSortKey`,
    { farmId, tagKeys: JSON.stringify(tags.map(createTagKey)) },
  );
  return rows.map((row) => row.tag);
}

/** Returns the next tag of this phone's series, after `skippedCount` that are not saved yet. */
export async function getNextProvisionalTag(
  { database, farmId }: FarmScope,
  skippedCount = 0,
): Promise<string> {
  const { series } = await database.getOne<{ series: string }>(
    'SELECT series FROM provisionalTagSeries',
  );
  const prefix = createTagKey(PROVISIONAL_TAG_PREFIX + series);
  const { lastSerial } = await database.getOne<{ lastSerial: number }>(
    `SELECT ifnull(MAX(CAST(substr(tagKey, length(:prefix) + 1) AS INTEGER)), 0) AS lastSerial
     FROM animals
     WHERE tagKey GLOB :pattern AND +farmId = :farmId`,
    { farmId, prefix, pattern: `${prefix}[0-9]*` },
  );
  return createProvisionalTag(series, lastSerial + 1 + skippedCount);
}
