import { seedHerd } from '@dev/seed/herd/seedHerd.ts';
import { runSeedSteps } from '@dev/seed/seedStep.ts';

/** 120 head, with their lots, paddocks, movements and weighings. */
export async function createSeededRanch(phone) {
  await runSeedSteps(phone, { steps: [seedHerd], headCount: 120, seed: 7 });
  await phone.sync();
}
