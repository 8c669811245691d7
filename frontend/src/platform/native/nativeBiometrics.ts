import type { Biometrics } from '../biometrics';

export const nativeBiometrics: Biometrics = {};
