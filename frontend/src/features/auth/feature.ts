import type { Feature } from '@/registry/feature';

import { SignInScreen } from './screens/SignInScreen';

declare module '@/navigation/routes' {
  interface RouteParams {
    SignIn: undefined;
  }
}

export const authFeature: Feature = {
  screens: [{ name: 'SignIn', component: SignInScreen, scope: 'signedOut' }],
};
