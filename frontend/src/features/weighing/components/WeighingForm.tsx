import {
  type DailyWeight,
  type Weighing,
  weighingTable,
  weightKgSchema,
} from '@aboio/domain/weight';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField, DecimalField, FormScreen, RowGroup } from '@/components/ui';
import { AnimalNotices } from '@/features/herd/components/AnimalNotices';
import { AnimalRow } from '@/features/herd/components/AnimalRow';
import type { AnimalSummary } from '@/features/herd/repositories/animalRepository';
import { useToday } from '@/store';
import { fonts, typography } from '@/theme';

import { useWeightConfirmation } from '../hooks/useWeightConfirmation';
import { WeightPreview } from './WeightPreview';

const formSchema = weighingTable.fields.pick({ weightKg: true, date: true });

interface WeighingFormProps {
  title: string;
  animal: AnimalSummary;
  /** The weighing being corrected. */
  weighing?: Weighing;
  headerActions?: ReactNode;
  onSave: (weight: DailyWeight, isChangeConfirmed: boolean) => Promise<void>;
}

export function WeighingForm({
  animal,
  weighing,
  onSave,
  ...screenProps
}: WeighingFormProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const saveWithConfirmation = useWeightConfirmation();
  const latestDate = animal.exitDate ?? today;
  const form = useForm<DailyWeight>({
    resolver: zodResolver(formSchema),
    defaultValues: { weightKg: weighing?.weightKg, date: weighing?.date ?? latestDate },
  });
  const [weightKg, date] = useWatch({ control: form.control, name: ['weightKg', 'date'] });

  return (
    <FormScreen
      form={form}
      submitLabel={t('weighing.form.save')}
      submitIcon="checkmark"
      onSubmit={(weight) => saveWithConfirmation((isConfirmed) => onSave(weight, isConfirmed))}
      errorFields={{
        date_in_future: 'date',
        animal_left_herd: 'date',
        weighing_before_birth: 'date',
      }}
      {...screenProps}
    >
      <RowGroup>
        <AnimalRow animal={animal} />
      </RowGroup>
      <AnimalNotices animal={animal} />
      <DecimalField
        control={form.control}
        name="weightKg"
        label={t('weighing.labels.weight')}
        unit={t('common.units.kg')}
        autoFocus={!weighing}
        selectTextOnFocus
        style={{ fontFamily: fonts.bold, fontSize: typography.display.fontSize }}
      />
      <WeightPreview
        animalId={animal.id}
        date={date}
        weightKg={weightKgSchema.safeParse(weightKg).data ?? null}
        excludedWeighingId={weighing?.id}
      />
      <DateField
        control={form.control}
        name="date"
        label={t('herd.labels.date')}
        maximumDate={latestDate}
      />
    </FormScreen>
  );
}
