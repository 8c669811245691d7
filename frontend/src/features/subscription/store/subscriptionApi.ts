import type { SubscriptionAccess } from '@aboio/domain/access';

import { getFarmSubscriptionAccess } from '@/database/subscriptionAccess';
import { appApi, defineFarmMutation, type FarmEndpointContext } from '@/store';

async function checkSubscription(context: FarmEndpointContext): Promise<SubscriptionAccess> {
  await context.session.refreshFarms();
  return getFarmSubscriptionAccess(context);
}

export const { useCheckSubscriptionMutation } = appApi.injectEndpoints({
  endpoints: (build) => ({
    checkSubscription: build.mutation(defineFarmMutation(checkSubscription)),
  }),
});
