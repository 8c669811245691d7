import type { Biometrics } from '@/platform/biometrics';

import type { DevControlGroup } from '../controls/devControl';

export const fakeBiometrics: Biometrics = {};

export const biometricsControls: DevControlGroup[] = [];
