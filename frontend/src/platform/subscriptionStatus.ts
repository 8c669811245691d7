import type { Subscription } from '@aboio/domain/access';

/** Gives the state that the app stores for a subscription that a server response reported. */
export interface SubscriptionStatus {
  getStatus: (reported: Subscription) => Subscription;
}

export const reportedSubscriptionStatus: SubscriptionStatus = {
  getStatus: (reported) => reported,
};
