import { DEFAULT_PERMISSIONS } from '@aboio/domain/access';
import { expect, it, onTestFinished } from 'vitest';

import { startTestServer } from '../../server/testServer.ts';
import { runSimulation } from '../runSimulation.ts';

it(
  'accepts an edit that follows a discarded edit of the same field',
  { timeout: 120_000 },
  async () => {
    const server = await startTestServer();
    onTestFinished(() => server.stop());
    const edit = { kind: 'act', phoneIndex: 2, actions: [{ name: 'renameLot', choice: 0 }] };
    const sync = {
      kind: 'syncConcurrently',
      runs: [{ phoneIndex: 2, fault: { kind: 'none' }, pageRowCount: 5000 }],
    };
    const setRole = (role) => ({
      kind: 'setPermissions',
      memberIndex: 0,
      permissions: DEFAULT_PERMISSIONS[role],
    });
    const steps = [setRole('field'), edit, sync, setRole('manager'), sync, edit];

    const totals = await runSimulation(server, { runCount: 1, seed: 1, scenarios: [steps] });

    expect(totals).toMatchObject({ runCount: 1, conflictCount: 0 });
  },
);
