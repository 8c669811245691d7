import type { ReactNode } from 'react';

export function FakeSatelliteMap(): ReactNode {
  return null;
}
