import { type FarmContext, systemClock } from '@/database/context';
import { Database } from '@/database/Database';

import type { Device } from './Device.ts';

/** Runs use cases on the device's own database, and leaves it offline with their ops pending. */
export async function writeOffline(
  device: Device,
  ids: { farmId: string; userId: string },
  write: (context: FarmContext) => Promise<unknown>,
) {
  async function getAll<Row>(sql: string, parameters = {}) {
    return (await device.runControl('database.run', JSON.stringify([sql, parameters]))) as Row[];
  }

  async function run(sql: string, parameters = {}) {
    await getAll(sql, parameters);
  }

  // The app must not use the database meanwhile, so it waits on its failure screen.
  await device.goOffline();
  await device.runControl('database.failOpen');
  await device.launch();
  const database = new Database({
    getAll,
    run,
    execute: run,
    isInTransaction: async () => true,
    close: async () => {},
  });
  await write({ ...ids, database, clock: systemClock });
  await device.runControl('database.restore');
  await device.tap('Tentar de novo');
}
