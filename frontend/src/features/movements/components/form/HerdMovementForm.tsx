import { DEATH_CAUSES } from '@aboio/domain/herd';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { ChoiceField, Notice, SegmentedControl } from '@/components/ui';
import { useActiveFarm, useToday } from '@/store';

import {
  convertToMovementDraft,
  createHerdMovementDefaults,
  getAnimalSelection,
  HERD_MOVEMENT_REASONS,
  herdMovementSchema,
  type HerdMovementValues,
} from '../../forms/herdMovementForm';
import { MOVEMENT_ERROR_FIELDS, type MovementPrefill } from '../../forms/movementFields';
import { hasDestination, type MovementDraft } from '../../movementDraft';
import { canRecordMovement } from '../../movementPolicy';
import {
  useLazyListMovableAnimalIdsQuery,
  useListMovableAnimalIdsQuery,
} from '../../store/movementsApi';
import { DestinationFields } from './DestinationFields';
import { DraftFormScreen } from './DraftFormScreen';
import { RecordFields } from './RecordFields';
import { SelectionFields } from './SelectionFields';

/** A movement of animals that are already registered. */
export function HerdMovementForm({ prefill }: { prefill: MovementPrefill }): ReactNode {
  const { t } = useTranslation();
  const { id: farmId, permissions } = useActiveFarm();
  const form = useForm<z.input<typeof herdMovementSchema>, unknown, HerdMovementValues>({
    resolver: zodResolver(herdMovementSchema),
    defaultValues: createHerdMovementDefaults(prefill, useToday()),
  });
  const { control } = form;
  const reason = useWatch({ control, name: 'reason' });
  const selection = useWatch({ control, compute: getAnimalSelection });
  const { currentData: movableIds } = useListMovableAnimalIdsQuery({ farmId, selection });
  const [listMovableAnimalIds] = useLazyListMovableAnimalIdsQuery();
  const reasons = HERD_MOVEMENT_REASONS.filter((value) => canRecordMovement(permissions, value));

  async function createDraft(values: HerdMovementValues): Promise<MovementDraft> {
    const query = listMovableAnimalIds({ farmId, selection: getAnimalSelection(values) });
    return convertToMovementDraft(values, await query.unwrap());
  }

  return (
    <DraftFormScreen
      form={form}
      reason={reason}
      headerContent={
        <SegmentedControl
          options={reasons.map((value) => ({ value, label: t(`movements.form.reasons.${value}`) }))}
          value={reason}
          onChange={(value) => form.setValue('reason', value)}
        />
      }
      createDraft={createDraft}
      errorFields={MOVEMENT_ERROR_FIELDS}
    >
      {reason === 'purchase' && <Notice message={t('movements.form.registeredPurchaseHint')} />}
      <SelectionFields movableIds={movableIds} />
      {hasDestination(reason) && <DestinationFields animalIds={movableIds ?? []} />}
      {reason === 'death' && (
        <ChoiceField
          control={control}
          name="deathCause"
          label={t('herd.labels.deathCause')}
          options={DEATH_CAUSES.map((value) => ({ value, label: t(`herd.deathCauses.${value}`) }))}
        />
      )}
      <RecordFields />
    </DraftFormScreen>
  );
}
