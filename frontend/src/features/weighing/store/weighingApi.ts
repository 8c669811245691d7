import type { CalendarDate } from '@aboio/domain/calendar';

import { ANIMAL_SUMMARY_TABLES } from '@/features/herd/repositories/animalRepository';
import { appApi, defineFarmMutation, defineFarmQuery } from '@/store';

import { findWeightAsOf } from '../repositories/weighingRepository';
import { correctWeighing } from '../services/correctWeighing';
import { deleteWeighing } from '../services/deleteWeighing';
import { findWeighingDetails } from '../services/findWeighingDetails';
import { recordWeighing } from '../services/recordWeighing';

export const {
  useFindWeightAsOfQuery,
  useFindWeighingDetailsQuery,
  useRecordWeighingMutation,
  useCorrectWeighingMutation,
  useDeleteWeighingMutation,
} = appApi.injectEndpoints({
  endpoints: (build) => ({
    findWeightAsOf: build.query(
      defineFarmQuery(
        (scope, args: { animalId: string; date: CalendarDate; excludedWeighingId?: string }) =>
          findWeightAsOf(scope, args.animalId, args.date, args.excludedWeighingId),
        ['weighings', 'animals'],
      ),
    ),
    findWeighingDetails: build.query(
      defineFarmQuery(findWeighingDetails, ['weighings', ...ANIMAL_SUMMARY_TABLES]),
    ),
    recordWeighing: build.mutation(defineFarmMutation(recordWeighing)),
    correctWeighing: build.mutation(defineFarmMutation(correctWeighing)),
    deleteWeighing: build.mutation(defineFarmMutation(deleteWeighing)),
  }),
});
