import type { AccountBalance } from '../repositories/accountRepository';

/** A form preselects an account only when there is no other to mistake it for. */
export function getOnlyAccountId(accounts: AccountBalance[]): string | undefined {
  const activeAccounts = accounts.filter(({ isArchived }) => !isArchived);
  return activeAccounts.length === 1 ? activeAccounts[0]?.id : undefined;
}
