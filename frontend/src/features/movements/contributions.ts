import type { Movement } from '@aboio/domain/herd';
import type { ComponentType } from 'react';

import type { FarmScope } from '@/database/context';

import type { MovementDraft } from './movementDraft';

export interface MovementDetailSectionProps {
  movement: Movement;
}

/** User text. The user may still save the movement. */
export interface MovementWarning {
  title: string;
  message: string;
}

declare module '@/registry/feature' {
  interface Contributions {
    /** Rendered above the animals of a movement. A section checks its own permission. */
    movementDetailSections: ComponentType<MovementDetailSectionProps>;
    /** Called before a draft is saved or priced. Each warning asks for confirmation. */
    movementWarnings: (scope: FarmScope, draft: MovementDraft) => Promise<MovementWarning | null>;
  }
}
