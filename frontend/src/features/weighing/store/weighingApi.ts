import { appApi, defineFarmMutation } from '@/store';

import { deleteWeighing } from '../services/deleteWeighing';
import { recordWeighing } from '../services/recordWeighing';

export const { useRecordWeighingMutation, useDeleteWeighingMutation } = appApi.injectEndpoints({
  endpoints: (build) => ({
    recordWeighing: build.mutation(defineFarmMutation(recordWeighing)),
    deleteWeighing: build.mutation(defineFarmMutation(deleteWeighing)),
  }),
});
