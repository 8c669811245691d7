import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SectionLabel } from '@/components/ui';

import type { AnimalSummary } from '../../repositories/animalRepository';
import { NameSelectField } from '../pickers/NameSelectField';
import { LotLocationNotice } from './LotLocationNotice';

type Placement = Pick<AnimalSummary, 'lotId' | 'paddockId'>;

/**
 * Goes inside the `FormProvider` of a form with `lotId` and `paddockId`. A movement cannot take an
 * animal out of every lot or paddock, so a field that `storedPlacement` fills is required.
 */
export function PlacementFields({ storedPlacement }: { storedPlacement?: Placement }): ReactNode {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<Placement>();
  const [lotId, paddockId] = useWatch({ control, name: ['lotId', 'paddockId'] });
  return (
    <>
      <SectionLabel title={t('herd.form.placement')} />
      <NameSelectField
        control={control}
        name="lotId"
        tableName="lots"
        isOptional={!storedPlacement?.lotId}
      />
      {lotId !== null && lotId !== storedPlacement?.lotId && (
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
        hint={storedPlacement && t('herd.form.placementHint')}
        isOptional={!storedPlacement?.paddockId}
      />
    </>
  );
}
