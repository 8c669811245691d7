import { ApiError } from '@aboio/domain/errors';
import { createFarmRequestSchema, memberFarmSchema } from '@aboio/domain/farms';

import type { ApiClient } from '@/api/HttpClient';
import type { FarmContext } from '@/database/context';
import { findFarm } from '@/database/farms';

/**
 * Runs `sync`. A deleted farm answers `membership_revoked`, so one that is not found is newer than a
 * restored backup: its owner's phone creates it again under the same id, and then fills it.
 */
export async function syncOrRecreateFarm(
  context: FarmContext,
  client: ApiClient,
  sync: () => Promise<void>,
): Promise<void> {
  try {
    await sync();
  } catch (error) {
    const isLost = error instanceof ApiError && error.body.code === 'farm_not_found';
    const farm = isLost ? await findFarm(context) : null;
    if (farm?.ownerId !== context.userId) {
      throw error;
    }
    await client.request(
      { method: 'POST', url: '/farms', data: createFarmRequestSchema.parse(farm) },
      memberFarmSchema,
    );
    await sync();
  }
}
