import Constants from 'expo-constants';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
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
jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
  NetworkStateType: { UNKNOWN: 'UNKNOWN' },
}));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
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

  it('deletes the copy of a picked file once it is read', async () => {
    const file = new File(Paths.cache, 'picked');
    file.write(new Uint8Array([1]));
    getDocumentAsync.mockResolvedValue({ assets: [{ name: 'rebanho.csv', uri: file.uri }] });

    await (await nativeFiles.pickFile()).readBytes();

    expect(file.exists).toBe(false);
  });

  it.each([
    ['897/24.csv', '897-24.csv'],
    ['São João [sede].csv', 'São João -sede-.csv'],
  ])('shares the file %s as %s', async (name, expectedName) => {
    await nativeFiles.shareFile({ name, mimeType: 'text/csv', bytes: new Uint8Array([7]) });

    expect(decodeURI(shareAsync.mock.lastCall[0]).split('/exports/')[1]).toBe(expectedName);
  });
});

it.each([
  [{ isConnected: true }, true],
  [{ isConnected: false, type: 'NONE' }, false],
  [{ isConnected: false, type: 'UNKNOWN' }, true],
  [{}, true],
])('reads the network state %j as connected: %s', async (state, isConnected) => {
  getNetworkStateAsync.mockResolvedValue(state);

  expect(await nativeNetwork.isConnected()).toBe(isConnected);
});

it('reports a network state that Android repeats only once', () => {
  const reports = [];
  nativeNetwork.subscribe((isConnected) => reports.push(isConnected));
  const [emitState] = addNetworkStateListener.mock.lastCall;

  emitState({ isConnected: true, type: 'CELLULAR' });
  emitState({ isConnected: true, type: 'CELLULAR' });
  emitState({ isConnected: false, type: 'NONE' });

  expect(reports).toEqual([true, false]);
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

it('stores secrets outside backups and readable while the screen is locked', async () => {
  await nativeSecureStorage.setItem('key', 'secret');

  expect(setItemAsync).toHaveBeenCalledWith('key', 'secret', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});

it('names API_URL when the build has no server address', () => {
  Constants.expoConfig = { version: '1.0.0', extra: { hasGoogleMapsKey: false } };

  expect(readAppConfig).toThrow('API_URL must be set');
});
