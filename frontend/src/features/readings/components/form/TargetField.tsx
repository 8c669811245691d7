import { RuleError } from '@aboio/domain/errors';
import type { ReadingType } from '@aboio/domain/readings';
import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';

import { Field, RowGroup } from '@/components/ui';
import { useEidScan } from '@/features/devices/hooks/useEidScan';
import type { AnimalSummary } from '@/features/herd/repositories/animalRepository';
import { useLazyFindAnimalByEidQuery } from '@/features/herd/store/animalsApi';
import { formatEid, formatNumber, t } from '@/i18n';
import { useActiveFarmId } from '@/store';

import type { FixState } from '../../hooks/useReadingFix';
import type { ReadingValues } from '../../readingDraft';
import type { LinkedTarget } from '../../services/linkReadingTarget';
import { AnimalLinkRow } from './AnimalLinkRow';
import { LinkRow } from './LinkRow';

const NO_TARGET: LinkedTarget = { animal: null, paddock: null, lot: null, headCount: 0 };

function describePaddockLink({ paddock }: LinkedTarget, fixState: FixState): string | undefined {
  if (paddock?.source === 'animal') {
    return t('readings.target.fromAnimal');
  }
  if (fixState.status === 'locating') {
    return t('readings.target.locating');
  }
  if (paddock?.source === 'occupancy') {
    return t('readings.target.fromLot');
  }
  if (fixState.status !== 'located') {
    return undefined;
  }
  const value = formatNumber(fixState.fix.accuracyM, 0);
  return t(paddock?.source === 'gps' ? 'readings.target.fromGps' : 'readings.target.located', {
    value,
  });
}

interface TargetFieldProps {
  control: Control<ReadingValues>;
  type: ReadingType;
  target: LinkedTarget | undefined;
  fixState: FixState;
}

export function TargetField({
  control,
  type,
  target = NO_TARGET,
  fixState,
}: TargetFieldProps): ReactNode {
  const farmId = useActiveFarmId();
  const [findAnimalByEid] = useLazyFindAnimalByEidQuery();
  const {
    field: { ref, value: choice, onChange },
    fieldState,
  } = useController({ control, name: 'target' });
  const { animal, paddock, lot, headCount } = target;

  /** Replaces the whole choice, so that the animal gives the lot and the paddock. */
  function selectAnimal({ id: animalId }: AnimalSummary): void {
    onChange({ animalId });
  }

  useEidScan(async (eid) => {
    const scannedAnimal = await findAnimalByEid({ farmId, eid }).unwrap();
    if (scannedAnimal?.status !== 'active') {
      throw new RuleError('reading_eid_unknown', { eid: formatEid(eid) });
    }
    selectAnimal(scannedAnimal);
  });

  return (
    <Field
      ref={ref}
      label={t(type === 'animal' ? 'readings.target.animalQuestion' : 'readings.target.question')}
      error={fieldState.error}
    >
      <RowGroup>
        {type === 'animal' && <AnimalLinkRow animal={animal} onSelect={selectAnimal} />}
        <LinkRow
          tableName="paddocks"
          rowId={paddock?.id ?? null}
          subtitle={describePaddockLink(target, fixState)}
          onSelect={(paddockId) => onChange({ ...choice, paddockId })}
        />
        <LinkRow
          tableName="lots"
          rowId={lot?.id ?? null}
          subtitle={
            lot && paddock ? t('readings.target.headCount', { count: headCount }) : undefined
          }
          onSelect={(lotId) => onChange({ ...choice, lotId })}
        />
      </RowGroup>
    </Field>
  );
}
