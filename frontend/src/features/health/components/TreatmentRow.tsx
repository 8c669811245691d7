import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui';
import { formatDate, joinDetails } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';

import { formatTreatmentTitle } from '../labels';
import type { TreatmentSummary } from '../repositories/treatmentRepository';

export function TreatmentRow({ treatment }: { treatment: TreatmentSummary }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { headCount, tag } = treatment;
  return (
    <ListRow
      icon="needle"
      title={formatTreatmentTitle(treatment)}
      subtitle={joinDetails(
        formatDate(treatment.date),
        headCount === 1 && tag !== null
          ? t('herd.tagTitle', { tag })
          : t('herd.animalCount', { count: headCount }),
      )}
      onPress={() => navigation.navigate('TreatmentDetail', { treatmentId: treatment.id })}
    />
  );
}
