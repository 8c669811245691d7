import type { FarmContext } from '@/database/context';
import { findOnlyOccupancy } from '@/features/herd/repositories/occupancyRepository';
import { getNextProvisionalTag } from '@/features/herd/repositories/tagRepository';
import { type AnimalRegistration, registerAnimal } from '@/features/herd/services/registerAnimal';

interface ChuteRegistration extends Omit<AnimalRegistration, 'tag' | 'paddockId'> {
  /** Null gives the animal a provisional tag. */
  tag: string | null;
}

/** Puts the animal in its lot's paddock when the lot has only one. Resolves with the animal's id. */
export async function registerChuteAnimal(
  context: FarmContext,
  { tag, lotId, ...fields }: ChuteRegistration,
): Promise<string> {
  const occupancy = lotId ? await findOnlyOccupancy(context, { lotId }) : undefined;
  return registerAnimal(context, {
    ...fields,
    tag: tag ?? (await getNextProvisionalTag(context)),
    lotId,
    paddockId: occupancy?.paddockId,
  });
}
