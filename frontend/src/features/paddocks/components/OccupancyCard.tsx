import { calculateOccupancyPercent } from '@aboio/domain/stocking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HeroMetric, Notice, ProgressBar } from '@/components/ui';
import { formatCount, formatPercent } from '@/i18n';
import { useToday } from '@/store';

import { formatPaddockState, getOccupancyTone } from '../occupancy';
import type { PaddockSummary } from '../repositories/paddockRepository';

export function OccupancyCard({ paddock }: { paddock: PaddockSummary }): ReactNode {
  const { t } = useTranslation();
  const { headCount, capacityHead } = paddock;
  const metric = { label: formatPaddockState(paddock, useToday()), value: formatCount(headCount) };
  const percent = calculateOccupancyPercent(paddock);

  if (capacityHead === null || percent === null) {
    return (
      <HeroMetric
        {...metric}
        unit={t('common.units.head')}
        caption={t('paddocks.detail.noCapacity')}
      />
    );
  }
  const caption = t('paddocks.detail.capacityPercent', { percent: formatPercent(percent, 0) });
  return (
    <>
      <HeroMetric
        {...metric}
        unit={t('paddocks.detail.ofCapacity', { capacityHead })}
        caption={caption}
      >
        <ProgressBar
          progress={percent / 100}
          tone={getOccupancyTone(paddock)}
          accessibilityLabel={caption}
        />
      </HeroMetric>
      {headCount > capacityHead && (
        <Notice
          tone="warning"
          message={t('paddocks.detail.excess', { count: headCount - capacityHead })}
        />
      )}
    </>
  );
}
