import { RuleError } from '@aboio/domain/errors';
import { union } from 'es-toolkit';
import { useFormContext } from 'react-hook-form';

import type { EidHandler } from '@/features/devices/hooks/useEidScan';
import { useLazyFindAnimalByEidQuery } from '@/features/herd/store/animalsApi';
import { formatEid } from '@/i18n';
import { useActiveFarmId } from '@/store';

import type { HerdMovementValues } from '../forms/herdMovementForm';

/** Returns a handler that adds the holder of an EID to the form's `animalIds`. */
export function useAddScannedAnimal(): EidHandler {
  const farmId = useActiveFarmId();
  const { getValues, setValue } = useFormContext<HerdMovementValues>();
  const [findAnimalByEid] = useLazyFindAnimalByEidQuery();

  return async (eid) => {
    const animal = await findAnimalByEid({ farmId, eid }).unwrap();
    if (!animal) {
      throw new RuleError('movement_eid_unknown', { eid: formatEid(eid) });
    }
    if (animal.status !== 'active') {
      throw new RuleError('movement_eid_inactive', { tag: animal.tag });
    }
    const animalIds = union(getValues('animalIds'), [animal.id]);
    setValue('animalIds', animalIds, { shouldDirty: true, shouldValidate: true });
  };
}
