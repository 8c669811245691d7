import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  Card,
  Divider,
  ListRow,
  ListSkeleton,
  MetricValue,
  type QueryResult,
  RowGroup,
  SectionErrorNotice,
  Text,
} from '@/components/ui';
import { formatCents } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';

import type { LinkTarget } from '../../repositories/ledgerRepository';
import { AddRecordAction } from '../AddRecordAction';
import { AmountLine } from '../AmountLine';

export interface FinanceSummary {
  /** The name of the lot or the animal. */
  name: string;
  label: string;
  totalCents: number;
  caption: string;
  /** Lines with no amount are left out. */
  lines: [label: string, amountCents: number][];
}

interface LinkedFinanceCardProps<Data> {
  link: LinkTarget;
  query: QueryResult<Data>;
  /** Returns null when nothing is linked. */
  summarize: (data: Data) => FinanceSummary | null;
}

export function LinkedFinanceCard<Data>({
  link,
  query,
  summarize,
}: LinkedFinanceCardProps<Data>): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { currentData, error, refetch } = query;

  if (error) {
    return <SectionErrorNotice onRetry={refetch} />;
  }
  if (currentData === undefined) {
    return <ListSkeleton rowCount={2} isPadded={false} />;
  }
  const summary = summarize(currentData);

  function openLedger(): void {
    navigation.navigate('LinkedLedger', { link, name: summary?.name });
  }

  if (!summary?.lines.some(([, amountCents]) => amountCents !== 0)) {
    return (
      <RowGroup>
        <ListRow
          icon="wallet-outline"
          title={t('finance.linked.title')}
          subtitle={t('finance.linked.empty')}
          onPress={openLedger}
        />
      </RowGroup>
    );
  }
  return (
    <Card title={t('finance.linked.title')}>
      <SummaryFigures summary={summary} />
      <View className="mt-3 flex-row flex-wrap gap-2">
        <Button
          variant="outline"
          label={t('finance.linked.showItems')}
          className="grow"
          onPress={openLedger}
        />
        <AddRecordAction link={link} />
      </View>
    </Card>
  );
}

function SummaryFigures({ summary }: { summary: FinanceSummary }): ReactNode {
  const { label, totalCents, caption } = summary;
  const lines = summary.lines.filter(([, amountCents]) => amountCents !== 0);
  return (
    <View className="gap-2">
      <View role="group" aria-label={label}>
        <Text variant="caption" color="muted">
          {label}
        </Text>
        <MetricValue
          value={formatCents(totalCents)}
          color={totalCents < 0 ? 'danger' : 'primary'}
        />
        <Text variant="caption" weight="regular" color="secondary">
          {caption}
        </Text>
      </View>
      <Divider />
      {lines.map(([lineLabel, amountCents]) => (
        <AmountLine key={lineLabel} label={lineLabel} amountCents={amountCents} />
      ))}
    </View>
  );
}
