import { Linking, PermissionsAndroid, Platform } from 'react-native';
import { BleManager } from 'react-native-ble-plx';

import { createBleGateway } from '../ble/createBleGateway';
import type { AccessPurpose, DeviceGateway } from '../deviceGateway';

const ANDROID_12_API_LEVEL = 31;

/** iOS asks when the manager is created, and reports a refusal as the `Unauthorized` state. */
async function requestPermissions(purpose: AccessPurpose): Promise<boolean> {
  if (Platform.OS !== 'android') {
    return true;
  }
  const { PERMISSIONS, RESULTS } = PermissionsAndroid;
  const permissions = [
    ...(Platform.Version >= ANDROID_12_API_LEVEL
      ? [PERMISSIONS.BLUETOOTH_SCAN, PERMISSIONS.BLUETOOTH_CONNECT]
      : []),
    // Without the plugin's `neverForLocation`, the library asks for precise location to scan.
    ...(purpose === 'scan'
      ? [PERMISSIONS.ACCESS_FINE_LOCATION, PERMISSIONS.ACCESS_COARSE_LOCATION]
      : []),
  ];
  const results = await PermissionsAndroid.requestMultiple(permissions);
  return permissions.every((permission) => results[permission] === RESULTS.GRANTED);
}

function openBluetoothSettings(): Promise<void> {
  return Platform.OS === 'android'
    ? Linking.sendIntent('android.settings.BLUETOOTH_SETTINGS')
    : Linking.openSettings();
}

export const nativeDeviceGateway: DeviceGateway = createBleGateway({
  createManager: () => new BleManager(),
  requestPermissions,
  openBluetoothSettings,
});
