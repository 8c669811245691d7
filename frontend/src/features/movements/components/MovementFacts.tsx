import { compareNaturally } from '@aboio/domain/text';
import { compact, uniq } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailGroup, HeroMetric, type Detail } from '@/components/ui';
import { formatCount, formatDateTime } from '@/i18n';
import { useActiveFarm } from '@/store';

import type { MovementDetail } from '../repositories/detailRepository';

function joinNames(names: (string | null)[]): string {
  return uniq(compact(names)).sort(compareNaturally).join(', ');
}

export function MovementFacts({ detail }: { detail: MovementDetail }): ReactNode {
  const { t } = useTranslation();
  const { timeZone } = useActiveFarm();
  const { movement, origins, animals } = detail;
  const { reason, deathCause, animalIds } = movement;
  const removedCount = animalIds.length - animals.length;

  const facts: Detail[] = [
    [t('herd.labels.deathCause'), deathCause && t(`herd.deathCauses.${deathCause}`)],
    [t('movements.detail.fromLot'), joinNames(origins.map(({ lotName }) => lotName))],
    [t('herd.labels.toLot'), detail.toLotName],
    [t('movements.detail.fromPaddock'), joinNames(origins.map(({ paddockName }) => paddockName))],
    [t('herd.labels.toPaddock'), detail.toPaddockName],
    [t('herd.labels.notes'), movement.notes],
    [t('movements.detail.author'), detail.authorName],
    [t('movements.detail.recordedAt'), formatDateTime(movement.createdAt, timeZone)],
  ];
  return (
    <>
      <HeroMetric
        label={t(`movements.detail.headCounts.${reason}`)}
        value={formatCount(animalIds.length)}
        unit={t('common.units.head')}
        caption={
          removedCount > 0 ? t('movements.detail.removed', { count: removedCount }) : undefined
        }
      />
      <DetailGroup details={facts} />
    </>
  );
}
