import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SectionLabel } from '@/components/ui';
import { LotLocationNotice } from '@/features/herd/components/form/LotLocationNotice';
import { OccupancyNotice } from '@/features/herd/components/form/OccupancyNotice';
import { NameSelectField } from '@/features/herd/components/pickers/NameSelectField';
import type { Arrival } from '@/features/herd/repositories/arrivalRepository';

import type { MovementFieldValues } from '../../forms/movementFields';
import { useLotDescriptions, usePaddockDescriptions } from '../../hooks/useOptionDescriptions';

export function DestinationFields({
  animalIds,
  newHeadCount = 0,
}: Partial<Pick<Arrival, 'animalIds' | 'newHeadCount'>>): ReactNode {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<MovementFieldValues>();
  const [date, toLotId, toPaddockId] = useWatch({
    control,
    name: ['date', 'toLotId', 'toPaddockId'],
  });
  const paddockDescriptions = usePaddockDescriptions();
  const lotDescriptions = useLotDescriptions();
  // Registered animals keep their lot and paddock when a destination is left empty.
  const selectProps = {
    control,
    isOptional: true,
    ...(animalIds && { noneLabel: t('movements.form.unchanged') }),
  };
  return (
    <>
      <SectionLabel title={t('movements.form.destination')} />
      <NameSelectField
        {...selectProps}
        name="toPaddockId"
        tableName="paddocks"
        label={t('herd.labels.toPaddock')}
        descriptions={paddockDescriptions}
      />
      {toPaddockId && (
        <OccupancyNotice
          date={date}
          toPaddockId={toPaddockId}
          animalIds={animalIds ?? []}
          newHeadCount={newHeadCount}
        />
      )}
      <NameSelectField
        {...selectProps}
        name="toLotId"
        tableName="lots"
        label={t('herd.labels.toLot')}
        descriptions={lotDescriptions}
      />
      {toLotId && !toPaddockId && (
        <LotLocationNotice
          lotId={toLotId}
          paddockId={toPaddockId}
          onAccept={(paddockId) => setValue('toPaddockId', paddockId, { shouldDirty: true })}
        />
      )}
    </>
  );
}
