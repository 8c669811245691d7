import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionBar,
  Button,
  Notice,
  RecordFallbackScreen,
  Screen,
  ScreenHeader,
  useConfirm,
} from '@/components/ui';
import { formatDate } from '@/i18n';
import { useAppNavigation, useRouteParams } from '@/navigation/routes';
import { useActiveFarmId, useCanRecordFieldWork, useToday } from '@/store';

import { DoseAnimalList } from '../components/DoseAnimalList';
import { formatDueDoseTitle } from '../labels';
import type { ScheduledDose } from '../repositories/dueDoseRepository';
import { useCancelScheduledDoseMutation, useFindDueDoseDetailQuery } from '../store/healthApi';

export function DueDoseScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const farmId = useActiveFarmId();
  const canRecord = useCanRecordFieldWork();
  const { doseKey } = useRouteParams('DueDose');
  const query = useFindDueDoseDetailQuery({ farmId, doseKey, today: useToday() });
  const [cancelScheduledDose] = useCancelScheduledDoseMutation();

  if (!query.currentData || query.error) {
    return <RecordFallbackScreen title={t('health.due.title')} query={query} />;
  }
  const { dose, animals } = query.currentData;
  const { schedule, animalIds } = dose;

  function openTreatmentForm(): void {
    navigation.replace(
      'TreatmentForm',
      schedule
        ? { animalIds, productId: schedule.productId }
        : { animalIds, productKind: 'brucellosisVaccine' },
    );
  }

  async function confirmAndCancel(scheduledDose: ScheduledDose): Promise<void> {
    const isConfirmed = await confirm({
      title: t('health.due.cancelTitle'),
      message: t('health.due.cancelMessage'),
      confirmLabel: t('health.due.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await cancelScheduledDose({ farmId, ...scheduledDose }).unwrap();
      navigation.goBack();
    }
  }

  const explanation = schedule
    ? t('health.due.scheduledFor', { date: formatDate(schedule.dueDate) })
    : t('health.due.brucellosisRule');
  return (
    <Screen>
      <ScreenHeader title={formatDueDoseTitle(dose)} subtitle={t('health.due.title')} />
      <DoseAnimalList animals={animals} header={<Notice message={explanation} />} />
      {canRecord && (
        <ActionBar direction="row">
          {schedule && (
            <Button
              variant="outline"
              label={t('health.due.cancel')}
              onPress={() => confirmAndCancel(schedule)}
            />
          )}
          <Button
            icon="needle"
            label={t('health.due.apply')}
            onPress={openTreatmentForm}
            className="flex-1"
          />
        </ActionBar>
      )}
    </Screen>
  );
}
