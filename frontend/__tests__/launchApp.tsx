import '../index';

import { render } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';

let mockInitialState;

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-constants', () => ({
  __esModule: true,
  ...jest.requireActual('expo-constants'),
  default: {
    expoConfig: {
      version: '1.0.0',
      extra: { apiUrl: 'https://api.invalid', hasGoogleMapsKey: true },
    },
  },
}));
jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: true }),
  addNetworkStateListener: () => ({ remove() {} }),
}));
jest.mock('expo-notifications', () => ({
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
  getLastNotificationResponse: () => null,
  getAllScheduledNotificationsAsync: async () => [],
  getPermissionsAsync: async () => ({ granted: false }),
  setNotificationHandler() {},
}));
jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: {
    abort() {},
    addListener: () => ({ remove() {} }),
    getPermissionsAsync: async () => ({ granted: true }),
    getSupportedLocales: async () => ({ installedLocales: ['pt-BR'] }),
    start() {},
  },
}));
jest.mock('react-native-ble-plx', () => {
  const { FakeBleManager } = jest.requireActual('@dev/devices/FakeBleManager');
  return { BleManager: jest.fn(() => new FakeBleManager([])) };
});
jest.mock('@react-navigation/native', () => {
  const navigation = jest.requireActual('@react-navigation/native');
  return {
    ...navigation,
    NavigationContainer: (props) => (
      <navigation.NavigationContainer {...props} initialState={mockInitialState} />
    ),
  };
});

/** Renders the production entry point, opened on `route`. */
export function launchApp(route) {
  mockInitialState = { routes: [route] };
  const [RootComponent] = registerRootComponent.mock.lastCall;
  render(<RootComponent />);
}
