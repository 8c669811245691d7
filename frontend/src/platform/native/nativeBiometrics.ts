import {
  authenticateAsync,
  hasHardwareAsync,
  isEnrolledAsync,
  type LocalAuthenticationError,
} from 'expo-local-authentication';

import type { Biometrics } from '../biometrics';

const CANCELLATION_ERRORS: LocalAuthenticationError[] = [
  'user_cancel',
  'system_cancel',
  'app_cancel',
  'user_fallback',
];

export const nativeBiometrics: Biometrics = {
  async getAvailability() {
    if (!(await hasHardwareAsync())) {
      return 'unavailable';
    }
    return (await isEnrolledAsync()) ? 'available' : 'notEnrolled';
  },

  async authenticate({ message, cancelLabel }) {
    // The fallback is the account's password, not the phone's PIN, which a crew often shares.
    const result = await authenticateAsync({
      promptMessage: message,
      cancelLabel,
      disableDeviceFallback: true,
      fallbackLabel: '',
    });
    if (result.success) {
      return 'success';
    }
    return CANCELLATION_ERRORS.includes(result.error) ? 'cancelled' : 'failure';
  },
};
