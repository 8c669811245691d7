import { t } from '@/i18n';
import type { Feature } from '@/registry/feature';

import { SubscriptionBanner } from './components/SubscriptionBanner';
import { SubscriptionScreen } from './screens/SubscriptionScreen';

declare module '@/navigation/routes' {
  interface RouteParams {
    Subscription: undefined;
    /** Replaces the tabs while the open farm is locked. */
    LockedFarm: undefined;
  }
}

export const subscriptionFeature: Feature = {
  screens: [{ name: 'Subscription', component: SubscriptionScreen }],
  tabBanners: [SubscriptionBanner],
  moreItems: [
    {
      section: 'farm',
      label: t('subscription.title'),
      description: t('subscription.description'),
      icon: 'card-outline',
      routeName: 'Subscription',
    },
  ],
};
