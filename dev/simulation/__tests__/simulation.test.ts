import { startTestServer } from '@dev/server/testServer.ts';
import { expect, it, onTestFinished } from 'vitest';

import { runSimulation } from '../runSimulation.ts';

it('violates no invariant in 5 seeded runs', async () => {
  const server = await startTestServer();
  onTestFinished(server.stop);

  expect(await runSimulation(server, { runCount: 5, seed: 1 })).toMatchObject({ runCount: 5 });
});
