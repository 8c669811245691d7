import { calculateMeanWeightKg } from '@aboio/domain/stocking';
import { skipToken } from '@reduxjs/toolkit/query/react';
import type { ReactNode } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Field, Notice, SegmentedControl } from '@/components/ui';
import { EidScanButton } from '@/features/devices/components/EidScanButton';
import { useEidScan } from '@/features/devices/hooks/useEidScan';
import { AnimalsField } from '@/features/herd/components/pickers/AnimalFields';
import { NameSelectField } from '@/features/herd/components/pickers/NameSelectField';
import { formatKg, joinDetails } from '@/i18n';
import { useActiveFarmId } from '@/store';

import { type HerdMovementValues, SELECTION_FIELDS } from '../../forms/herdMovementForm';
import { useAddScannedAnimal } from '../../hooks/useAddScannedAnimal';
import { useLotDescriptions, usePaddockDescriptions } from '../../hooks/useOptionDescriptions';
import { useSummarizeMovementDraftQuery } from '../../store/movementsApi';

interface SelectionProps {
  /** The active animals of the selection. Undefined while they load. */
  movableIds: string[] | undefined;
}

function IndividualSelection({ movableIds }: SelectionProps): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<HerdMovementValues>();
  const animalIds = useWatch({ control, name: 'animalIds' });
  const addScannedAnimal = useAddScannedAnimal();
  const inactiveCount = movableIds ? animalIds.length - movableIds.length : 0;
  useEidScan(addScannedAnimal);

  return (
    <>
      <View className="flex-row items-start gap-2">
        <AnimalsField
          control={control}
          name="animalIds"
          label={t('herd.labels.animals')}
          className="flex-1"
        />
        <Field label={t('herd.labels.eid')}>
          <View className="rounded-control border border-brand-primary bg-surface-card">
            <EidScanButton
              onEid={addScannedAnimal}
              isContinuous
              statusText={t('herd.animalCount', { count: animalIds.length })}
            />
          </View>
        </Field>
      </View>
      {inactiveCount > 0 && (
        <Notice tone="warning" message={t('movements.form.inactive', { count: inactiveCount })} />
      )}
    </>
  );
}

function GroupSelection({
  name,
  movableIds,
}: SelectionProps & { name: 'lotId' | 'paddockId' }): ReactNode {
  const { t } = useTranslation();
  const farmId = useActiveFarmId();
  const { control } = useFormContext<HerdMovementValues>();
  const isChosen = useWatch({ control, name }) !== null;
  const { currentData: summary } = useSummarizeMovementDraftQuery(
    isChosen && movableIds ? { farmId, animalIds: movableIds } : skipToken,
  );
  const descriptions = { lotId: useLotDescriptions(), paddockId: usePaddockDescriptions() };
  const meanWeightKg = summary ? calculateMeanWeightKg(summary) : null;

  return (
    <NameSelectField
      control={control}
      name={name}
      tableName={name === 'lotId' ? 'lots' : 'paddocks'}
      descriptions={descriptions[name]}
      hint={joinDetails(
        summary && t('herd.animalCount', { count: summary.headCount }),
        meanWeightKg !== null &&
          t('movements.form.meanWeight', { weight: formatKg(Math.round(meanWeightKg)) }),
      )}
    />
  );
}

export function SelectionFields({ movableIds }: SelectionProps): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<HerdMovementValues>();
  const { value, onChange } = useController({ control, name: 'selectionField' }).field;
  return (
    <>
      <SegmentedControl
        surface="page"
        options={SELECTION_FIELDS.map((field) => ({
          value: field,
          label: t(`movements.form.selections.${field}`),
        }))}
        value={value}
        onChange={onChange}
      />
      {value === 'animalIds' ? (
        <IndividualSelection movableIds={movableIds} />
      ) : (
        <GroupSelection key={value} name={value} movableIds={movableIds} />
      )}
    </>
  );
}
