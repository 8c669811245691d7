/** The settings of a build. */
export interface AppConfig {
  apiUrl: string;
  version: string;
  /** Digits with the country code, such as `5567999990000`. */
  supportWhatsApp?: string;
  supportEmail?: string;
  /** Without the key, mounting the native map crashes on Android. */
  hasGoogleMapsKey: boolean;
}
