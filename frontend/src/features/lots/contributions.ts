import type { ComponentType } from 'react';

export interface LotDetailSectionProps {
  lotId: string;
}

declare module '@/registry/feature' {
  interface Contributions {
    /** Rendered below a lot's own sections. A section checks its own permission. */
    lotDetailSections: ComponentType<LotDetailSectionProps>;
  }
}
