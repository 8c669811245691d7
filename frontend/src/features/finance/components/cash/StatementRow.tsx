import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, Text } from '@/components/ui';
import { formatCents } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';

import { formatClassification, formatCounterparty, formatEntryTitle } from '../../labels';
import type { StatementLine } from '../../repositories/statementRepository';
import { SignedAmount } from '../Amount';

export function StatementRow({
  line,
  showsAccount,
}: {
  line: StatementLine;
  showsAccount: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id, entryId, accountName } = line;
  const origin = formatCounterparty(line) ?? formatClassification(line);

  function openDetail(): void {
    if (entryId) {
      navigation.navigate('EntryDetail', { entryId });
    } else {
      navigation.navigate('CashTransactionDetail', { transactionId: id });
    }
  }

  return (
    <ListRow
      title={formatEntryTitle(line)}
      subtitle={showsAccount && accountName ? accountName : origin}
      trailing={
        <>
          <SignedAmount amountCents={line.amountCents} />
          <Text variant="caption" color="muted" isTabular>
            {t('finance.statement.balance', { amount: formatCents(line.balanceCents) })}
          </Text>
        </>
      }
      onPress={openDetail}
    />
  );
}
