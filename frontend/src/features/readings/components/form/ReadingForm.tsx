import type { ReadingType } from '@aboio/domain/readings';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  createSubmitHandler,
  FormBody,
  FormErrorNotice,
  Screen,
  ScreenHeader,
  SectionErrorNotice,
  SegmentedControl,
  TextField,
  useToast,
} from '@/components/ui';
import { useAppNavigation } from '@/navigation/routes';
import type { PhotoSource } from '@/platform/camera';
import { useActiveFarmId } from '@/store';

import { useDraftLifecycle } from '../../hooks/useDraftLifecycle';
import { useReadingFix } from '../../hooks/useReadingFix';
import { READING_TYPE_OPTIONS } from '../../labels';
import { type ReadingDraft, readingFormSchema, type ReadingValues } from '../../readingDraft';
import {
  useCaptureDraftPhotosMutation,
  useSubmitReadingDraftMutation,
} from '../../store/draftsApi';
import { useDeleteReadingMutation, useLinkReadingTargetQuery } from '../../store/readingsApi';
import { GpsNotice } from './GpsNotice';
import { OutcomeField } from './OutcomeField';
import { PhotosField } from './PhotosField';
import { TargetField } from './TargetField';

const ERROR_FIELDS = {
  reading_target_required: 'target',
  reading_animal_required: 'target',
} as const;

export function ReadingForm({ initialDraft }: { initialDraft: ReadingDraft }): ReactNode {
  const { t } = useTranslation();
  const farmId = useActiveFarmId();
  const navigation = useAppNavigation();
  const { showToast } = useToast();
  const [submitDraft, submission] = useSubmitReadingDraftMutation();
  const [capturePhotos, capture] = useCaptureDraftPhotosMutation();
  const [deleteReading] = useDeleteReadingMutation();

  const { readingId, isNew } = initialDraft;
  const form = useForm({
    resolver: zodResolver(readingFormSchema),
    defaultValues: initialDraft.values,
  });
  const { control } = form;
  const { errors, isSubmitting } = useFormState({ control });
  const values = useWatch({ control, compute: (formValues: ReadingValues) => formValues });
  const { fixState, retryFix, openSettings } = useReadingFix(initialDraft);
  const fix = fixState.status === 'located' ? fixState.fix : null;
  const linkedTarget = useLinkReadingTargetQuery({ farmId, choice: values.target, fix });
  const draft = { ...initialDraft, values, fix };
  useDraftLifecycle(draft, {
    isPaused: capture.isLoading || isSubmitting || submission.isSuccess,
    hasSaveError: errors.root !== undefined,
  });

  function changeType(type: ReadingType): void {
    if (type !== values.type) {
      form.reset({ ...values, type, score: null, status: null });
    }
  }

  async function addPhotos(source: PhotoSource): Promise<void> {
    const { data: updatedDraft } = await capturePhotos({ farmId, draft, source });
    if (updatedDraft) {
      form.setValue('photoIds', updatedDraft.values.photoIds);
    }
  }

  async function saveReading(validValues: ReadingValues): Promise<void> {
    await submitDraft({ farmId, ...draft, values: validValues }).unwrap();
    // Photos cannot be taken again later, so only a confirmed deletion removes them.
    const canUndo = isNew && validValues.photoIds.length === 0;
    showToast({
      message: t(isNew && !fix ? 'readings.form.savedWithoutGps' : 'readings.form.saved'),
      onUndo: canUndo ? () => deleteReading({ farmId, readingId }).unwrap() : undefined,
    });
    navigation.goBack();
  }

  const actions = (
    <>
      <FormErrorNotice control={control} includesFieldErrors />
      <Button
        label={t('readings.form.save')}
        isBusy={isSubmitting}
        isDisabled={capture.isLoading || submission.isSuccess}
        onPress={createSubmitHandler(form, saveReading, ERROR_FIELDS)}
      />
    </>
  );

  return (
    <Screen>
      <ScreenHeader title={t(isNew ? 'readings.newReading' : 'readings.editReading')}>
        {isNew && (
          <SegmentedControl
            surface="header"
            options={READING_TYPE_OPTIONS}
            value={values.type}
            onChange={changeType}
          />
        )}
      </ScreenHeader>
      <FormBody actions={actions}>
        {linkedTarget.isError && <SectionErrorNotice onRetry={linkedTarget.refetch} />}
        <TargetField
          control={control}
          type={values.type}
          target={linkedTarget.data}
          fixState={fixState}
        />
        <OutcomeField
          key={values.type}
          control={control}
          type={values.type}
          target={linkedTarget.data}
        />
        {/* Below the outcome, so that a late GPS failure does not move it under the finger. */}
        <GpsNotice fixState={fixState} onRetry={retryFix} onOpenSettings={openSettings} />
        <PhotosField
          control={control}
          readingId={readingId}
          isCapturing={capture.isLoading}
          captureError={capture.error}
          onAdd={addPhotos}
        />
        <TextField
          control={control}
          name="notes"
          label={t('readings.labels.notes')}
          placeholder={t('readings.form.notesPlaceholder')}
          multiline
        />
      </FormBody>
    </Screen>
  );
}
