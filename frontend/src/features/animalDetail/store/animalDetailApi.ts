import { ANIMAL_SUMMARY_TABLES } from '@/features/herd/repositories/animalRepository';
import { listContributions } from '@/registry/feature';
import { appApi, defineFarmQuery, type FarmEndpointContext } from '@/store';
import { createTableTags } from '@/store/appApi';

import { findAnimalProfile } from '../services/findAnimalProfile';
import { type LabeledTimelineEntry, listAnimalTimeline } from '../services/listAnimalTimeline';

interface TimelineArgs {
  animalId: string;
  /** The tables of every timeline source, which are known only at run time. */
  tableNames: string[];
}

function listContributedEntries(
  context: FarmEndpointContext,
  { animalId }: TimelineArgs,
): Promise<LabeledTimelineEntry[]> {
  const sources = listContributions(context.features, 'animalTimelineSources');
  return listAnimalTimeline(context, sources, animalId);
}

export const { useFindAnimalProfileQuery, useListAnimalTimelineQuery } = appApi.injectEndpoints({
  endpoints: (build) => ({
    findAnimalProfile: build.query(
      defineFarmQuery(findAnimalProfile, ['dailyWeights', ...ANIMAL_SUMMARY_TABLES]),
    ),
    listAnimalTimeline: build.query({
      ...defineFarmQuery(listContributedEntries, []),
      providesTags: (_entries, _error, args) => createTableTags(['animals', ...args.tableNames]),
    }),
  }),
});
