import type { FarmScope } from '@/database/context';
import { listUnsentGroups } from '@/sync/outbox';

export async function assertOutboxIsEmpty(scope: FarmScope): Promise<void> {
  const [refusedGroup] = await listUnsentGroups(scope, 0, 1);
  if (refusedGroup) {
    throw new Error(`The server refused the group ${JSON.stringify(refusedGroup)}`);
  }
}
