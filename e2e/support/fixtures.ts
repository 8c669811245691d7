import { randomUUID } from 'node:crypto';

import type { Permissions, Role } from '@aboio/domain/access';
import type { LoginRequest } from '@aboio/domain/auth';
import type { MemberFarm } from '@aboio/domain/farms';
import { expect, type Page, test as base } from '@playwright/test';
import pg from 'pg';

import { TEST_LOGINS, TEST_PASSWORD } from '@dev/seed/testLogins.ts';
import { getE2eDatabaseUrl } from '@dev/server/databaseUrls.ts';
import { addMember, createAccount, type TestAccount } from '@dev/server/testAccounts.ts';
import { signInToApi } from '@dev/testing/apiSession.ts';
import type { TestPhone } from '@dev/testing/testFarm.ts';

import { t } from '@/i18n';

import { Device } from './Device.ts';
import { API_PORT, API_URL } from './environment.ts';
import { PagePool } from './PagePool.ts';
import { seedDemoAccount } from './seedDemoAccount.ts';

const DEMO_TEST_TIMEOUT_MS = 600_000;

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

interface WorkerFixtures {
  databaseUrl: string;
  pool: pg.Pool;
  pagePool: PagePool;
}

/** Returns what the fakes would have stored after a sign-in through the screen. */
async function createStoredSession(account: LoginRequest, farmId?: string) {
  const { user, subscription, accessToken, refreshToken } = await signInToApi(API_URL, account);
  return {
    'secure.account': JSON.stringify({ user, subscription }),
    [`secure.tokens.${user.id}`]: JSON.stringify({ accessToken, refreshToken }),
    ...(farmId && { activeFarmId: farmId }),
  };
}

export const test = base.extend<Fixtures, WorkerFixtures>({
  databaseUrl: [getE2eDatabaseUrl(API_PORT), { scope: 'worker' }],

  pool: [
    async ({ databaseUrl }, use) => {
      const pool = new pg.Pool({ connectionString: databaseUrl, max: 2 });
      await use(pool);
      await pool.end();
    },
    { scope: 'worker' },
  ],

  pagePool: [({ browser }, use) => use(new PagePool(browser)), { scope: 'worker' }],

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

  launchDevice: async ({ pagePool }, use, testInfo) => {
    const pages: Page[] = [];

    await use(async (account, farmId) => {
      const page = await pagePool.acquirePage();
      pages.push(page);
      if (account) {
        const items = await createStoredSession(account, farmId);
        await page.evaluate((items) => void Object.assign(localStorage, items), items);
      }
      const device = new Device(page);
      await device.launch();
      return device;
    });

    for (const page of pages.reverse()) {
      // Playwright adds a page's content to the failure report when its context closes.
      await (testInfo.errors.length > 0 ? page.context().close() : pagePool.releasePage(page));
    }
    expect(pagePool.takeErrors(), 'browser console errors').toEqual([]);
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
