import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Divider } from '@/components/ui';

import type { StatementSummary } from '../../repositories/statementRepository';
import { AmountLine } from '../AmountLine';

export function StatementSummaryCard({
  summary,
  children,
}: PropsWithChildren<{ summary: StatementSummary }>): ReactNode {
  const { t } = useTranslation();
  const { openingCents, incomeCents, expenseCents, transferCents, closingCents } = summary;
  return (
    <Card className="gap-2">
      <AmountLine label={t('finance.labels.openingBalance')} amountCents={openingCents} />
      <AmountLine variant="flow" label={t('finance.statement.income')} amountCents={incomeCents} />
      <AmountLine
        variant="flow"
        label={t('finance.statement.expense')}
        amountCents={-expenseCents}
      />
      {transferCents !== 0 && (
        <AmountLine
          variant="flow"
          label={t('finance.statement.transfers')}
          amountCents={transferCents}
        />
      )}
      <Divider />
      <AmountLine
        variant="total"
        label={t('finance.statement.closing')}
        amountCents={closingCents}
      />
      {children}
    </Card>
  );
}
