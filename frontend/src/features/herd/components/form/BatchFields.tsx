import { hasSerialNumber } from '@aboio/domain/herd';
import { skipToken } from '@reduxjs/toolkit/query/react';
import type { ReactNode } from 'react';
import {
  FormProvider,
  useFormContext,
  type UseFormReturn,
  useFormState,
  useWatch,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChoiceField, DecimalField, IntegerField, Notice, TextField } from '@/components/ui';
import { translateError } from '@/i18n';
import { useActiveFarmId } from '@/store';

import { type BatchFormValues, TAG_MODES } from '../../forms/batchForm';
import { useListBatchTagsQuery } from '../../store/animalsApi';
import { TraitFields } from './TraitFields';

/** Names the tags that saving would create, or why it would be refused. */
function TagRangeNotice(): ReactNode {
  const { t } = useTranslation();
  const farmId = useActiveFarmId();
  const { tagMode, firstTag = '', headCount } = useWatch<BatchFormValues>();
  const { errors, isSubmitting, isSubmitSuccessful } = useFormState<BatchFormValues>();
  const isProvisional = tagMode === 'provisional';
  const isComplete = headCount && (isProvisional || hasSerialNumber(firstTag));
  const { data: tags, error } = useListBatchTagsQuery(
    isComplete && !isSubmitting && !isSubmitSuccessful
      ? { farmId, headCount, firstTag: isProvisional ? null : firstTag }
      : skipToken,
  );

  if (!isComplete || errors.firstTag || errors.headCount) return null;
  if (error) return <Notice tone="warning" message={translateError(error)} />;
  if (!tags) return null;
  return (
    <Notice
      tone="success"
      icon="pricetags-outline"
      title={t('herd.batch.range', {
        count: tags.length,
        first: tags[0] ?? '',
        last: tags.at(-1) ?? '',
      })}
      message={t(isProvisional ? 'herd.batch.provisionalNote' : 'herd.batch.sequenceNote')}
    />
  );
}

function BatchFieldList(): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<BatchFormValues>();
  const tagMode = useWatch({ control, name: 'tagMode' });
  return (
    <>
      <ChoiceField
        control={control}
        name="tagMode"
        label={t('herd.batch.tagMode')}
        options={TAG_MODES.map((value) => ({ value, label: t(`herd.batch.tagModes.${value}`) }))}
      />
      <View className="flex-row gap-3">
        {tagMode === 'sequence' && (
          <TextField
            control={control}
            name="firstTag"
            label={t('herd.batch.firstTag')}
            autoCapitalize="characters"
            autoCorrect={false}
            className="flex-1"
          />
        )}
        <IntegerField
          control={control}
          name="headCount"
          label={t('herd.batch.headCount')}
          unit={t('common.units.head')}
          className="flex-1"
        />
      </View>
      <TagRangeNotice />
      <TraitFields />
      <DecimalField
        control={control}
        name="weightKg"
        label={t('herd.batch.weight')}
        hint={t('herd.batch.weightHint')}
        unit={t('common.units.kg')}
        isOptional
      />
      <TextField
        control={control}
        name="origin"
        label={t('herd.labels.origin')}
        placeholder={t('herd.form.originPlaceholder')}
        isOptional
        isNullable
      />
    </>
  );
}

/** The fields of `batchFormSchema`, for any form that extends it. */
export function BatchFields<Values extends BatchFormValues, Output>({
  form,
}: {
  form: UseFormReturn<Values, unknown, Output>;
}): ReactNode {
  return (
    <FormProvider {...form}>
      <BatchFieldList />
    </FormProvider>
  );
}
