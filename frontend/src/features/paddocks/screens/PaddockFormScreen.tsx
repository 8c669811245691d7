import { measurePolygon } from '@aboio/domain/geography';
import { type Paddock, paddockTable } from '@aboio/domain/herd';
import { roundToDecimals } from '@aboio/domain/numbers';
import { zodResolver } from '@hookform/resolvers/zod';
import { skipToken } from '@reduxjs/toolkit/query/react';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import {
  DecimalField,
  FormScreen,
  IntegerField,
  Notice,
  pickChangedFields,
  RecordFallbackScreen,
  TextField,
  useToast,
} from '@/components/ui';
import { formatHectares } from '@/i18n';
import { useAppNavigation, useRouteParams } from '@/navigation/routes';
import { useActiveFarmId, useSeenVersion } from '@/store';

import {
  useCreatePaddockMutation,
  useGetPaddockDetailQuery,
  useUpdatePaddockMutation,
} from '../store/paddocksApi';

const formSchema = paddockTable.fields.omit({ polygon: true });

export function PaddockFormScreen(): ReactNode {
  const { t } = useTranslation();
  const farmId = useActiveFarmId();
  const params = useRouteParams('PaddockForm');
  const query = useGetPaddockDetailQuery(params ? { farmId, ...params } : skipToken);

  if (params && !query.currentData) {
    return <RecordFallbackScreen title={t('paddocks.form.editTitle')} query={query} />;
  }
  return <PaddockForm paddock={query.currentData} />;
}

function PaddockForm({ paddock }: { paddock?: Paddock }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const farmId = useActiveFarmId();
  const { showToast } = useToast();
  const [createPaddock] = useCreatePaddockMutation();
  const seenVersion = useSeenVersion();
  const [updatePaddock] = useUpdatePaddockMutation();
  const { name = '', areaHa = null, capacityHead = null, polygon = null } = paddock ?? {};
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name, areaHa, capacityHead },
  });
  const { defaultValues = {} } = form.formState;
  const polygonAreaHa = polygon && roundToDecimals(measurePolygon(polygon).areaHa, 2);

  async function savePaddock(values: z.output<typeof formSchema>): Promise<void> {
    if (paddock) {
      const changedFields = pickChangedFields(values, defaultValues);
      await updatePaddock({
        farmId,
        seenVersion,
        paddockId: paddock.id,
        ...changedFields,
      }).unwrap();
      navigation.goBack();
    } else {
      const paddockId = await createPaddock({ farmId, ...values }).unwrap();
      navigation.replace('PaddockDetail', { paddockId });
    }
    showToast({ message: t('paddocks.form.saved') });
  }

  async function saveAndContinue(values: z.output<typeof formSchema>): Promise<void> {
    await createPaddock({ farmId, ...values }).unwrap();
    showToast({ message: t('paddocks.form.saved') });
    // `reset` drops the input references that `setFocus` needs.
    form.setFocus('name');
    form.reset();
  }

  return (
    <FormScreen
      form={form}
      title={t(paddock ? 'paddocks.form.editTitle' : 'paddocks.new')}
      submitLabel={t('paddocks.form.save')}
      onSubmit={savePaddock}
      secondarySubmit={
        paddock ? undefined : { label: t('herd.form.saveAndContinue'), onSubmit: saveAndContinue }
      }
      errorFields={{ paddock_name_in_use: 'name' }}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('herd.labels.name')}
        placeholder={t('paddocks.form.namePlaceholder')}
        autoCapitalize="words"
      />
      <DecimalField
        control={form.control}
        name="areaHa"
        label={t('herd.labels.area')}
        hint={t('paddocks.form.areaHint')}
        unit={t('common.units.hectare')}
        isOptional
      />
      {polygonAreaHa !== null && (
        <Notice
          icon="vector-polygon"
          message={t('paddocks.form.polygonArea', { area: formatHectares(polygonAreaHa) })}
          action={{
            label: t('paddocks.form.usePolygonArea'),
            onPress: () => form.setValue('areaHa', polygonAreaHa, { shouldDirty: true }),
          }}
        />
      )}
      <IntegerField
        control={form.control}
        name="capacityHead"
        label={t('herd.labels.capacity')}
        hint={t('paddocks.form.capacityHint')}
        unit={t('common.units.head')}
        isOptional
      />
      {!paddock && <Notice icon="vector-polygon" message={t('paddocks.form.polygonNote')} />}
    </FormScreen>
  );
}
