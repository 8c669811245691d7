import type { DailyWeight } from '@aboio/domain/weight';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  HeaderAction,
  pickChangedFields,
  RecordFallbackScreen,
  useConfirm,
  useToast,
} from '@/components/ui';
import { formatDate, formatKg } from '@/i18n';
import { useAppNavigation, useRouteParams } from '@/navigation/routes';
import { useActiveFarmId, useSeenVersion } from '@/store';

import { WeighingForm } from '../components/WeighingForm';
import type { WeighingDetails } from '../services/findWeighingDetails';
import {
  useCorrectWeighingMutation,
  useDeleteWeighingMutation,
  useFindWeighingDetailsQuery,
} from '../store/weighingApi';

function CorrectionForm({ animal, weighing }: WeighingDetails): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const { showToast } = useToast();
  const seenVersion = useSeenVersion();
  const [correctWeighing] = useCorrectWeighingMutation();
  const [deleteWeighing, { isSuccess: isDeleted }] = useDeleteWeighingMutation();
  const [initialWeighing] = useState(weighing);
  const ids = { farmId: useActiveFarmId(), weighingId: weighing.id };

  useEffect(() => {
    if (isDeleted) {
      navigation.goBack();
    }
  }, [isDeleted, navigation]);

  async function saveCorrection(weight: DailyWeight, isChangeConfirmed: boolean): Promise<void> {
    const changedFields = pickChangedFields({ ...weight }, initialWeighing);
    await correctWeighing({ ...ids, seenVersion, ...changedFields, isChangeConfirmed }).unwrap();
    showToast({ message: t('weighing.correction.saved') });
    navigation.goBack();
  }

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('weighing.deletion.title'),
      message: t('weighing.deletion.message', {
        weight: formatKg(weighing.weightKg),
        date: formatDate(weighing.date),
      }),
      confirmLabel: t('common.actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteWeighing(ids).unwrap();
      showToast({ message: t('weighing.deletion.done') });
    }
  }

  return (
    <WeighingForm
      // A new key drops the edits, so the discard guard lets the screen close after a deletion.
      key={String(isDeleted)}
      title={t('weighing.correction.title')}
      animal={animal}
      weighing={initialWeighing}
      onSave={saveCorrection}
      headerActions={
        <HeaderAction
          icon="trash-outline"
          label={t('weighing.deletion.action')}
          onPress={confirmAndDelete}
        />
      }
    />
  );
}

export function WeighingCorrectionScreen(): ReactNode {
  const { t } = useTranslation();
  const { weighingId } = useRouteParams('WeighingCorrection');
  const query = useFindWeighingDetailsQuery({ farmId: useActiveFarmId(), weighingId });

  if (!query.currentData) {
    return <RecordFallbackScreen title={t('weighing.correction.title')} query={query} />;
  }
  return <CorrectionForm {...query.currentData} />;
}
