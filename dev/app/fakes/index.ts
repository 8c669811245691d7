import AsyncStorage from '@react-native-async-storage/async-storage';

import type { PlatformComponents, PlatformServices } from '@/platform';

import type { DevControlGroup } from '../controls/devControl';
import { fakeConfig } from './fakeConfig';
import { databaseControls, fakeDatabaseFiles } from './fakeDatabaseFiles';
import { FakeDatePicker } from './FakeDatePicker';
import { fakeFiles } from './fakeFiles';
import { fakeLifecycle, lifecycleControls } from './fakeLifecycle';
import { fakeNetwork, networkControls } from './fakeNetwork';
import { fakeSecureStorage } from './fakeSecureStorage';
import { fakeSubscriptionStatus, subscriptionControls } from './fakeSubscriptionStatus';
import { fakeSystemLinks, systemLinkControls } from './fakeSystemLinks';

export const fakeServices: PlatformServices = {
  config: fakeConfig,
  databaseFiles: fakeDatabaseFiles,
  files: fakeFiles,
  lifecycle: fakeLifecycle,
  network: fakeNetwork,
  preferences: AsyncStorage,
  secureStorage: fakeSecureStorage,
  subscriptionStatus: fakeSubscriptionStatus,
  systemLinks: fakeSystemLinks,
};

export const fakeComponents: PlatformComponents = {
  DatePicker: FakeDatePicker,
};

export const CONTROL_GROUPS: readonly DevControlGroup[] = [
  networkControls,
  lifecycleControls,
  subscriptionControls,
  databaseControls,
  systemLinkControls,
];
