import type { ComponentType } from 'react';

import type { AppConfig } from './appConfig';
import type { AppLifecycle } from './appLifecycle';
import type { DatabaseFiles } from './database';
import type { DatePickerProps } from './datePicker';
import type { Files } from './files';
import type { NetworkMonitor } from './network';
import type { Preferences } from './preferences';
import type { SecureStorage } from './secureStorage';
import type { SubscriptionStatus } from './subscriptionStatus';
import type { SystemLinks } from './systemLinks';

/** A capability that only one feature uses adds itself from its own file by declaration merging. */
export interface PlatformServices {
  config: AppConfig;
  databaseFiles: DatabaseFiles;
  files: Files;
  lifecycle: AppLifecycle;
  network: NetworkMonitor;
  preferences: Preferences;
  secureStorage: SecureStorage;
  subscriptionStatus: SubscriptionStatus;
  systemLinks: SystemLinks;
}

export interface PlatformComponents {
  DatePicker: ComponentType<DatePickerProps>;
}
