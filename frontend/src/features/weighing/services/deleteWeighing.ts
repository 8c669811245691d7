import { weighingTable } from '@aboio/domain/weight';

import { buildDelete } from '@/database/changes';
import type { FarmContext } from '@/database/context';
import { saveChanges } from '@/database/saveChanges';

export async function deleteWeighing(
  context: FarmContext,
  { weighingId }: { weighingId: string },
): Promise<void> {
  await saveChanges(context, () => [buildDelete(weighingTable, weighingId)]);
}
