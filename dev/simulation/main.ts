import { randomInt } from 'node:crypto';
import { parseArgs } from 'node:util';

import { z } from 'zod';

import { parseOperatorInput } from '@backend/process/operatorError.ts';
import { runEntryPoint } from '@backend/process/runEntryPoint.ts';

import { runSimulation } from './runSimulation.ts';

const optionsSchema = z.object({
  runs: z.coerce.number('must be a positive integer').int().positive().default(100),
  seed: z.coerce
    .number('must be an integer')
    .int()
    .default(randomInt(2 ** 31)),
  shrink: z.boolean().default(false),
});

await runEntryPoint(async () => {
  const { values } = parseArgs({
    options: { runs: { type: 'string' }, seed: { type: 'string' }, shrink: { type: 'boolean' } },
  });
  const { runs, seed, shrink } = parseOperatorInput(optionsSchema, values);
  console.log(`Simulating ${runs} runs with --seed ${seed}`);
  console.log('No violation:', await runSimulation({ runCount: runs, seed, shrinks: shrink }));
});
