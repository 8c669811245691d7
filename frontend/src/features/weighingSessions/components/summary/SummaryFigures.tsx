import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Card,
  ColumnChart,
  HeroMetric,
  ListRow,
  MetricRow,
  MetricTile,
  RowGroup,
  SectionLabel,
  Text,
} from '@/components/ui';
import { formatCount, formatFixed, formatKg, formatNumber } from '@/i18n';

import { formatDraftRange } from '../../labels';
import type { SessionSummary } from '../../repositories/sessionSummaryRepository';

function DistributionCard({ distribution }: Pick<SessionSummary, 'distribution'>): ReactNode {
  const { t } = useTranslation();
  const description = distribution
    .map((bin) => t('weighingSessions.summary.bin', { ...bin }))
    .join('; ');
  return (
    <Card title={t('weighingSessions.summary.distribution')}>
      <ColumnChart
        labels={distribution.map(({ minKg }) => formatCount(minKg))}
        series={[
          {
            name: t('weighingSessions.summary.headCount'),
            values: distribution.map(({ headCount }) => headCount),
          },
        ]}
        formatValue={(value) => (Number.isInteger(value) ? formatCount(value) : '')}
        accessibilityLabel={description}
      />
      <Text variant="caption" color="muted" className="mt-2 text-center">
        {t('weighingSessions.summary.distributionCaption')}
      </Text>
    </Card>
  );
}

function DraftGroups({ draftGroups }: Pick<SessionSummary, 'draftGroups'>): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionLabel title={t('weighingSessions.draft.title')} />
      <RowGroup>
        {draftGroups.map((group) => (
          <ListRow
            key={group.minKg}
            title={group.lotName ?? t('weighingSessions.draft.sameLot')}
            subtitle={formatDraftRange(group)}
            trailing={
              <>
                <Text variant="bodyStrong">
                  {t('herd.animalCount', { count: group.headCount })}
                </Text>
                {group.averageWeightKg !== null && (
                  <Text variant="caption" color="secondary">
                    {t('weighingSessions.average', { weight: formatKg(group.averageWeightKg) })}
                  </Text>
                )}
              </>
            }
          />
        ))}
      </RowGroup>
    </>
  );
}

export function SummaryFigures({ summary }: { summary: SessionSummary }): ReactNode {
  const { t } = useTranslation();
  const { headCount, averageWeightKg, totalWeightKg, gainKgPerDay, liveArrobas } = summary;
  return (
    <>
      <HeroMetric
        label={t('weighingSessions.summary.averageWeight')}
        value={formatNumber(averageWeightKg)}
        unit={t('common.units.kg')}
        caption={t('weighingSessions.summary.totalWeight', { weight: formatKg(totalWeightKg) })}
      />
      <MetricRow>
        <MetricTile
          label={t('weighingSessions.summary.headCount')}
          value={formatCount(headCount)}
          unit={t('common.units.head')}
        />
        <MetricTile
          label={t('weighingSessions.summary.gain')}
          value={formatFixed(gainKgPerDay, 3)}
          color={(gainKgPerDay ?? 0) < 0 ? 'danger' : undefined}
        />
        <MetricTile
          label={t('weighingSessions.summary.liveArrobas')}
          value={formatNumber(liveArrobas)}
          unit={t('common.units.arroba')}
        />
      </MetricRow>
      {headCount > 1 && <DistributionCard distribution={summary.distribution} />}
      {summary.draftGroups.length > 0 && <DraftGroups draftGroups={summary.draftGroups} />}
    </>
  );
}
