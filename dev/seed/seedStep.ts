import type { CalendarDate } from '@aboio/domain/calendar';
import { chunk } from 'es-toolkit';

import type { Change } from '@/database/changes';
import type { FarmContext, FarmScope } from '@/database/context';
import { getFarmToday } from '@/database/farms';
import { saveChangeGroups } from '@/database/saveChanges';

import { Random } from './Random.ts';

const CHANGES_PER_TRANSACTION = 50_000;

export interface SeedOptions {
  random: Random;
  today: CalendarDate;
  /** The approximate count of active animals today. */
  headCount: number;
}

/** Reads what earlier steps wrote and returns its own changes, each after the rows it refers to. */
export type SeedStep = (scope: FarmScope, options: SeedOptions) => Promise<Change[]>;

export interface SeedPlan {
  steps: readonly SeedStep[];
  headCount: number;
  seed: number;
}

/** Saves through the app's write path, so seeded rows obey the same schemas as real ones. */
export async function runSeedSteps(
  context: FarmContext,
  { steps, headCount, seed }: SeedPlan,
): Promise<void> {
  const today = await getFarmToday(context);
  for (const step of steps) {
    const changes = await step(context, { random: new Random(seed), today, headCount });
    for (const batch of chunk(changes, CHANGES_PER_TRANSACTION)) {
      await saveChangeGroups(context, () => batch.map((change) => [change]));
    }
  }
}
