import { orderBy } from 'es-toolkit';

import type { FarmScope } from '@/database/context';
import { getFarm } from '@/database/farms';
import type { AnimalTimelineSource, TimelineEntry } from '@/features/herd/contributions';

export interface LabeledTimelineEntry extends TimelineEntry {
  sourceLabel: string;
}

/** Returns the entries of every source that the member may read, newest first. */
export async function listAnimalTimeline(
  scope: FarmScope,
  sources: readonly AnimalTimelineSource[],
  animalId: string,
): Promise<LabeledTimelineEntry[]> {
  const { permissions } = await getFarm(scope);
  const entryLists = await Promise.all(
    sources
      .filter(({ isAllowed }) => isAllowed?.(permissions) ?? true)
      .map(async ({ label, listEntries }) => {
        const entries = await listEntries(scope, { animalId });
        return entries.map((entry) => ({ ...entry, sourceLabel: label }));
      }),
  );
  return orderBy(entryLists.flat(), ['date', 'recordedAt', 'id'], ['desc']);
}
