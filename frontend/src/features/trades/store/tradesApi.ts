import { ENTRY_STATE_TABLES, LABEL_TABLES } from '@/features/finance/store/tableNames';
import { appApi, defineFarmMutation, defineFarmQuery } from '@/store';

import { findMovementTrade, getTradeDetails, listTrades } from '../repositories/tradeRepository';
import { listUnpricedBatches, summarizeMovements } from '../repositories/unpricedRepository';
import { deleteTrade, priceMovements, recordPricedMovement, updateTrade } from '../services/trades';

const TRADE_TABLES = ['trades', 'tradeMovements', 'movements'];

export const {
  useListTradesQuery,
  useListUnpricedBatchesQuery,
  useFindMovementTradeQuery,
  useGetTradeDetailsQuery,
  useSummarizeTradedMovementsQuery,
  useRecordPricedMovementMutation,
  usePriceMovementsMutation,
  useUpdateTradeMutation,
  useDeleteTradeMutation,
} = appApi.injectEndpoints({
  endpoints: (build) => ({
    listTrades: build.query(defineFarmQuery(listTrades, TRADE_TABLES)),
    listUnpricedBatches: build.query(
      defineFarmQuery(listUnpricedBatches, [...TRADE_TABLES, 'animals']),
    ),
    findMovementTrade: build.query(defineFarmQuery(findMovementTrade, TRADE_TABLES)),
    getTradeDetails: build.query(
      defineFarmQuery(getTradeDetails, ['trades', ...ENTRY_STATE_TABLES, ...LABEL_TABLES]),
    ),
    summarizeTradedMovements: build.query(
      defineFarmQuery(summarizeMovements, ['movements', 'animals', 'dailyWeights']),
    ),
    recordPricedMovement: build.mutation(defineFarmMutation(recordPricedMovement)),
    priceMovements: build.mutation(defineFarmMutation(priceMovements)),
    updateTrade: build.mutation(defineFarmMutation(updateTrade)),
    deleteTrade: build.mutation(defineFarmMutation(deleteTrade)),
  }),
});
