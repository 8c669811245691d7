import type { Coordinates } from '@aboio/domain/geography';
import type { ComponentType } from 'react';

import type { IconName } from '@/components/ui';
import type { FarmScope } from '@/database/context';
import type { AppNavigation } from '@/navigation/routes';
import type { Tone } from '@/theme';

export interface MapPoint extends Coordinates {
  id: string;
  title: string;
  subtitle?: string;
  icon: IconName;
  tone: Tone;
}

export interface MapPointSource {
  /** The tables that `listPoints` reads. */
  tableNames: readonly string[];
  listPoints: (scope: FarmScope) => Promise<MapPoint[]>;
  openPoint: (navigation: AppNavigation, pointId: string) => void;
}

export interface PaddockDetailSectionProps {
  paddockId: string;
}

declare module '@/registry/feature' {
  interface Contributions {
    mapPointSources: MapPointSource;
    /** Rendered below a paddock's own sections. A section checks its own permission. */
    paddockDetailSections: ComponentType<PaddockDetailSectionProps>;
  }
}
