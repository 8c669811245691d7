import assert from 'node:assert/strict';
import { randomInt } from 'node:crypto';
import { parseArgs } from 'node:util';

import { z } from 'zod';

import { parseOperatorInput } from '@backend/process/operatorError.ts';
import { runEntryPoint } from '@backend/process/runEntryPoint.ts';

import { checkDatabaseOutages } from '../reliability/checkDatabaseOutages.ts';
import { drainBacklog } from '../reliability/drainBacklog.ts';
import { startTestServer, type TestServer } from '../server/testServer.ts';
import { runSimulation } from './runSimulation.ts';
import { OVERLAPPING_PUSH_SCENARIO } from './scenario.ts';

const optionsSchema = z.object({
  runs: z.coerce.number('must be a positive integer').int().positive().default(100),
  seed: z.coerce
    .number('must be an integer')
    .int()
    .default(randomInt(2 ** 31)),
  shrink: z.boolean().default(false),
  backlog: z.boolean().default(false),
  outages: z.boolean().default(false),
});

async function checkFullBacklog(server: TestServer): Promise<void> {
  const options = {
    animalCount: 625,
    photoCount: 200,
    photoByteCount: 150_000,
    linkBytesPerSecond: 250_000,
  };
  console.log('Draining 30 days offline:', options);
  const { failedSyncCount, ...result } = await drainBacklog(server, options);
  assert.deepEqual(result, {
    weighingCount: 18_750,
    conflictCount: 0,
    intactPhotoCount: 200,
    unsentCount: 0,
    agreesWithNewPhone: true,
  });
  console.log(`Drained through ${failedSyncCount} lost connections:`, result);
}

await runEntryPoint(async () => {
  const { values } = parseArgs({
    options: {
      runs: { type: 'string' },
      seed: { type: 'string' },
      shrink: { type: 'boolean' },
      backlog: { type: 'boolean' },
      outages: { type: 'boolean' },
    },
  });
  const { runs, seed, shrink, backlog, outages } = parseOperatorInput(optionsSchema, values);
  if (outages) {
    await checkDatabaseOutages();
    return;
  }
  const server = await startTestServer();
  try {
    if (backlog) {
      await checkFullBacklog(server);
      return;
    }
    console.log(`Simulating ${runs} runs with --seed ${seed}`);
    await runSimulation(server, {
      runCount: runs,
      seed,
      shrinks: shrink,
      scenarios: [OVERLAPPING_PUSH_SCENARIO],
      onRunPassed(totals) {
        if (totals.runCount % 25 === 0 || totals.runCount === runs) {
          console.log('No violation:', totals);
        }
      },
    });
  } finally {
    await server.stop();
  }
});
