import { appApi, defineFarmMutation, defineFarmQuery } from '@/store';

import { isAccountInUse, listAccountBalances } from '../repositories/accountRepository';
import {
  createFinancialAccount,
  removeFinancialAccount,
  updateFinancialAccount,
} from '../services/accounts';

export const {
  useListAccountBalancesQuery,
  useLazyIsAccountInUseQuery,
  useCreateFinancialAccountMutation,
  useUpdateFinancialAccountMutation,
  useRemoveFinancialAccountMutation,
} = appApi.injectEndpoints({
  endpoints: (build) => ({
    listAccountBalances: build.query(
      defineFarmQuery(listAccountBalances, ['financialAccounts', 'cashTransactions']),
    ),
    isAccountInUse: build.query(defineFarmQuery(isAccountInUse, [])),
    createFinancialAccount: build.mutation(defineFarmMutation(createFinancialAccount)),
    updateFinancialAccount: build.mutation(defineFarmMutation(updateFinancialAccount)),
    removeFinancialAccount: build.mutation(defineFarmMutation(removeFinancialAccount)),
  }),
});
