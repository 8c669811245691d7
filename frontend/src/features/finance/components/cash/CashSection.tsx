import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterChip } from '@/components/ui';

import { useAccountOptions } from '../../hooks/useFinanceOptions';
import { AddRecordAction } from '../AddRecordAction';
import { Statement } from './Statement';

export function CashSection(): ReactNode {
  const { t } = useTranslation();
  const [accountId, setAccountId] = useState<string | null>(null);
  const options = useAccountOptions(accountId);
  return (
    <>
      <Statement
        accountId={accountId}
        accountFilter={
          <FilterChip
            label={t('finance.labels.account')}
            allLabel={t('finance.statement.allAccounts')}
            options={options}
            value={accountId}
            onChange={setAccountId}
          />
        }
      />
      <AddRecordAction />
    </>
  );
}
