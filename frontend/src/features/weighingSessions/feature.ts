import { canRecordFieldWork } from '@aboio/domain/access';
import { type WeighingSession, weighingSessionTable } from '@aboio/domain/weighingSessions';
import type { ComponentType } from 'react';

import type { Feature } from '@/registry/feature';

import { SessionCard } from './components/SessionCard';
import { WEIGHING_SESSION_DESCRIBER } from './describers';
import { ChuteScreen } from './screens/ChuteScreen';
import { WeighingSessionListScreen } from './screens/WeighingSessionListScreen';
import { WeighingSetupScreen } from './screens/WeighingSetupScreen';
import { WeighingSummaryScreen } from './screens/WeighingSummaryScreen';

declare module '@/navigation/routes' {
  interface RouteParams {
    /** Edits the session with `sessionId`, or else starts one, for `lotId` if it is given. */
    WeighingSetup: { sessionId?: string; lotId?: string } | undefined;
    Chute: { sessionId: string };
    WeighingSummary: { sessionId: string };
    WeighingSessionList: undefined;
  }
}

declare module '@/registry/feature' {
  interface Contributions {
    /** Shown at the bottom of the chute screen. */
    chuteSections: ComponentType<{ sessionId: string }>;
    /** Shown in a session's summary, below its figures. `animalIds` are the animals weighed. */
    weighingSessionSections: ComponentType<{ session: WeighingSession; animalIds: string[] }>;
  }
}

const { canRead } = weighingSessionTable;

export const weighingSessionsFeature: Feature = {
  screens: [
    { name: 'WeighingSetup', component: WeighingSetupScreen, isAllowed: canRecordFieldWork },
    { name: 'Chute', component: ChuteScreen, isAllowed: canRecordFieldWork },
    { name: 'WeighingSummary', component: WeighingSummaryScreen, isAllowed: canRead },
    { name: 'WeighingSessionList', component: WeighingSessionListScreen, isAllowed: canRead },
  ],
  fieldSections: [{ order: 10, component: SessionCard }],
  tableDescribers: [WEIGHING_SESSION_DESCRIBER],
};
