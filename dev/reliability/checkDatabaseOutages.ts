import assert from 'node:assert/strict';

import { range } from 'es-toolkit';
import pg from 'pg';

import { createAccount } from '../server/testAccounts.ts';
import { signInToApi } from '../testing/apiSession.ts';
import { PostgresCluster } from './PostgresCluster.ts';
import { startReplica } from './replica.ts';
import { syncThroughOutages } from './syncThroughOutages.ts';

const OUTAGE_COUNT_PER_KIND = 5;

async function assertNothingIsLost(cluster: PostgresCluster, apiUrl: string): Promise<void> {
  const pool = new pg.Pool({ connectionString: cluster.url });
  const account = await createAccount(pool).finally(() => pool.end());
  const { savedLotCount, failedSyncCount, ...result } = await syncThroughOutages(
    await signInToApi(apiUrl, account),
    range(OUTAGE_COUNT_PER_KIND).flatMap(() => [() => cluster.restart(), () => cluster.crash()]),
  );
  assert.deepEqual(result, {
    deliveredLotCount: savedLotCount,
    conflictCount: 0,
    agreesWithNewPhone: true,
  });
  console.log(`Delivered after ${failedSyncCount} failed syncs:`, result);
}

export async function checkDatabaseOutages(): Promise<void> {
  console.log(`Restarting and killing a temporary PostgreSQL, ${OUTAGE_COUNT_PER_KIND} times each`);
  const cluster = new PostgresCluster();
  try {
    await cluster.create();
    const replica = await startReplica(cluster.url);
    await assertNothingIsLost(cluster, replica.url).finally(replica.stop);
  } finally {
    await cluster.destroy();
  }
}
