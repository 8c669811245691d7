import { appApi, defineFarmMutation, defineFarmQuery } from '@/store';

import {
  getCostCentreSummary,
  isCostCentreInUse,
  listCostCentreNodes,
} from '../repositories/costCentreRepository';
import { createCostCentre, removeCostCentre, updateCostCentre } from '../services/costCentres';
import { LEDGER_TABLES } from './tableNames';

export const {
  useListCostCentreNodesQuery,
  useGetCostCentreSummaryQuery,
  useLazyIsCostCentreInUseQuery,
  useCreateCostCentreMutation,
  useUpdateCostCentreMutation,
  useRemoveCostCentreMutation,
} = appApi.injectEndpoints({
  endpoints: (build) => ({
    listCostCentreNodes: build.query(defineFarmQuery(listCostCentreNodes, ['costCentres'])),
    getCostCentreSummary: build.query(
      defineFarmQuery(getCostCentreSummary, [...LEDGER_TABLES, 'costCentres']),
    ),
    isCostCentreInUse: build.query(defineFarmQuery(isCostCentreInUse, [])),
    createCostCentre: build.mutation(defineFarmMutation(createCostCentre)),
    updateCostCentre: build.mutation(defineFarmMutation(updateCostCentre)),
    removeCostCentre: build.mutation(defineFarmMutation(removeCostCentre)),
  }),
});
