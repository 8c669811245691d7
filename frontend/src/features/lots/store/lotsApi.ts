import { HERD_GROUP_TABLES } from '@/features/paddocks/repositories/herdGroupRepository';
import { appApi, defineFarmMutation, defineFarmQuery } from '@/store';

import { getLotOverview, getLotSummary, hasDairyLot } from '../repositories/lotRepository';
import { createLot, deleteLot, updateLot } from '../services/editLot';

export const {
  useGetLotOverviewQuery,
  useGetLotSummaryQuery,
  useHasDairyLotQuery,
  useCreateLotMutation,
  useUpdateLotMutation,
  useDeleteLotMutation,
} = appApi.injectEndpoints({
  endpoints: (build) => ({
    getLotOverview: build.query(defineFarmQuery(getLotOverview, HERD_GROUP_TABLES)),
    getLotSummary: build.query(defineFarmQuery(getLotSummary, HERD_GROUP_TABLES)),
    hasDairyLot: build.query(defineFarmQuery(hasDairyLot, ['lots'])),
    createLot: build.mutation(defineFarmMutation(createLot)),
    updateLot: build.mutation(defineFarmMutation(updateLot)),
    deleteLot: build.mutation(defineFarmMutation(deleteLot)),
  }),
});
