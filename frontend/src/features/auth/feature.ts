import type { Feature } from '@/registry/feature';

import { ResetCodeRequestScreen } from './screens/ResetCodeRequestScreen';
import { ResetPasswordScreen } from './screens/ResetPasswordScreen';
import { SignInScreen } from './screens/SignInScreen';

declare module '@/navigation/routes' {
  interface RouteParams {
    SignIn: undefined;
    ResetCodeRequest: { email: string };
    ResetPassword: { email: string };
  }
}

export const authFeature: Feature = {
  screens: [
    { name: 'SignIn', component: SignInScreen, scope: 'signedOut' },
    { name: 'ResetCodeRequest', component: ResetCodeRequestScreen, scope: 'signedOut' },
    { name: 'ResetPassword', component: ResetPasswordScreen, scope: 'signedOut' },
  ],
};
