import type { CalendarDate, Instant } from '@aboio/domain/calendar';

import type { FarmScope } from '@/database/context';

export async function getLatestMovementTime(
  { database, farmId }: FarmScope,
  date: CalendarDate,
): Promise<Instant | null> {
  const { recordedAt } = await database.getOne<{ recordedAt: Instant | null }>(
    'SELECT MAX(recordedAt) AS recordedAt FROM movements WHERE farmId = :farmId AND date = :date',
    { farmId, date },
  );
  return recordedAt;
}
