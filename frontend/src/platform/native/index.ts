import AsyncStorage from '@react-native-async-storage/async-storage';

import type { PlatformComponents, PlatformServices } from '..';
import { reportedSubscriptionStatus } from '../subscriptionStatus';
import { createEncryptedDatabaseFiles } from './encryptedDatabaseFiles';
import { readAppConfig } from './nativeAppConfig';
import { nativeBiometrics } from './nativeBiometrics';
import { createNativeCamera } from './nativeCamera';
import { NativeDatePicker } from './NativeDatePicker';
import { nativeDeviceGateway } from './nativeDeviceGateway';
import { nativeFiles } from './nativeFiles';
import { nativeHaptics } from './nativeHaptics';
import { createKeepAwake } from './nativeKeepAwake';
import { nativeLifecycle } from './nativeLifecycle';
import { nativeLocationProvider } from './nativeLocationProvider';
import { nativeNetwork } from './nativeNetwork';
import { nativeNotifications } from './nativeNotifications';
import { nativePdfPrinter } from './nativePdfPrinter';
import { nativePhotoStorage } from './nativePhotoStorage';
import { NativeSatelliteMap } from './NativeSatelliteMap';
import { nativeSecureStorage } from './nativeSecureStorage';
import { nativeSpeechRecognizer } from './nativeSpeechRecognizer';
import { nativeSpeechSynthesizer } from './nativeSpeechSynthesizer';
import { nativeSystemLinks } from './nativeSystemLinks';

export function createNativeServices(): PlatformServices {
  return {
    biometrics: nativeBiometrics,
    camera: createNativeCamera(),
    config: readAppConfig(),
    databaseFiles: createEncryptedDatabaseFiles(nativeSecureStorage),
    deviceGateway: nativeDeviceGateway,
    files: nativeFiles,
    haptics: nativeHaptics,
    keepAwake: createKeepAwake(),
    lifecycle: nativeLifecycle,
    locationProvider: nativeLocationProvider,
    network: nativeNetwork,
    notifications: nativeNotifications,
    pdfPrinter: nativePdfPrinter,
    photoStorage: nativePhotoStorage,
    preferences: AsyncStorage,
    secureStorage: nativeSecureStorage,
    speechRecognizer: nativeSpeechRecognizer,
    speechSynthesizer: nativeSpeechSynthesizer,
    subscriptionStatus: reportedSubscriptionStatus,
    systemLinks: nativeSystemLinks,
  };
}

export const nativeComponents: PlatformComponents = {
  DatePicker: NativeDatePicker,
  SatelliteMap: NativeSatelliteMap,
};
