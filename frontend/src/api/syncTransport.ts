import { pullResponseSchema, pushResponseSchema, type SyncTransport } from '@aboio/domain/sync';

import { reportedSubscriptionStatus, type SubscriptionStatus } from '@/platform/subscriptionStatus';

import type { ApiClient } from './HttpClient';

/** Long enough for a full batch or page on a link of about 30 kbit/s. */
const SYNC_TIMEOUT_MS = 180_000;

interface SyncTransportOptions {
  subscriptionStatus?: SubscriptionStatus;
  /** Aborts the request under way, so that signing out does not wait for a slow link. */
  signal?: AbortSignal;
}

export function createSyncTransport(
  client: ApiClient,
  { subscriptionStatus = reportedSubscriptionStatus, signal }: SyncTransportOptions = {},
): SyncTransport {
  const options = { timeout: SYNC_TIMEOUT_MS, signal };
  return {
    push: (data) =>
      client.request({ ...options, method: 'POST', url: '/sync/push', data }, pushResponseSchema),
    pull: async (params) => {
      const page = await client.request(
        { ...options, url: '/sync/pull', params },
        pullResponseSchema,
      );
      return {
        ...page,
        farm: { ...page.farm, coverage: subscriptionStatus.getStatus(page.farm.coverage) },
      };
    },
  };
}
