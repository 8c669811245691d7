import type { ImportCounts, ImportKind } from '@aboio/domain/herdImport';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MetricRow, MetricTile } from '@/components/ui';
import { formatCount } from '@/i18n';

export function OutcomeTiles({
  kind,
  counts,
}: {
  kind: ImportKind;
  counts: ImportCounts;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <MetricRow>
      <MetricTile
        label={t(`herdImport.counts.${kind}.created`)}
        value={formatCount(kind === 'animals' ? counts.created : counts.weighings)}
      />
      <MetricTile
        label={t(`herdImport.counts.${kind}.existing`)}
        value={formatCount(kind === 'animals' ? counts.updated : counts.unchanged)}
      />
      <MetricTile
        label={t('herdImport.counts.rejected')}
        value={formatCount(counts.rejected)}
        color={counts.rejected > 0 ? 'danger' : 'primary'}
      />
    </MetricRow>
  );
}
