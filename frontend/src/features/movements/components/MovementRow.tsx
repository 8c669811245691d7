import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';

import { ListRow, Text } from '@/components/ui';
import { formatLotName, formatPaddockName } from '@/features/herd/labels';
import { HeadCount } from '@/features/paddocks/components/HerdFigures';
import { formatDayMonth, joinDetails, t } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';

import { formatRoute, REASON_STYLES } from '../labels';
import type { MovementSummary } from '../repositories/historyRepository';

function formatSubtitle(movement: MovementSummary): string {
  const { headCount, firstTag, deathCause, fromLotName, toLotName, toPaddockName } = movement;
  const destination = compact([
    toLotName !== fromLotName && formatLotName(toLotName),
    formatPaddockName(toPaddockName),
  ]).join(', ');
  return joinDetails(
    headCount === 1 && firstTag && t('herd.tagTitle', { tag: firstTag }),
    deathCause
      ? t(`herd.deathCauses.${deathCause}`)
      : formatRoute(formatLotName(fromLotName), destination),
  );
}

export function MovementRow({ movement }: { movement: MovementSummary }): ReactNode {
  const navigation = useAppNavigation();
  const { icon, tone } = REASON_STYLES[movement.reason];
  return (
    <ListRow
      testID="movement-row"
      icon={icon}
      iconTone={tone}
      title={t(`herd.movementReasons.${movement.reason}`)}
      subtitle={formatSubtitle(movement)}
      trailing={
        <>
          <HeadCount headCount={movement.headCount} />
          <Text variant="caption" color="muted">
            {formatDayMonth(movement.date)}
          </Text>
        </>
      }
      onPress={() => navigation.navigate('MovementDetail', { movementId: movement.id })}
    />
  );
}
