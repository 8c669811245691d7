import { animalDetailFeature } from '@/features/animalDetail/feature';
import { authFeature } from '@/features/auth/feature';
import { breedingFeature } from '@/features/breeding/feature';
import { devicesFeature } from '@/features/devices/feature';
import { farmsFeature } from '@/features/farms/feature';
import { fieldFeature } from '@/features/field/feature';
import { financeFeature } from '@/features/finance/feature';
import { healthFeature } from '@/features/health/feature';
import { herdFeature } from '@/features/herd/feature';
import { herdImportFeature } from '@/features/herdImport/feature';
import { lotsFeature } from '@/features/lots/feature';
import { membersFeature } from '@/features/members/feature';
import { milkFeature } from '@/features/milk/feature';
import { moreFeature } from '@/features/more/feature';
import { movementsFeature } from '@/features/movements/feature';
import { paddocksFeature } from '@/features/paddocks/feature';
import { photosFeature } from '@/features/photos/feature';
import { readingsFeature } from '@/features/readings/feature';
import { remindersFeature } from '@/features/reminders/feature';
import { reportsFeature } from '@/features/reports/feature';
import { securityFeature } from '@/features/security/feature';
import { subscriptionFeature } from '@/features/subscription/feature';
import { supportFeature } from '@/features/support/feature';
import { syncFeature } from '@/features/sync/feature';
import { tradesFeature } from '@/features/trades/feature';
import { voiceFeature } from '@/features/voice/feature';
import { weighingFeature } from '@/features/weighing/feature';
import { weighingSessionsFeature } from '@/features/weighingSessions/feature';
import type { Feature } from '@/registry/feature';

/** Contributions appear in this order. */
export const FEATURES: readonly Feature[] = [
  authFeature,
  farmsFeature,
  herdFeature,
  animalDetailFeature,
  weighingFeature,
  lotsFeature,
  paddocksFeature,
  movementsFeature,
  herdImportFeature,
  fieldFeature,
  weighingSessionsFeature,
  readingsFeature,
  photosFeature,
  reportsFeature,
  healthFeature,
  breedingFeature,
  milkFeature,
  voiceFeature,
  financeFeature,
  tradesFeature,
  membersFeature,
  subscriptionFeature,
  syncFeature,
  devicesFeature,
  remindersFeature,
  securityFeature,
  supportFeature,
  moreFeature,
];
