import { t } from '@/i18n';
import type { Feature } from '@/registry/feature';

import { ChangePasswordScreen } from './screens/ChangePasswordScreen';
import { EnableLockScreen } from './screens/EnableLockScreen';
import { SecurityScreen } from './screens/SecurityScreen';

declare module '@/navigation/routes' {
  interface RouteParams {
    Security: undefined;
    EnableLock: undefined;
    ChangePassword: undefined;
  }
}

export const securityFeature: Feature = {
  screens: [
    { name: 'Security', component: SecurityScreen, scope: 'account' },
    { name: 'EnableLock', component: EnableLockScreen, scope: 'account' },
    { name: 'ChangePassword', component: ChangePasswordScreen, scope: 'account' },
  ],
  moreItems: [
    {
      section: 'device',
      label: t('security.title'),
      description: t('security.description'),
      icon: 'lock-closed-outline',
      routeName: 'Security',
    },
  ],
};
