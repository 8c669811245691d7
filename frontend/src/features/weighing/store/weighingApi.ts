import { ANIMAL_SUMMARY_TABLES } from '@/features/herd/store/animalsApi';
import { appApi, defineFarmMutation, defineFarmQuery } from '@/store';

import { findOtherWeightAsOf } from '../repositories/weighingRepository';
import { correctWeighing } from '../services/correctWeighing';
import { deleteWeighing } from '../services/deleteWeighing';
import { findWeighingDetails } from '../services/findWeighingDetails';
import { recordWeighing } from '../services/recordWeighing';

export const {
  useFindOtherWeightAsOfQuery,
  useFindWeighingDetailsQuery,
  useRecordWeighingMutation,
  useCorrectWeighingMutation,
  useDeleteWeighingMutation,
} = appApi.injectEndpoints({
  endpoints: (build) => ({
    findOtherWeightAsOf: build.query(
      defineFarmQuery(findOtherWeightAsOf, ['weighings', 'animals']),
    ),
    findWeighingDetails: build.query(
      defineFarmQuery(findWeighingDetails, ['weighings', ...ANIMAL_SUMMARY_TABLES]),
    ),
    recordWeighing: build.mutation(defineFarmMutation(recordWeighing)),
    correctWeighing: build.mutation(defineFarmMutation(correctWeighing)),
    deleteWeighing: build.mutation(defineFarmMutation(deleteWeighing)),
  }),
});
