import { type Weighing, weighingTable } from '@aboio/domain/weight';

import type { FarmScope } from '@/database/context';
import { listRowsByIds } from '@/database/rowReader';
import { type AnimalSummary, findAnimal } from '@/features/herd/repositories/animalRepository';

export interface WeighingDetails {
  weighing: Weighing;
  animal: AnimalSummary;
}

/** Finds a deleted weighing too, so that its screen keeps its content while it closes. */
export async function findWeighingDetails(
  scope: FarmScope,
  { weighingId }: { weighingId: string },
): Promise<WeighingDetails | null> {
  const [weighing] = await listRowsByIds(scope, weighingTable, [weighingId]);
  const animal = weighing && (await findAnimal(scope, weighing.animalId));
  return weighing && animal ? { weighing, animal } : null;
}
