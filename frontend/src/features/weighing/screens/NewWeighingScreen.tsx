import type { DailyWeight } from '@aboio/domain/weight';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordFallbackScreen, useToast } from '@/components/ui';
import { useFindAnimalQuery } from '@/features/herd/store/animalsApi';
import { formatKg } from '@/i18n';
import { useAppNavigation, useRouteParams } from '@/navigation/routes';
import { useActiveFarmId } from '@/store';

import { WeighingForm } from '../components/WeighingForm';
import { useDeleteWeighingMutation, useRecordWeighingMutation } from '../store/weighingApi';

export function NewWeighingScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { animalId } = useRouteParams('NewWeighing');
  const farmId = useActiveFarmId();
  const { showToast } = useToast();
  const query = useFindAnimalQuery({ farmId, animalId });
  const [recordWeighing] = useRecordWeighingMutation();
  const [deleteWeighing] = useDeleteWeighingMutation();
  const title = t('weighing.form.newTitle');

  async function saveWeighing(weight: DailyWeight, isChangeConfirmed: boolean): Promise<void> {
    const weighingId = await recordWeighing({
      ...weight,
      farmId,
      animalId,
      source: 'manual',
      isChangeConfirmed,
    }).unwrap();
    showToast({
      message: t('weighing.form.saved', { weight: formatKg(weight.weightKg) }),
      onUndo: () => deleteWeighing({ farmId, weighingId }).unwrap(),
    });
    navigation.goBack();
  }

  if (!query.currentData) return <RecordFallbackScreen title={title} query={query} />;
  return <WeighingForm title={title} animal={query.currentData} onSave={saveWeighing} />;
}
