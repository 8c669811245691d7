import { getOccupancyLevel } from '@aboio/domain/stocking';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Notice, SectionLabel } from '@/components/ui';
import { LotLocationNotice } from '@/features/herd/components/form/LotLocationNotice';
import { NameSelectField } from '@/features/herd/components/pickers/NameSelectField';
import { useActiveFarmId } from '@/store';

import type { MovementFieldValues } from '../../forms/movementFields';
import { useLotDescriptions, usePaddockDescriptions } from '../../hooks/useOptionDescriptions';
import type { Arrival } from '../../repositories/draftRepository';
import { formatProjectedOccupancy } from '../../services/findCapacityWarning';
import { useGetProjectedOccupancyQuery } from '../../store/movementsApi';

function OccupancyNotice(arrival: Arrival): ReactNode {
  const { t } = useTranslation();
  const { data: occupancy } = useGetProjectedOccupancyQuery({
    farmId: useActiveFarmId(),
    ...arrival,
  });
  if (!occupancy) {
    return null;
  }
  const message = formatProjectedOccupancy(occupancy);
  return getOccupancyLevel(occupancy) === 'overCapacity' ? (
    <Notice tone="warning" title={t('movements.capacity.exceeded')} message={message} />
  ) : (
    <Notice tone="success" icon="fence" message={message} />
  );
}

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
