import AsyncStorage from '@react-native-async-storage/async-storage';

import type { PlatformComponents, PlatformServices } from '@/platform';

import type { DevControlGroup } from '../controls/devControl';
import { navigationControls } from '../controls/navigationControls';
import { fakeBiometrics, biometricsControls } from './fakeBiometrics';
import { fakeCamera, cameraControls } from './fakeCamera';
import { fakeConfig } from './fakeConfig';
import { databaseControls, fakeDatabaseFiles } from './fakeDatabaseFiles';
import { FakeDatePicker } from './FakeDatePicker';
import { fakeDeviceGateway, deviceGatewayControls } from './fakeDeviceGateway';
import { fakeFiles } from './fakeFiles';
import { fontScaleControls } from './fakeFontScale';
import { fakeHaptics } from './fakeHaptics';
import { fakeKeepAwake } from './fakeKeepAwake';
import { fakeLifecycle, lifecycleControls } from './fakeLifecycle';
import { fakeLocationProvider, locationProviderControls } from './fakeLocationProvider';
import { fakeNetwork, networkControls } from './fakeNetwork';
import { fakeNotifications, notificationsControls } from './fakeNotifications';
import { fakePdfPrinter } from './fakePdfPrinter';
import { fakePhotoStorage } from './fakePhotoStorage';
import { FakeSatelliteMap } from './FakeSatelliteMap';
import { fakeSecureStorage } from './fakeSecureStorage';
import { fakeSpeechRecognizer, speechRecognizerControls } from './fakeSpeechRecognizer';
import { fakeSpeechSynthesizer, speechSynthesizerControls } from './fakeSpeechSynthesizer';
import { fakeSubscriptionStatus, subscriptionControls } from './fakeSubscriptionStatus';
import { fakeSystemLinks, systemLinkControls } from './fakeSystemLinks';

export const fakeServices: PlatformServices = {
  biometrics: fakeBiometrics,
  camera: fakeCamera,
  config: fakeConfig,
  databaseFiles: fakeDatabaseFiles,
  deviceGateway: fakeDeviceGateway,
  files: fakeFiles,
  haptics: fakeHaptics,
  keepAwake: fakeKeepAwake,
  lifecycle: fakeLifecycle,
  locationProvider: fakeLocationProvider,
  network: fakeNetwork,
  notifications: fakeNotifications,
  pdfPrinter: fakePdfPrinter,
  photoStorage: fakePhotoStorage,
  preferences: AsyncStorage,
  secureStorage: fakeSecureStorage,
  speechRecognizer: fakeSpeechRecognizer,
  speechSynthesizer: fakeSpeechSynthesizer,
  subscriptionStatus: fakeSubscriptionStatus,
  systemLinks: fakeSystemLinks,
};

export const fakeComponents: PlatformComponents = {
  DatePicker: FakeDatePicker,
  SatelliteMap: FakeSatelliteMap,
};

export const CONTROL_GROUPS: readonly DevControlGroup[] = [
  networkControls,
  ...biometricsControls,
  ...cameraControls,
  ...deviceGatewayControls,
  ...locationProviderControls,
  ...notificationsControls,
  ...speechSynthesizerControls,
  ...speechRecognizerControls,
  lifecycleControls,
  fontScaleControls,
  navigationControls,
  subscriptionControls,
  databaseControls,
  systemLinkControls,
];
