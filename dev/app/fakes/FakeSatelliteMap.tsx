import type { ReactNode } from 'react';

import { VectorMap } from '@/features/paddocks/components/map/VectorMap';
import type { SatelliteMapProps } from '@/platform/satelliteMap';

/** The preview has no imagery, so it draws the same shapes without it. */
export function FakeSatelliteMap(props: SatelliteMapProps): ReactNode {
  return <VectorMap {...props} />;
}
