import type { Biometrics, BiometricsAvailability } from '@/platform/biometrics';

import type { DevControlGroup } from '../controls/devControl';
import { createStoredState } from './storedState';

const availability = createStoredState<BiometricsAvailability>(
  'biometricsAvailability',
  'available',
);
const isRecognized = createStoredState('biometricsIsRecognized', true);

function setSensor(newAvailability: BiometricsAvailability, recognizes = false): void {
  availability.set(newAvailability);
  isRecognized.set(recognizes);
}

export const fakeBiometrics: Biometrics = {
  getAvailability: () => Promise.resolve(availability.get()),
  authenticate: () => Promise.resolve(isRecognized.get() ? 'success' : 'failure'),
};

export const biometricsControls: DevControlGroup[] = [
  {
    title: 'Biometrics',
    controls: [
      { id: 'biometrics.accept', label: 'Recognize', run: () => setSensor('available', true) },
      { id: 'biometrics.reject', label: 'Do not recognize', run: () => setSensor('available') },
      { id: 'biometrics.unenroll', label: 'None enrolled', run: () => setSensor('notEnrolled') },
      { id: 'biometrics.removeSensor', label: 'No sensor', run: () => setSensor('unavailable') },
    ],
  },
];
