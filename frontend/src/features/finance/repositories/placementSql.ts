import { buildLotOnDateSql, MERGED_ANIMAL_IDS_SQL } from '@/features/herd/repositories/animalSql';

/** Matches a `linkId` that is the animal `:animalId` or a duplicate merged into it. */
export const ANIMAL_LINK_CONDITION = `linkId IN (${MERGED_ANIMAL_IDS_SQL})`;

/** For a row with `linkId`. `date` is a SQL expression. */
export function buildLinkedLotSql(date: string): string {
  const animalId = '(SELECT survivorId FROM animals WHERE id = linkId)';
  return `IIF(linkId IN (SELECT id FROM lots), linkId, ${buildLotOnDateSql(animalId, date)})`;
}

/** Matches what belongs to a lot, its animals or its trades. Takes `getLotParameters`. */
export function buildLotCondition(date: string): string {
  return `(:lotId IS NULL OR IIF(
    tradeId IS NULL,
    ${buildLinkedLotSql(date)} = :lotId,
    tradeId IN (SELECT value FROM json_each(:lotTradeIds))
  ))`;
}
