import { appApi, defineFarmMutation, defineFarmPagedQuery, defineFarmQuery } from '@/store';

import { listActivities } from '../repositories/classificationRepository';
import {
  getEntryOverview,
  listDueDateTotals,
  listEntries,
} from '../repositories/entryListRepository';
import { getEntryDetails, listCounterparties } from '../repositories/entryRepository';
import { createEntries } from '../services/createEntries';
import { reverseSettlement, settleEntry } from '../services/settleEntry';
import { cancelEntry, restoreEntries, updateEntry } from '../services/updateEntries';
import { ENTRY_STATE_TABLES, LABEL_TABLES, LEDGER_TABLES } from './tableNames';

const ENTRY_ITEM_TABLES = [...LEDGER_TABLES, ...LABEL_TABLES];
const ENTRY_LIST_TABLES = [...ENTRY_ITEM_TABLES, 'placements'];

export const {
  useListEntriesInfiniteQuery,
  useListDueDateTotalsQuery,
  useGetEntryOverviewQuery,
  useGetEntryDetailsQuery,
  useListActivitiesQuery,
  useListCounterpartiesQuery,
  useCreateEntriesMutation,
  useUpdateEntryMutation,
  useCancelEntryMutation,
  useRestoreEntriesMutation,
  useSettleEntryMutation,
  useReverseSettlementMutation,
} = appApi.injectEndpoints({
  endpoints: (build) => ({
    listEntries: build.infiniteQuery(defineFarmPagedQuery(listEntries, ENTRY_LIST_TABLES)),
    listDueDateTotals: build.query(defineFarmQuery(listDueDateTotals, ENTRY_LIST_TABLES)),
    getEntryOverview: build.query(defineFarmQuery(getEntryOverview, ENTRY_STATE_TABLES)),
    getEntryDetails: build.query(defineFarmQuery(getEntryDetails, ENTRY_ITEM_TABLES)),
    listActivities: build.query(defineFarmQuery(listActivities, ['entries', 'cashTransactions'])),
    listCounterparties: build.query(defineFarmQuery(listCounterparties, ['entries'])),
    createEntries: build.mutation(defineFarmMutation(createEntries)),
    updateEntry: build.mutation(defineFarmMutation(updateEntry)),
    cancelEntry: build.mutation(defineFarmMutation(cancelEntry)),
    restoreEntries: build.mutation(defineFarmMutation(restoreEntries)),
    settleEntry: build.mutation(defineFarmMutation(settleEntry)),
    reverseSettlement: build.mutation(defineFarmMutation(reverseSettlement)),
  }),
});
