import { HERD_GROUP_TABLES } from '@/features/paddocks/repositories/herdGroupRepository';
import { appApi, defineFarmMutation, defineFarmQuery } from '@/store';

import { getLotOverview, getLotSummary } from '../repositories/lotRepository';
import { createLot, deleteLot, updateLot } from '../services/editLot';

export const {
  useGetLotOverviewQuery,
  useGetLotSummaryQuery,
  useCreateLotMutation,
  useUpdateLotMutation,
  useDeleteLotMutation,
} = appApi.injectEndpoints({
  endpoints: (build) => ({
    getLotOverview: build.query(defineFarmQuery(getLotOverview, HERD_GROUP_TABLES)),
    getLotSummary: build.query(defineFarmQuery(getLotSummary, HERD_GROUP_TABLES)),
    createLot: build.mutation(defineFarmMutation(createLot)),
    updateLot: build.mutation(defineFarmMutation(updateLot)),
    deleteLot: build.mutation(defineFarmMutation(deleteLot)),
  }),
});
