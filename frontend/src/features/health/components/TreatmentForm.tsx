import type { HealthProduct } from '@aboio/domain/health';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { type Control, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField, DateField, FormScreen, Notice, TextField, useToast } from '@/components/ui';
import { AnimalsField } from '@/features/herd/components/pickers/AnimalFields';
import { NameSelectField } from '@/features/herd/components/pickers/NameSelectField';
import { useGetAnimalTotalsQuery } from '@/features/herd/store/animalsApi';
import { useAppNavigation } from '@/navigation/routes';
import { useActiveFarmId, useToday } from '@/store';

import {
  convertToTreatmentInput,
  TARGET_KINDS,
  type TreatmentFormOutput,
  treatmentFormSchema,
  type TreatmentFormValues,
  type TreatmentPrefill,
} from '../forms/treatmentForm';
import { useDeleteTreatmentsMutation, useRecordTreatmentMutation } from '../store/healthApi';
import { ProductFields } from './ProductFields';

function TargetFields({
  control,
}: {
  control: Control<TreatmentFormValues, unknown, TreatmentFormOutput>;
}): ReactNode {
  const { t } = useTranslation();
  const [targetKind, lotId] = useWatch({ control, name: ['targetKind', 'lotId'] });
  const { currentData: lotTotals } = useGetAnimalTotalsQuery(
    { farmId: useActiveFarmId(), filter: { lotId } },
    { skip: lotId === null },
  );

  if (targetKind === 'session') {
    return <Notice icon="scale" message={t('health.session.explanation')} />;
  }
  return (
    <>
      <ChoiceField
        control={control}
        name="targetKind"
        label={t('health.form.target')}
        options={TARGET_KINDS.map((value) => ({ value, label: t(`health.form.targets.${value}`) }))}
      />
      {targetKind === 'lot' ? (
        <NameSelectField
          control={control}
          name="lotId"
          tableName="lots"
          hint={lotTotals && t('health.form.lotHint', { count: lotTotals.headCount })}
        />
      ) : (
        <AnimalsField control={control} name="animalIds" label={t('herd.labels.animals')} />
      )}
    </>
  );
}

interface TreatmentFormProps {
  prefill: TreatmentPrefill;
  products: HealthProduct[];
}

export function TreatmentForm({ prefill, products }: TreatmentFormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { showToast } = useToast();
  const farmId = useActiveFarmId();
  const today = useToday();
  const [recordTreatment] = useRecordTreatmentMutation();
  const [deleteTreatments] = useDeleteTreatmentsMutation();
  const { animalIds = [], lotId = null, sessionId = null, productId, date = today } = prefill;
  const herdTargetKind = animalIds.length > 0 ? 'animals' : 'lot';
  const form = useForm<TreatmentFormValues, unknown, TreatmentFormOutput>({
    resolver: zodResolver(treatmentFormSchema),
    defaultValues: {
      targetKind: sessionId === null ? herdTargetKind : 'session',
      animalIds,
      lotId,
      sessionId,
      productId,
      date,
      dose: null,
      nextDoseDate: null,
      notes: '',
    },
  });
  const { control } = form;

  async function saveTreatment(values: TreatmentFormOutput): Promise<void> {
    const input = convertToTreatmentInput(values);
    const treatmentIds = await recordTreatment({ farmId, ...input }).unwrap();
    navigation.goBack();
    showToast({
      message: t('health.form.saved'),
      onUndo: () => deleteTreatments({ farmId, treatmentIds }).unwrap(),
    });
  }

  return (
    <FormScreen
      form={form}
      title={t('health.treat')}
      submitLabel={t('health.form.save')}
      submitIcon="checkmark"
      onSubmit={saveTreatment}
      errorFields={{
        date_in_future: 'date',
        animal_left_herd: 'date',
        animal_not_born: 'date',
        next_dose_too_early: 'nextDoseDate',
        treatment_without_animals: 'lotId',
      }}
    >
      <TargetFields control={control} />
      <ProductFields form={form} products={products} />
      {sessionId === null && (
        <DateField
          control={control}
          name="date"
          label={t('herd.labels.date')}
          maximumDate={today}
        />
      )}
      <DateField
        control={control}
        name="nextDoseDate"
        label={t('health.labels.nextDoseDate')}
        hint={t('health.form.nextDoseHint')}
        isOptional
      />
      <TextField
        control={control}
        name="notes"
        label={t('herd.labels.notes')}
        placeholder={t('health.form.notesPlaceholder')}
        multiline
        isOptional
      />
    </FormScreen>
  );
}
