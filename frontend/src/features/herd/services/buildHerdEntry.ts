import type { CalendarDate } from '@aboio/domain/calendar';
import { weighingTable } from '@aboio/domain/weight';

import { buildCreate, type Change } from '@/database/changes';
import type { FarmScope } from '@/database/context';
import { getFarmToday } from '@/database/farms';

import { buildMovements } from './recordMovement';

export interface HerdEntry {
  lotId?: string | null;
  paddockId?: string | null;
  /** How the animals entered the herd. The default means that they were already on the farm. */
  entryReason?: 'registration' | 'birth' | 'purchase';
  /** Defaults to today. */
  entryDate?: CalendarDate;
  entryNotes?: string;
  /** Each animal's weight on `entryDate`. */
  weightKg?: number | null;
}

/** Returns the first movement of new animals, followed by their first weighings. */
export async function buildHerdEntry(
  scope: FarmScope,
  animalIds: string[],
  entry: HerdEntry,
): Promise<Change[]> {
  const { entryReason = 'registration', weightKg = null } = entry;
  const date = entry.entryDate ?? (await getFarmToday(scope));
  const movements = await buildMovements(scope, {
    animalIds,
    reason: entryReason,
    date,
    toLotId: entry.lotId,
    toPaddockId: entry.paddockId,
    notes: entry.entryNotes,
  });
  if (weightKg === null) {
    return movements;
  }
  const recordedAt = scope.clock.now().toISOString();
  const weighings = animalIds.map((animalId) =>
    buildCreate(weighingTable, { animalId, weightKg, date, recordedAt, source: 'manual' }),
  );
  return [...movements, ...weighings];
}

export function omitHerdEntry<Input extends HerdEntry>(input: Input): Omit<Input, keyof HerdEntry> {
  const { lotId, paddockId, entryReason, entryDate, entryNotes, weightKg, ...fields } = input;
  return fields;
}
