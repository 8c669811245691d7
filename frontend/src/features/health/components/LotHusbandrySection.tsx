import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup, SectionLabel } from '@/components/ui';
import { useGetAnimalTotalsQuery } from '@/features/herd/store/animalsApi';
import type { LotDetailSectionProps } from '@/features/lots/contributions';
import { useAppNavigation } from '@/navigation/routes';
import { useActiveFarmId, useCanRecordFieldWork } from '@/store';

export function LotHusbandrySection({ lotId }: LotDetailSectionProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canRecord = useCanRecordFieldWork();
  const { currentData: femaleTotals } = useGetAnimalTotalsQuery({
    farmId: useActiveFarmId(),
    filter: { lotId, sex: 'F' },
  });

  if (!canRecord) {
    return null;
  }
  return (
    <>
      <SectionLabel title={t('health.husbandry')} />
      <RowGroup>
        <ListRow
          icon="needle"
          title={t('health.treatLot')}
          onPress={() => navigation.navigate('TreatmentForm', { lotId })}
        />
        {Boolean(femaleTotals?.headCount) && (
          <ListRow
            icon="stethoscope"
            title={t('breeding.check.lotAction')}
            onPress={() => navigation.navigate('PregnancyCheck', { lotId })}
          />
        )}
      </RowGroup>
    </>
  );
}
