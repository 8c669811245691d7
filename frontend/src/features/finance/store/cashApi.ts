import { appApi, defineFarmMutation, defineFarmPagedQuery, defineFarmQuery } from '@/store';

import { getCashItem, getTransfer } from '../repositories/cashItemRepository';
import { getStatementSummary, listStatementLines } from '../repositories/statementRepository';
import {
  deleteCashTransaction,
  recordCashTransaction,
  updateCashTransaction,
} from '../services/cashTransactions';
import { deleteTransfer, recordTransfer, updateTransfer } from '../services/transfers';
import { LABEL_TABLES } from './tableNames';

const CASH_ITEM_TABLES = ['cashTransactions', 'entries', ...LABEL_TABLES];

export const {
  useListStatementLinesInfiniteQuery,
  useGetStatementSummaryQuery,
  useGetCashItemQuery,
  useGetAccountTransferQuery,
  useRecordCashTransactionMutation,
  useUpdateCashTransactionMutation,
  useDeleteCashTransactionMutation,
  useRecordAccountTransferMutation,
  useUpdateAccountTransferMutation,
  useDeleteAccountTransferMutation,
} = appApi.injectEndpoints({
  endpoints: (build) => ({
    listStatementLines: build.infiniteQuery(
      defineFarmPagedQuery(listStatementLines, CASH_ITEM_TABLES),
    ),
    getStatementSummary: build.query(
      defineFarmQuery(getStatementSummary, ['cashTransactions', 'financialAccounts']),
    ),
    getCashItem: build.query(defineFarmQuery(getCashItem, CASH_ITEM_TABLES)),
    getAccountTransfer: build.query(defineFarmQuery(getTransfer, ['cashTransactions'])),
    recordCashTransaction: build.mutation(defineFarmMutation(recordCashTransaction)),
    updateCashTransaction: build.mutation(defineFarmMutation(updateCashTransaction)),
    deleteCashTransaction: build.mutation(defineFarmMutation(deleteCashTransaction)),
    recordAccountTransfer: build.mutation(defineFarmMutation(recordTransfer)),
    updateAccountTransfer: build.mutation(defineFarmMutation(updateTransfer)),
    deleteAccountTransfer: build.mutation(defineFarmMutation(deleteTransfer)),
  }),
});
