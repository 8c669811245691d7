import { partition } from 'es-toolkit';
import pg from 'pg';

import { pushOperations } from '@/sync/push';
import type { ServerConfig } from '@backend/config/config.ts';
import { createApp } from '@backend/createApp.ts';
import { runEntryPoint } from '@backend/process/runEntryPoint.ts';

import { getDevConfig } from '../server/devConfig.ts';
import { addMember, createAccount } from '../server/testAccounts.ts';
import { signInToApi } from '../testing/apiSession.ts';
import { assertOutboxIsEmpty } from '../testing/assertOutboxIsEmpty.ts';
import { DEMO_FARMS } from './demoFarms.ts';
import { runSeedSteps } from './seedStep.ts';
import { TEST_LOGINS, TEST_PASSWORD } from './testLogins.ts';

const TEST_EMAILS = TEST_LOGINS.map(({ email }) => email);

/** The team's accounts are created last, so their presence means that the seed ran to its end. */
async function isSeeded(pool: pg.Pool): Promise<boolean> {
  const { rowCount } = await pool.query('SELECT FROM users WHERE email = ANY($1)', [TEST_EMAILS]);
  return rowCount === TEST_EMAILS.length;
}

async function deletePartialSeed(pool: pg.Pool): Promise<void> {
  await pool.query(
    'DELETE FROM farms WHERE owner_id IN (SELECT id FROM users WHERE email = ANY($1))',
    [TEST_EMAILS],
  );
  await pool.query('DELETE FROM users WHERE email = ANY($1)', [TEST_EMAILS]);
}

/** Records the farms on a phone database and syncs it to the real server, as a user would. */
async function seedDemoAccount(pool: pg.Pool, config: ServerConfig): Promise<void> {
  const [[ownerLogin], teamLogins] = partition(TEST_LOGINS, ({ role }) => role === 'owner');
  const owner = await createAccount(pool, { ...ownerLogin, password: TEST_PASSWORD });

  const app = await createApp(config);
  await app.listen(0, '127.0.0.1');
  const farmIds: string[] = [];
  try {
    const session = await signInToApi(await app.getUrl(), owner);
    for (const demoFarm of DEMO_FARMS) {
      const phone = await session.openPhone(await session.createFarm(demoFarm.details));
      await phone.sync();
      await runSeedSteps(phone, demoFarm);
      await pushOperations(phone, phone.transport);
      await assertOutboxIsEmpty(phone);
      farmIds.push(phone.farmId);
    }
  } finally {
    await app.close();
  }

  for (const login of teamLogins) {
    const member = await createAccount(pool, {
      ...login,
      password: TEST_PASSWORD,
      expiresAt: null,
    });
    for (const farmId of farmIds) {
      await addMember(pool, farmId, member.id, login.role);
    }
  }
}

await runEntryPoint(async () => {
  const config = getDevConfig();
  const pool = new pg.Pool({ connectionString: config.databaseUrl });
  try {
    if (!(await isSeeded(pool))) {
      console.log('Seeding the demo account…');
      await deletePartialSeed(pool);
      await seedDemoAccount(pool, config);
    }
  } finally {
    await pool.end();
  }
  console.log(`Test logins, all with the password ${TEST_PASSWORD}:`);
  TEST_LOGINS.forEach(({ role, email }) => console.log(`  ${role.padEnd(8)} ${email}`));
});
