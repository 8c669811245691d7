import { getOccupancyLevel } from '@aboio/domain/stocking';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Notice, SectionLabel } from '@/components/ui';
import { NameSelectField } from '@/features/herd/components/pickers/NameSelectField';
import { useGetLotSummaryQuery } from '@/features/lots/store/lotsApi';
import { useActiveFarmId } from '@/store';

import type { MovementFieldValues } from '../../forms/movementFields';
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

/** Offers the paddock that most of the destination lot is in. */
function LotPaddockSuggestion({ lotId }: { lotId: string }): ReactNode {
  const { t } = useTranslation();
  const { setValue } = useFormContext<MovementFieldValues>();
  const { currentData: lot } = useGetLotSummaryQuery({ farmId: useActiveFarmId(), lotId });
  const { paddockId, paddockName } = lot?.groups[0] ?? {};
  if (!lot || !paddockId || !paddockName) {
    return null;
  }
  return (
    <Notice
      message={t('movements.form.lotLocation', { lotName: lot.name, paddockName })}
      action={{
        label: t('movements.form.followLot', { paddockName }),
        onPress: () => setValue('toPaddockId', paddockId, { shouldDirty: true }),
      }}
    />
  );
}

export function DestinationFields({
  animalIds,
  newHeadCount = 0,
}: Partial<Omit<Arrival, 'toPaddockId'>>): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<MovementFieldValues>();
  const [toLotId, toPaddockId] = useWatch({ control, name: ['toLotId', 'toPaddockId'] });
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
      />
      {toPaddockId && (
        <OccupancyNotice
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
      />
      {toLotId && !toPaddockId && <LotPaddockSuggestion lotId={toLotId} />}
    </>
  );
}
