import { type SessionSettings, sessionSettingsSchema } from '@aboio/domain/weighingSessions';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScreen, pickChangedFields, RowGroup, SwitchField } from '@/components/ui';
import { DevicePills } from '@/features/devices/components/DevicePills';
import { NameSelectField } from '@/features/herd/components/pickers/NameSelectField';

import { DraftRangesEditor } from './DraftRangesEditor';

interface SessionFormProps {
  title: string;
  submitLabel: string;
  initialSettings: SessionSettings;
  onSubmit: (settings: SessionSettings, changedSettings: Partial<SessionSettings>) => Promise<void>;
}

export function SessionForm({ initialSettings, onSubmit, ...texts }: SessionFormProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(sessionSettingsSchema),
    defaultValues: initialSettings,
  });
  const { control } = form;

  function submitSettings(settings: SessionSettings): Promise<void> {
    const { defaultValues = {} } = form.formState;
    return onSubmit(settings, pickChangedFields(settings, defaultValues));
  }

  return (
    <FormScreen form={form} headerContent={<DevicePills />} onSubmit={submitSettings} {...texts}>
      <NameSelectField
        control={control}
        name="lotId"
        tableName="lots"
        noneLabel={t('weighingSessions.anyLot')}
        hint={t('weighingSessions.setup.lotHint')}
        isOptional
      />
      <RowGroup>
        <SwitchField
          control={control}
          name="isAutoSaveEnabled"
          label={t('weighingSessions.setup.autoSave')}
          hint={t('weighingSessions.setup.autoSaveHint')}
        />
        <SwitchField
          control={control}
          name="isWeightSpoken"
          label={t('weighingSessions.setup.speakWeight')}
          hint={t('weighingSessions.setup.speakWeightHint')}
        />
      </RowGroup>
      <DraftRangesEditor control={control} />
    </FormScreen>
  );
}
