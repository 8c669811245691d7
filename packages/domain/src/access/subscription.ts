import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';

import { instantSchema } from '../calendar/index.ts';

export const READ_ONLY_DAY_COUNT = 7;
const EXPIRY_WARNING_DAY_COUNT = 7;

/** `expiresAt` is null for an account that has no subscription. */
export const subscriptionSchema = z.object({
  active: z.boolean(),
  expiresAt: instantSchema.nullable(),
});
export type Subscription = z.infer<typeof subscriptionSchema>;

export type SubscriptionAccess =
  { level: 'full' } | { level: 'readOnly'; remainingDayCount: number } | { level: 'locked' };

export function getSubscriptionAccess(subscription: Subscription, now: Date): SubscriptionAccess {
  if (subscription.expiresAt === null) {
    return { level: 'locked' };
  }
  const daysSinceExpiry = (now.getTime() - Date.parse(subscription.expiresAt)) / millisecondsInDay;
  if (subscription.active && daysSinceExpiry < 0) {
    return { level: 'full' };
  }
  const remainingDayCount = Math.ceil(READ_ONLY_DAY_COUNT - Math.max(daysSinceExpiry, 0));
  return remainingDayCount > 0 ? { level: 'readOnly', remainingDayCount } : { level: 'locked' };
}

export function isExpiryNear({ expiresAt }: Subscription, now: Date): boolean {
  return (
    expiresAt !== null &&
    Date.parse(expiresAt) - now.getTime() <= EXPIRY_WARNING_DAY_COUNT * millisecondsInDay
  );
}
