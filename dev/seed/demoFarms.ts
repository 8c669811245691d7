import type { CreateFarmRequest } from '@aboio/domain/farms';

import { seedHerd } from './herd/seedHerd.ts';
import { seedWeighingSessions } from './weighingSessions/seedWeighingSessions.ts';
import { seedReadings } from './readings/seedReadings.ts';
import { seedFinance } from './finance/seedFinance.ts';
import { seedHealth } from './health/seedHealth.ts';
import { seedBreeding } from './breeding/seedBreeding.ts';
import { seedDairy } from './dairy/seedDairy.ts';
import type { SeedPlan } from './seedStep.ts';

interface DemoFarm extends SeedPlan {
  details: CreateFarmRequest;
}

export const DEMO_FARMS: readonly DemoFarm[] = [
  {
    details: { name: 'Fazenda Boa Vista', city: 'Ribas do Rio Pardo', state: 'MS', areaHa: 980 },
    steps: [seedHerd, seedWeighingSessions, seedReadings, seedFinance, seedHealth, seedBreeding],
    headCount: 1200,
    seed: 2027,
  },
  {
    details: { name: 'Sítio Três Ipês', city: 'Patos de Minas', state: 'MG', areaHa: 22 },
    steps: [seedDairy],
    headCount: 35,
    seed: 2027,
  },
];
