import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListRow, StatusPill, useConfirm } from '@/components/ui';
import { formatCents, formatDate, joinDetails } from '@/i18n';
import { useActiveFarmId, useCanEdit } from '@/store';

import type { Settlement } from '../../repositories/entryRepository';
import { useReverseSettlementMutation } from '../../store/entriesApi';

export function SettlementRow({ settlement }: { settlement: Settlement }): ReactNode {
  const { t } = useTranslation();
  const farmId = useActiveFarmId();
  const canEdit = useCanEdit('finance');
  const confirm = useConfirm();
  const [reverseSettlement] = useReverseSettlementMutation();
  const { id, date, accountName, interestCents, discountCents, deletedAt } = settlement;
  const amount = formatCents(Math.abs(settlement.amountCents));

  async function confirmReversal(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('finance.settlement.reverseTitle'),
      message: t('finance.settlement.reverseMessage', { amount }),
      confirmLabel: t('finance.settlement.reverse'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await reverseSettlement({ farmId, settlementId: id }).unwrap();
    }
  }

  const reverseButton = canEdit && (
    <Button
      variant="ghost"
      label={t('finance.settlement.reverse')}
      className="-mr-3"
      onPress={confirmReversal}
    />
  );
  return (
    <ListRow
      title={amount}
      titleColor={deletedAt ? 'muted' : 'primary'}
      subtitle={joinDetails(
        formatDate(date),
        accountName,
        interestCents > 0 &&
          t('finance.settlement.interest', { amount: formatCents(interestCents) }),
        discountCents > 0 &&
          t('finance.settlement.discount', { amount: formatCents(discountCents) }),
      )}
      trailing={deletedAt ? <StatusPill label={t('finance.settlement.reversed')} /> : reverseButton}
    />
  );
}
