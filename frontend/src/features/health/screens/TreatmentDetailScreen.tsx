import type { CalendarDate } from '@aboio/domain/calendar';
import { getWithdrawalEndDate } from '@aboio/domain/health';
import type { ReactNode } from 'react';

import {
  DetailGroup,
  HeaderAction,
  RecordFallbackScreen,
  Screen,
  ScreenHeader,
  useConfirm,
  useToast,
} from '@/components/ui';
import { formatDate, t } from '@/i18n';
import { useAppNavigation, useRouteParams } from '@/navigation/routes';
import { useActiveFarmId, useCanRecordFieldWork } from '@/store';

import { DoseAnimalList } from '../components/DoseAnimalList';
import { formatDose } from '../labels';
import type { TreatmentFacts } from '../repositories/treatmentRepository';
import { useDeleteTreatmentsMutation, useFindTreatmentDetailQuery } from '../store/healthApi';

function formatWithdrawal(treatmentDate: CalendarDate, dayCount: number): string {
  const date = formatDate(getWithdrawalEndDate(treatmentDate, dayCount));
  return t('health.withdrawal.period', { count: dayCount, date });
}

function listDetails(treatment: TreatmentFacts): [label: string, value: string | null][] {
  const { date, productKind, nextDoseDate } = treatment;
  return [
    [t('health.labels.kind'), productKind && t(`health.productKinds.${productKind}`)],
    [t('health.labels.dose'), formatDose(treatment)],
    [t('health.labels.meatWithdrawal'), formatWithdrawal(date, treatment.meatWithdrawalDays)],
    [t('health.labels.milkWithdrawal'), formatWithdrawal(date, treatment.milkWithdrawalDays)],
    [t('health.labels.nextDoseDate'), nextDoseDate && formatDate(nextDoseDate)],
    [t('herd.labels.animals'), treatment.sessionId && t('health.session.everyAnimal')],
    [t('herd.labels.notes'), treatment.notes],
  ];
}

export function TreatmentDetailScreen(): ReactNode {
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const { showToast } = useToast();
  const farmId = useActiveFarmId();
  const canRecord = useCanRecordFieldWork();
  const { treatmentId } = useRouteParams('TreatmentDetail');
  const query = useFindTreatmentDetailQuery({ farmId, treatmentId });
  const [deleteTreatments] = useDeleteTreatmentsMutation();

  if (!query.currentData || query.error) {
    return <RecordFallbackScreen title={t('health.labels.treatment')} query={query} />;
  }
  const { treatment, animals } = query.currentData;

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('health.detail.deleteTitle'),
      message: t('health.detail.deleteMessage', { count: animals.length }),
      confirmLabel: t('common.actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteTreatments({ farmId, treatmentIds: [treatmentId] }).unwrap();
      navigation.goBack();
      showToast({ message: t('health.detail.deleted') });
    }
  }

  return (
    <Screen>
      <ScreenHeader
        title={treatment.productName ?? t('health.labels.treatment')}
        subtitle={t('health.detail.appliedOn', { date: formatDate(treatment.date) })}
        actions={
          canRecord && (
            <HeaderAction
              icon="trash-outline"
              label={t('health.detail.delete')}
              onPress={confirmAndDelete}
            />
          )
        }
      />
      <DoseAnimalList animals={animals} header={<DetailGroup details={listDetails(treatment)} />} />
    </Screen>
  );
}
