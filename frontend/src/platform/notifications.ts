export interface LocalNotification {
  /** Scheduling an id that is pending replaces that notification. */
  id: string;
  /** The farm that a tap opens. */
  farmId: string;
  title: string;
  body: string;
  deliveryTime: Date;
}

/** Notifications that the phone schedules and shows by itself, with no server. */
export interface Notifications {
  hasPermission: () => Promise<boolean>;
  /** Shows the system prompt if it may still be shown. Resolves with false when denied. */
  requestPermission: () => Promise<boolean>;
  listPendingIds: () => Promise<string[]>;
  schedule: (notification: LocalNotification) => Promise<void>;
  cancel: (notificationId: string) => Promise<void>;
  /** The farm of the last tapped notification, also one that launched the app, until `clearTap`. */
  getTappedFarmId: () => string | null;
  clearTap: () => void;
  /** Returns a function that unsubscribes. */
  subscribeToTaps: (listener: () => void) => () => void;
}
