import { type ReactNode, useState } from 'react';

import { AccountChip } from '../FinanceChips';
import { Statement } from './Statement';

export function CashSection(): ReactNode {
  const [accountId, setAccountId] = useState<string | null>(null);
  return (
    <Statement
      accountId={accountId}
      accountFilter={<AccountChip value={accountId} onChange={setAccountId} />}
    />
  );
}
