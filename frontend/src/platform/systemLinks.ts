export interface SystemLinks {
  /** Opens the app's page in the system settings, where permissions are granted. */
  openSettings: () => Promise<void>;
  /** Rejects when no installed app handles `url`. */
  openUrl: (url: string) => Promise<void>;
  /** Opens the share sheet. */
  shareText: (text: string) => Promise<void>;
}
