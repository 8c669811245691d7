import { authenticateAsync, hasHardwareAsync, isEnrolledAsync } from 'expo-local-authentication';

import { nativeBiometrics } from '../nativeBiometrics';

jest.mock('expo-local-authentication', () => ({
  authenticateAsync: jest.fn(),
  hasHardwareAsync: jest.fn(),
  isEnrolledAsync: jest.fn(),
}));

const PROMPT = { message: 'Desbloquear o Aboio', cancelLabel: 'Usar senha' };

it.each([
  [false, false, 'unavailable'],
  [true, false, 'notEnrolled'],
  [true, true, 'available'],
])('reports hardware %s and enrollment %s as %s', async (hasHardware, isEnrolled, expected) => {
  hasHardwareAsync.mockResolvedValue(hasHardware);
  isEnrolledAsync.mockResolvedValue(isEnrolled);

  expect(await nativeBiometrics.getAvailability()).toBe(expected);
});

it.each([
  [{ success: true }, 'success'],
  [{ success: false, error: 'user_cancel' }, 'cancelled'],
  [{ success: false, error: 'lockout' }, 'failure'],
])('reports the result %j as %s', async (result, expected) => {
  authenticateAsync.mockResolvedValue(result);

  expect(await nativeBiometrics.authenticate(PROMPT)).toBe(expected);
});

it("does not accept the phone's PIN", async () => {
  authenticateAsync.mockResolvedValue({ success: true });

  await nativeBiometrics.authenticate(PROMPT);

  expect(authenticateAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ disableDeviceFallback: true }),
  );
});
