import { BREEDING_EVENT_KINDS } from '@aboio/domain/breeding';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  ChoiceField,
  DateField,
  FormScreen,
  TextField,
  TRANSLATED_ERROR_TYPE,
  useToast,
} from '@/components/ui';
import { useHasDairyLotQuery } from '@/features/lots/store/lotsApi';
import { translateError } from '@/i18n';
import { useAppNavigation, useRouteParams } from '@/navigation/routes';
import { useActiveFarmId, useToday } from '@/store';

import { EventFields } from '../components/EventFields';
import {
  BLANK_CALF,
  type BreedingFormOutput,
  breedingFormSchema,
  type BreedingFormValues,
  findCalvingErrorField,
} from '../forms/breedingForm';
import { useSelectionReview } from '../hooks/useSelectionReview';
import {
  useDeleteBreedingEventsMutation,
  useRecordBreedingEventsMutation,
  useRecordCalvingMutation,
} from '../store/breedingApi';

export function BreedingEventFormScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { showToast } = useToast();
  const farmId = useActiveFarmId();
  const today = useToday();
  const reviewSelection = useSelectionReview();
  const { animalIds = [] } = useRouteParams('BreedingEventForm');
  const { currentData: hasDairyLot } = useHasDairyLotQuery({ farmId });
  const [recordEvents] = useRecordBreedingEventsMutation();
  const [recordCalving] = useRecordCalvingMutation();
  const [deleteEvents] = useDeleteBreedingEventsMutation();
  const form = useForm<BreedingFormValues, unknown, BreedingFormOutput>({
    resolver: zodResolver(breedingFormSchema),
    defaultValues: {
      kind: undefined,
      date: today,
      notes: '',
      animalIds,
      sire: null,
      pregnancyDays: null,
      damId: animalIds.length === 1 ? animalIds[0] : undefined,
      calves: [BLANK_CALF],
    },
  });
  const { control, clearErrors } = form;
  const selectedKind = useWatch({ control, name: 'kind' });
  const kinds = BREEDING_EVENT_KINDS.filter((kind) => kind !== 'dryOff' || hasDairyLot);

  // The errors of the previous kind may belong to fields that are now hidden.
  useEffect(() => clearErrors(), [clearErrors, selectedKind]);

  async function saveEvent(values: BreedingFormOutput): Promise<void> {
    const message = t(`breeding.saved.${values.kind}`);
    if (values.kind === 'calving') {
      await recordCalving({ farmId, ...values }).unwrap();
      showToast({ message });
    } else {
      const femaleIds = await reviewSelection(values);
      if (femaleIds === null) {
        return;
      }
      const eventIds = await recordEvents({ farmId, ...values, animalIds: femaleIds }).unwrap();
      showToast({ message, onUndo: () => deleteEvents({ farmId, eventIds }).unwrap() });
    }
    navigation.goBack();
  }

  /** `errorFields` covers only the fields that every kind has. */
  function showCalvingError(error: unknown, values: BreedingFormOutput): void {
    const field = findCalvingErrorField(error, values);
    if (field === null) {
      throw error;
    }
    const fieldError = { type: TRANSLATED_ERROR_TYPE, message: translateError(error) };
    form.setError(field, fieldError, { shouldFocus: true });
  }

  return (
    <FormScreen
      form={form}
      title={t('breeding.record')}
      submitLabel={t('common.actions.save')}
      submitIcon="checkmark"
      onSubmit={(values) =>
        saveEvent(values).catch((error: unknown) => showCalvingError(error, values))
      }
      errorFields={{
        animal_is_male: 'animalIds',
        date_in_future: 'date',
        animal_left_herd: 'date',
        animal_not_born: 'date',
        calving_exists: 'date',
      }}
    >
      <ChoiceField
        control={control}
        name="kind"
        label={t('breeding.form.kind')}
        options={kinds.map((value) => ({ value, label: t(`breeding.kinds.${value}`) }))}
      />
      <DateField control={control} name="date" label={t('herd.labels.date')} maximumDate={today} />
      <EventFields control={control} />
      <TextField
        control={control}
        name="notes"
        label={t('herd.labels.notes')}
        multiline
        isOptional
      />
    </FormScreen>
  );
}
