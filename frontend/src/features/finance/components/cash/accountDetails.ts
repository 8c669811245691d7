import type { Detail } from '@/components/ui';
import { t } from '@/i18n';

import type { CashItem } from '../../repositories/cashItemRepository';

export function listAccountDetails({
  transferId,
  amountCents,
  accountName,
  otherAccountName,
}: CashItem): Detail[] {
  if (transferId === null) {
    return [[t('finance.labels.account'), accountName]];
  }
  const isCredit = amountCents > 0;
  return [
    [t('finance.cash.fromAccount'), isCredit ? otherAccountName : accountName],
    [t('finance.cash.toAccount'), isCredit ? accountName : otherAccountName],
  ];
}
