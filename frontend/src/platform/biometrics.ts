export type BiometricsAvailability = 'available' | 'notEnrolled' | 'unavailable';

export interface BiometricsPrompt {
  message: string;
  cancelLabel: string;
}

/** Face or fingerprint recognition. */
export interface Biometrics {
  /** `unavailable` covers a phone with no sensor and a denied Face ID permission. */
  getAvailability: () => Promise<BiometricsAvailability>;
  authenticate: (prompt: BiometricsPrompt) => Promise<'success' | 'cancelled' | 'failure'>;
}
