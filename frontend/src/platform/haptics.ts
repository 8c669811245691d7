export type VibrationKind = 'success' | 'warning' | 'error' | 'selection';

export interface Haptics {
  vibrate: (kind: VibrationKind) => void;
}
