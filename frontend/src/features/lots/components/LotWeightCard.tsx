import { convertToAnimalUnits, convertToLiveArrobas } from '@aboio/domain/weight';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HeroMetric } from '@/components/ui';
import { formatKg, formatNumber } from '@/i18n';

export function LotWeightCard({ totalWeightKg }: { totalWeightKg: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <HeroMetric
      label={t('lots.detail.liveArrobas')}
      value={formatNumber(convertToLiveArrobas(totalWeightKg))}
      unit={t('common.units.arroba')}
      caption={t('lots.detail.totalWeight', {
        weight: formatKg(Math.round(totalWeightKg)),
        animalUnits: formatNumber(convertToAnimalUnits(totalWeightKg)),
      })}
    />
  );
}
