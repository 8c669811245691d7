import type { Subscription } from '@aboio/domain/access';
import { addDays } from 'date-fns/addDays';

import type { SubscriptionStatus } from '@/platform/subscriptionStatus';

import type { DevControlGroup } from '../controls/devControl';
import { createStoredState } from './storedState';

const fixedSubscription = createStoredState<Subscription | null>('subscription', null);

function setExpiry(daysFromNow: number): void {
  fixedSubscription.set({
    active: daysFromNow > 0,
    expiresAt: addDays(new Date(), daysFromNow).toISOString(),
  });
}

export const fakeSubscriptionStatus: SubscriptionStatus = {
  getStatus: (reported) => fixedSubscription.get() ?? reported,
};

export const subscriptionControls: DevControlGroup = {
  title: 'Subscription, from the next sync',
  controls: [
    {
      id: 'subscription.useReported',
      label: 'As the server reports',
      run: () => fixedSubscription.set(null),
    },
    { id: 'subscription.activate', label: 'Active', run: () => setExpiry(365) },
    { id: 'subscription.expire', label: 'Read-only', run: () => setExpiry(-2) },
    { id: 'subscription.lock', label: 'Locked', run: () => setExpiry(-8) },
    {
      id: 'subscription.deactivate',
      label: 'Inactive',
      run: () => fixedSubscription.set({ active: false, expiresAt: null }),
    },
  ],
};
