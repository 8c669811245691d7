import type { ComponentType } from 'react';

import type { AppConfig } from './appConfig';
import type { AppLifecycle } from './appLifecycle';
import type { Biometrics } from './biometrics';
import type { Camera } from './camera';
import type { DatabaseFiles } from './database';
import type { DatePickerProps } from './datePicker';
import type { DeviceGateway } from './deviceGateway';
import type { Files } from './files';
import type { Haptics } from './haptics';
import type { KeepAwake } from './keepAwake';
import type { LocationProvider } from './locationProvider';
import type { NetworkMonitor } from './network';
import type { Notifications } from './notifications';
import type { PdfPrinter } from './pdfPrinter';
import type { PhotoStorage } from './photoStorage';
import type { Preferences } from './preferences';
import type { SatelliteMapProps } from './satelliteMap';
import type { SecureStorage } from './secureStorage';
import type { SpeechRecognizer } from './speechRecognizer';
import type { SpeechSynthesizer } from './speechSynthesizer';
import type { SubscriptionStatus } from './subscriptionStatus';
import type { SystemLinks } from './systemLinks';

export interface PlatformServices {
  biometrics: Biometrics;
  camera: Camera;
  config: AppConfig;
  databaseFiles: DatabaseFiles;
  deviceGateway: DeviceGateway;
  files: Files;
  haptics: Haptics;
  keepAwake: KeepAwake;
  lifecycle: AppLifecycle;
  locationProvider: LocationProvider;
  network: NetworkMonitor;
  notifications: Notifications;
  pdfPrinter: PdfPrinter;
  photoStorage: PhotoStorage;
  preferences: Preferences;
  secureStorage: SecureStorage;
  speechRecognizer: SpeechRecognizer;
  speechSynthesizer: SpeechSynthesizer;
  subscriptionStatus: SubscriptionStatus;
  systemLinks: SystemLinks;
}

export interface PlatformComponents {
  DatePicker: ComponentType<DatePickerProps>;
  SatelliteMap: ComponentType<SatelliteMapProps>;
}
