import type { Subscription } from '@aboio/domain/access';

export function describeSubscription(expiresAt: Date | null): Subscription {
  return {
    active: expiresAt !== null && expiresAt > new Date(),
    expiresAt: expiresAt?.toISOString() ?? null,
  };
}
