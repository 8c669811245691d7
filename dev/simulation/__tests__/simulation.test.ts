import { expect, it } from 'vitest';

import { runSimulation } from '../runSimulation.ts';

it('violates no invariant in 6 seeded runs', async () => {
  await expect(runSimulation({ runCount: 6, seed: 1 })).resolves.toMatchObject({ runCount: 6 });
});
