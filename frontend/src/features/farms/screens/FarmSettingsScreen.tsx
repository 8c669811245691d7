import { type FarmSettings, farmSettingsSchema, STATES, TIME_ZONES } from '@aboio/domain/farms';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useEffect, useState } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  DecimalField,
  FormScreen,
  pickChangedFields,
  SelectField,
  useToast,
} from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import { formatTime } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';
import { useActiveFarm } from '@/store';

import { FarmFields } from '../components/FarmFields';
import { formatTimeZone } from '../formatTimeZone';
import { useUpdateFarmMutation } from '../store/farmsApi';

export function FarmSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { showToast } = useToast();
  const farm = useActiveFarm();
  const now = useNow().toISOString();
  const [updateFarm] = useUpdateFarmMutation();
  const [initialValues] = useState(() => farmSettingsSchema.parse(farm));
  const form = useForm({ resolver: zodResolver(farmSettingsSchema), defaultValues: initialValues });
  const state = useWatch({ control: form.control, name: 'state' });

  useEffect(() => {
    const { timeZone } = state === initialValues.state ? initialValues : STATES[state];
    form.setValue('timeZone', timeZone);
  }, [form, initialValues, state]);

  async function saveFarm(values: FarmSettings): Promise<void> {
    const changes = pickChangedFields(values, initialValues);
    await updateFarm({ farmId: farm.id, ...changes }).unwrap();
    showToast({ message: t('farms.settings.saved') });
    navigation.goBack();
  }

  return (
    <FormScreen
      form={form}
      title={t('farms.settings.edit')}
      submitLabel={t('common.actions.save')}
      onSubmit={saveFarm}
    >
      <FormProvider {...form}>
        <FarmFields />
      </FormProvider>
      <SelectField
        control={form.control}
        name="timeZone"
        label={t('farms.settings.timeZone')}
        hint={t('farms.settings.timeZoneHint')}
        options={TIME_ZONES.map((timeZone) => ({
          value: timeZone,
          label: formatTimeZone(timeZone),
          description: t('farms.settings.currentTime', { time: formatTime(now, timeZone) }),
        }))}
      />
      <DecimalField
        control={form.control}
        name="carcassYieldPercent"
        label={t('farms.settings.carcassYield')}
        hint={t('farms.settings.carcassYieldHint')}
        unit="%"
      />
    </FormScreen>
  );
}
