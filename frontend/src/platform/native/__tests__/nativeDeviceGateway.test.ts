import { PermissionsAndroid, Platform } from 'react-native';

import { nativeDeviceGateway } from '../nativeDeviceGateway';

jest.mock('react-native-ble-plx', () => ({
  BleManager: jest.requireActual('@dev/devices/FakeBleManager.ts').FakeBleManager,
}));

afterEach(() => jest.restoreAllMocks());

it.each([
  [31, 'connect', 'BLUETOOTH_CONNECT', 'denied'],
  [31, 'scan', 'BLUETOOTH_SCAN', 'denied'],
  [31, 'scan', 'ACCESS_FINE_LOCATION', 'denied'],
  [31, 'connect', 'ACCESS_FINE_LOCATION', 'on'],
  [30, 'scan', 'ACCESS_FINE_LOCATION', 'denied'],
  [30, 'scan', 'BLUETOOTH_SCAN', 'on'],
])(
  'on Android API %d, access to %s without %s is %s',
  async (apiLevel, purpose, deniedPermission, expectedState) => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
    jest
      .spyOn(PermissionsAndroid, 'requestMultiple')
      .mockImplementation(async (permissions) =>
        Object.fromEntries(
          permissions.map((name) => [name, name.endsWith(deniedPermission) ? 'denied' : 'granted']),
        ),
      );

    expect(await nativeDeviceGateway.requestAccess(purpose)).toBe(expectedState);
  },
);

it('takes access from the adapter state on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  expect(await nativeDeviceGateway.requestAccess('scan')).toBe('on');
});
