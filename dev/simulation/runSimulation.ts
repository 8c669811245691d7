import fc from 'fast-check';

import { FARM_REQUEST } from '../reliability/serverFarm.ts';
import type { TestServer } from '../server/testServer.ts';
import { type ApiSession, signInToApi } from '../testing/apiSession.ts';
import type { History } from './findLostWrites.ts';
import { MEMBER_COUNT, scenarioArbitrary, type Step } from './scenario.ts';
import { SimulatedFarm, type SimulationEnvironment } from './SimulatedFarm.ts';
import { SimulatedPhone } from './SimulatedPhone.ts';
import { createStallTrigger } from './stalledPush.ts';

interface SimulationOptions {
  runCount: number;
  seed: number;
  /** Reduces a failing scenario to a minimal one, which takes many more runs. */
  shrinks?: boolean;
  /** Scenarios that run before the generated ones, and count toward `runCount`. */
  scenarios?: Step[][];
  onRunPassed?: (totals: SimulationTotals) => void;
}

interface SimulationTotals {
  runCount: number;
  operationCount: number;
  conflictCount: number;
}

async function createSession(server: TestServer): Promise<ApiSession> {
  return signInToApi(server.url, await server.createAccount());
}

async function runScenario(environment: SimulationEnvironment, steps: Step[]): Promise<History> {
  const farm = await environment.owner.createFarm(FARM_REQUEST);
  const simulatedFarm = new SimulatedFarm(environment, farm);
  try {
    await simulatedFarm.start();
    for (const step of steps) {
      await simulatedFarm.runStep(step);
    }
    await simulatedFarm.reachQuiescence();
    return await simulatedFarm.checkInvariants();
  } finally {
    await simulatedFarm.stop();
  }
}

/** Runs each scenario on a new farm of one server. Rejects with the first that violates an invariant. */
export async function runSimulation(
  server: TestServer,
  { runCount, seed, shrinks = false, scenarios = [], onRunPassed }: SimulationOptions,
): Promise<SimulationTotals> {
  const totals = { runCount: 0, operationCount: 0, conflictCount: 0 };
  await createStallTrigger(server.pool);
  const owner = await createSession(server);
  const members = await Promise.all(
    Array.from({ length: MEMBER_COUNT }, () => createSession(server)),
  );
  const phones = [owner, owner, ...members].map((session) => new SimulatedPhone(session));
  const property = fc.asyncProperty(scenarioArbitrary, async (steps) => {
    const { operations, conflicts } = await runScenario({ server, owner, members, phones }, steps);
    totals.runCount += 1;
    totals.operationCount += operations.length;
    totals.conflictCount += conflicts.length;
    onRunPassed?.(totals);
  });
  await fc.assert(property, {
    numRuns: runCount,
    seed,
    endOnFailure: !shrinks,
    unbiased: true,
    examples: scenarios.map((steps): [Step[]] => [steps]),
  });
  return totals;
}
