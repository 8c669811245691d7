import { DEMO_FARMS } from '@dev/seed/demoFarms.ts';
import { runSeedSteps } from '@dev/seed/seedStep.ts';

import { getScreenParams } from '../frontend/__tests__/screenParams.ts';
import { listSeriousViolations } from './support/accessibility.ts';
import { expect, test } from './support/fixtures.ts';

const HEAD_COUNT = 60;

/** For each tab, its segments after the first. */
const TAB_SEGMENTS = {
  Rebanho: ['Lotes', 'Piquetes'],
  Campo: [],
  Finanças: ['Caixa', 'Contas', 'Centros'],
  Relatórios: [],
  Mais: [],
};

async function expectNoViolations(device, screenName) {
  await device.page.locator('[aria-label=Carregando]:visible').first().waitFor({ state: 'hidden' });
  await device.waitUntilLayoutIsStable();
  expect.soft(await listSeriousViolations(device.page), screenName).toEqual([]);
}

async function expectNoViolationsInRoutes(device, screenParams) {
  const routeNames = await device.runControl('navigation.listRoutes');
  expect(routeNames.length).toBeGreaterThan(1);
  for (const name of routeNames) {
    const route = JSON.stringify({ name, params: screenParams[name] });
    expect(await device.runControl('navigation.reset', route)).toBe(name);
    await expectNoViolations(device, name);
  }
}

test('no screen has a serious accessibility violation', async ({ nodePhone, openDevice }) => {
  test.slow();
  await runSeedSteps(nodePhone, { ...DEMO_FARMS[0], headCount: HEAD_COUNT });
  await nodePhone.sync();
  const screenParams = await getScreenParams(nodePhone);
  const device = await openDevice();

  await expectNoViolationsInRoutes(device, screenParams);

  await device.runControl('navigation.reset');
  for (const tabName of Object.entries(TAB_SEGMENTS).flat(2)) {
    await device.openTab(tabName);
    await expectNoViolations(device, tabName);
  }

  await device.tap('Sair');
  await expectNoViolations(device, 'sign-out confirmation');
  await device.confirm('Sair');
  await expect(device.page.getByRole('textbox', { name: 'E-mail' })).toBeVisible();
  await expectNoViolationsInRoutes(device, screenParams);
});
