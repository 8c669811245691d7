import Constants from 'expo-constants';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { getNetworkStateAsync } from 'expo-network';
import { setItemAsync } from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { AppState } from 'react-native';

import { readAppConfig } from '../nativeAppConfig';
import { nativeFiles } from '../nativeFiles';
import { nativeLifecycle } from '../nativeLifecycle';
import { nativeNetwork } from '../nativeNetwork';
import { nativeSecureStorage } from '../nativeSecureStorage';

jest.mock('expo-constants', () => ({ expoConfig: null }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-network', () => ({ getNetworkStateAsync: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK: 'afterFirstUnlock',
  setItemAsync: jest.fn(),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

describe('files', () => {
  it('resolves with null when the picker is cancelled', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await nativeFiles.pickFile()).toBeNull();
  });

  it('reads the bytes of a picked file', async () => {
    const file = new File(Paths.cache, 'picked');
    file.write(new Uint8Array([1, 2, 3]));
    getDocumentAsync.mockResolvedValue({ assets: [{ name: 'rebanho.csv', uri: file.uri }] });

    const pickedFile = await nativeFiles.pickFile();

    expect(pickedFile).toMatchObject({ name: 'rebanho.csv', sizeBytes: 3 });
    expect([...(await pickedFile.readBytes())]).toEqual([1, 2, 3]);
  });

  it('shares a file whose name has a slash', async () => {
    await nativeFiles.shareFile({
      name: '897/24.csv',
      mimeType: 'text/csv',
      bytes: new Uint8Array([7]),
    });

    expect(shareAsync.mock.lastCall[0]).toMatch(/\/exports\/897-24\.csv$/);
  });
});

it.each([
  [{ isConnected: true }, true],
  [{ isConnected: false }, false],
  [{}, true],
])('reads the network state %j as connected: %s', async (state, isConnected) => {
  getNetworkStateAsync.mockResolvedValue(state);

  expect(await nativeNetwork.isConnected()).toBe(isConnected);
});

it.each([
  [['inactive', 'active'], []],
  [
    ['inactive', 'background', 'active'],
    ['background', 'foreground'],
  ],
])('reports the app states %j as %j', (statuses, expectedStates) => {
  const states = [];
  nativeLifecycle.subscribe((state) => states.push(state));

  statuses.forEach(AppState.addEventListener.mock.lastCall[1]);

  expect(states).toEqual(expectedStates);
});

it('stores secrets so that they stay readable while the screen is locked', async () => {
  await nativeSecureStorage.setItem('key', 'secret');

  expect(setItemAsync).toHaveBeenCalledWith('key', 'secret', {
    keychainAccessible: 'afterFirstUnlock',
  });
});

it('names API_URL when the build has no server address', () => {
  Constants.expoConfig = { version: '1.0.0', extra: { hasGoogleMapsKey: false } };

  expect(readAppConfig).toThrow('API_URL must be set');
});
