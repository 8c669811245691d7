import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SectionLabel } from '@/components/ui';
import { useToday } from '@/store';

import type { AnimalSummary } from '../../repositories/animalRepository';
import { NameSelectField } from '../pickers/NameSelectField';
import { LotLocationNotice } from './LotLocationNotice';
import { OccupancyNotice } from './OccupancyNotice';

type Placement = Pick<AnimalSummary, 'lotId' | 'paddockId'>;

interface PlacementFieldsProps {
  /** The animal being edited. */
  animal?: AnimalSummary;
  /** The number of animals being registered. */
  newHeadCount: number;
}

/**
 * Goes inside the `FormProvider` of a form with `lotId` and `paddockId`. A movement cannot take an
 * animal out of every lot or paddock, so a field that `animal` fills is required.
 */
export function PlacementFields({ animal, newHeadCount }: PlacementFieldsProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { control, setValue } = useFormContext<Placement>();
  const [lotId, paddockId] = useWatch({ control, name: ['lotId', 'paddockId'] });
  return (
    <>
      <SectionLabel title={t('herd.form.placement')} />
      <NameSelectField
        control={control}
        name="lotId"
        tableName="lots"
        isOptional={!animal?.lotId}
      />
      {lotId !== null && lotId !== animal?.lotId && (
        <LotLocationNotice
          lotId={lotId}
          paddockId={paddockId}
          onAccept={(lotPaddockId) => setValue('paddockId', lotPaddockId, { shouldDirty: true })}
        />
      )}
      <NameSelectField
        control={control}
        name="paddockId"
        tableName="paddocks"
        hint={animal && t('herd.form.placementHint')}
        isOptional={!animal?.paddockId}
      />
      {paddockId !== null && paddockId !== animal?.paddockId && (
        <OccupancyNotice
          date={today}
          toPaddockId={paddockId}
          animalIds={animal ? [animal.id] : []}
          newHeadCount={newHeadCount}
        />
      )}
    </>
  );
}
