import AsyncStorage from '@react-native-async-storage/async-storage';

import type { PlatformComponents, PlatformServices } from '..';
import { reportedSubscriptionStatus } from '../subscriptionStatus';
import { createEncryptedDatabaseFiles } from './encryptedDatabaseFiles';
import { readAppConfig } from './nativeAppConfig';
import { NativeDatePicker } from './NativeDatePicker';
import { nativeFiles } from './nativeFiles';
import { nativeLifecycle } from './nativeLifecycle';
import { nativeNetwork } from './nativeNetwork';
import { nativeSecureStorage } from './nativeSecureStorage';
import { nativeSystemLinks } from './nativeSystemLinks';

export function createNativeServices(): PlatformServices {
  return {
    config: readAppConfig(),
    databaseFiles: createEncryptedDatabaseFiles(nativeSecureStorage),
    files: nativeFiles,
    lifecycle: nativeLifecycle,
    network: nativeNetwork,
    preferences: AsyncStorage,
    secureStorage: nativeSecureStorage,
    subscriptionStatus: reportedSubscriptionStatus,
    systemLinks: nativeSystemLinks,
  };
}

export const nativeComponents: PlatformComponents = {
  DatePicker: NativeDatePicker,
};
