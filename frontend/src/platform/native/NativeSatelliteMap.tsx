import type { ReactNode } from 'react';

export function NativeSatelliteMap(): ReactNode {
  return null;
}
