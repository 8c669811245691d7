import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui';
import { formatLotName } from '@/features/herd/labels';
import { HeadCount, WeightLine } from '@/features/paddocks/components/HerdFigures';
import { joinDetails, t } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';

import { formatLotPaddocks } from '../formatLotPaddocks';
import type { LotSummary } from '../repositories/lotRepository';

export function LotRow({ lot }: { lot: LotSummary }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <ListRow
      testID="lot-row"
      icon="layers-outline"
      iconTone={lot.headCount > 0 ? 'success' : 'neutral'}
      title={joinDetails(formatLotName(lot.name), lot.deletedAt && t('lots.deleted'))}
      subtitle={joinDetails(
        lot.purpose !== 'outro' && t(`herd.lotPurposes.${lot.purpose}`),
        formatLotPaddocks(lot),
      )}
      trailing={<HeadCount headCount={lot.headCount} />}
      onPress={() => navigation.navigate('LotDetail', { lotId: lot.id })}
    >
      <WeightLine totals={lot} />
    </ListRow>
  );
}
