import { randomUUID } from 'node:crypto';

import type { Permissions, Role } from '@aboio/domain/access';
import type { LoginRequest } from '@aboio/domain/auth';
import type { MemberFarm } from '@aboio/domain/farms';
import { type BrowserContext, expect, test as base } from '@playwright/test';
import pg from 'pg';

import { TEST_LOGINS, TEST_PASSWORD } from '@dev/seed/testLogins.ts';
import { getE2eDatabaseUrl } from '@dev/server/databaseUrls.ts';
import { addMember, createAccount, type TestAccount } from '@dev/server/testAccounts.ts';
import { signInToApi } from '@dev/testing/apiSession.ts';
import type { TestPhone } from '@dev/testing/testFarm.ts';

import { t } from '@/i18n';

import { Device } from './Device.ts';
import { API_PORT, API_URL, PREVIEW_URL } from './environment.ts';
import { seedDemoAccount } from './seedDemoAccount.ts';

const DEMO_TEST_TIMEOUT_MS = 600_000;

/** Chromium logs each refused request, and the app logs each fault that a test injects. */
const EXPECTED_ERROR_PATTERN = /^Failed to load resource|Injected database fault/;

interface Fixtures {
  /** A new subscribed account. It has no farm unless the test also uses `farm`. */
  owner: TestAccount;
  /** "Fazenda Teste", in São Paulo's time zone. */
  farm: MemberFarm;
  /** The owner's other phone, in Node. Call use cases on it, then `await nodePhone.sync()`. */
  nodePhone: TestPhone;
  /** The owner, signed in on `farm`, after the first sync. */
  device: Device;
  /** Opens `farm` on another device, as the owner by default, and waits for its first sync. */
  openDevice: (account?: TestAccount) => Promise<Device>;
  /** Opens a device on the sign-in screen, on the farm picker of `account`, or on `farmId`. */
  launchDevice: (account?: LoginRequest, farmId?: string) => Promise<Device>;
  /** Opens a seeded demo farm. Every test shares it, so go offline before changing it. */
  openDemoDevice: (role?: Role, farmName?: string) => Promise<Device>;
  createMember: (role: Role, permissions?: Permissions) => Promise<TestAccount>;
}

/** Returns what the fakes would have stored after a sign-in through the screen. */
async function createStoredSession(account: LoginRequest, farmId?: string) {
  const { user, subscription, accessToken, refreshToken } = await signInToApi(API_URL, account);
  return [
    { name: 'secure.account', value: JSON.stringify({ user, subscription }) },
    { name: `secure.tokens.${user.id}`, value: JSON.stringify({ accessToken, refreshToken }) },
    ...(farmId ? [{ name: 'activeFarmId', value: farmId }] : []),
  ];
}

export const test = base.extend<Fixtures, { databaseUrl: string; pool: pg.Pool }>({
  databaseUrl: [getE2eDatabaseUrl(API_PORT), { scope: 'worker' }],

  pool: [
    async ({ databaseUrl }, use) => {
      const pool = new pg.Pool({ connectionString: databaseUrl, max: 2 });
      await use(pool);
      await pool.end();
    },
    { scope: 'worker' },
  ],

  owner: async ({ pool }, use) => {
    await use(
      await createAccount(pool, {
        email: `dono-${randomUUID().slice(0, 8)}@aboio.test`,
        name: 'Dono da Fazenda',
      }),
    );
  },

  farm: async ({ owner }, use) => {
    const session = await signInToApi(API_URL, owner);
    await use(
      await session.createFarm({
        id: randomUUID(),
        name: 'Fazenda Teste',
        city: 'Barretos',
        state: 'SP',
        areaHa: 850,
      }),
    );
  },

  nodePhone: async ({ owner, farm }, use) => {
    const phone = await (await signInToApi(API_URL, owner)).openPhone(farm);
    await phone.sync();
    await use(phone);
    await phone.database.close();
  },

  createMember: async ({ pool, farm }, use) => {
    await use(async (role, permissions) => {
      const member = await createAccount(pool, {
        name: t(`common.roles.${role}`),
        expiresAt: null,
      });
      await addMember(pool, farm.id, member.id, role, permissions);
      return member;
    });
  },

  launchDevice: async ({ browser }, use) => {
    const contexts: BrowserContext[] = [];
    const errors: string[] = [];

    await use(async (account, farmId) => {
      const localStorage = account ? await createStoredSession(account, farmId) : [];
      const context = await browser.newContext({
        storageState: { cookies: [], origins: [{ origin: PREVIEW_URL, localStorage }] },
      });
      contexts.push(context);
      context.on('weberror', (webError) =>
        errors.push(webError.error().stack ?? webError.error().message),
      );
      context.on('console', (message) => {
        if (message.type() === 'error' && !EXPECTED_ERROR_PATTERN.test(message.text())) {
          errors.push(message.text());
        }
      });
      const device = new Device(await context.newPage());
      await device.launch();
      return device;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(errors, 'browser console errors').toEqual([]);
  },

  openDevice: async ({ launchDevice, owner, farm }, use) => {
    await use(async (account = owner) => {
      const device = await launchDevice(account, farm.id);
      await device.waitUntilSyncIsIdle();
      return device;
    });
  },

  openDemoDevice: async ({ launchDevice, databaseUrl }, use, testInfo) => {
    testInfo.setTimeout(DEMO_TEST_TIMEOUT_MS);
    await seedDemoAccount(databaseUrl);
    await use(async (role = 'owner', farmName = 'Fazenda Boa Vista') => {
      const { email } = TEST_LOGINS.find((login) => login.role === role);
      const device = await launchDevice({ email, password: TEST_PASSWORD });
      await device.tap(farmName);
      await device.waitUntilSyncIsIdle(DEMO_TEST_TIMEOUT_MS);
      return device;
    });
  },

  device: async ({ openDevice }, use) => {
    await use(await openDevice());
  },
});

export { expect };
