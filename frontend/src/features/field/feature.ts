import type { ComponentType } from 'react';

import type { Feature } from '@/registry/feature';

import { FieldScreen } from './screens/FieldScreen';

declare module '@/registry/feature' {
  interface Contributions {
    /** The sections of the Campo tab, shown by ascending `order`. */
    fieldSections: { order: number; component: ComponentType };
    fieldFloatingActions: ComponentType;
  }
}

export const fieldFeature: Feature = {
  tabs: [{ name: 'Field', component: FieldScreen }],
};
