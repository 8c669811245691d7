import { appApi, defineFarmPagedQuery, defineFarmQuery } from '@/store';

import { listAnimalResults } from '../repositories/animalResultRepository';
import { listLedgerItems } from '../repositories/ledgerRepository';
import { listLotProfitability } from '../repositories/lotProfitabilityRepository';
import { LABEL_TABLES, LEDGER_TABLES } from './tableNames';

const RESULT_TABLES = [...LEDGER_TABLES, ...LABEL_TABLES, 'trades', 'placements', 'dailyWeights'];

export const {
  useListLotProfitabilityQuery,
  useListAnimalResultsQuery,
  useListLedgerItemsInfiniteQuery,
} = appApi.injectEndpoints({
  endpoints: (build) => ({
    listLotProfitability: build.query(defineFarmQuery(listLotProfitability, RESULT_TABLES)),
    listAnimalResults: build.query(defineFarmQuery(listAnimalResults, RESULT_TABLES)),
    listLedgerItems: build.infiniteQuery(defineFarmPagedQuery(listLedgerItems, RESULT_TABLES)),
  }),
});
