import { expect } from '@playwright/test';

import { listSeriousViolations } from './accessibility.ts';
import { listClippedTexts } from './clippedText.ts';
import type { Device } from './Device.ts';
import { PHONE_VIEWPORT, SMALL_PHONE_VIEWPORT } from './environment.ts';

/** The last one is the default, which the test continues in. */
const VARIANTS = [
  { directory: '360x640', viewport: SMALL_PHONE_VIEWPORT, fontScale: 1 },
  { directory: '360x640-font130', viewport: SMALL_PHONE_VIEWPORT, fontScale: 1.3 },
  { directory: '390x844', viewport: PHONE_VIEWPORT, fontScale: 1 },
];

/**
 * Writes `screenshots/<variant>/<name>.png` for each variant. Clipped text and serious axe
 * violations fail the test without stopping it.
 */
export async function saveScreenshots(device: Device, name: string) {
  const { page } = device;
  for (const { directory, viewport, fontScale } of VARIANTS) {
    await page.setViewportSize(viewport);
    await device.runControl('fontScale.set', String(fontScale));
    await expect(page.locator('main')).toHaveCSS('width', `${viewport.width}px`);
    await device.waitUntilLayoutIsStable();
    await page.screenshot({ path: `screenshots/${directory}/${name}.png` });
    expect.soft(await listClippedTexts(page), `text in ${directory}/${name}`).toEqual([]);
  }
  expect.soft(await listSeriousViolations(page), `axe violations in ${name}`).toEqual([]);
}

/**
 * Saves `<name>-loading` and `<name>-error`, then retries, which leaves the screen loaded.
 * `openScreen` must start a query that has no cached result.
 */
export async function saveQueryStates(
  device: Device,
  name: string,
  openScreen: () => Promise<unknown>,
) {
  const skeletons = device.page.getByRole('progressbar', { name: 'Carregando' });
  const retryButtons = device.page.getByRole('button', { name: 'Tentar de novo' });

  await device.runControl('database.pause');
  await openScreen();
  await expect(skeletons.first()).toBeVisible();
  await saveScreenshots(device, `${name}-loading`);

  await device.runControl('database.failReads');
  await expect(retryButtons.first()).toBeVisible();
  await saveScreenshots(device, `${name}-error`);

  await device.runControl('database.restore');
  await expect(async () => {
    await retryButtons.evaluateAll((buttons: HTMLElement[]) =>
      buttons.forEach((button) => button.click()),
    );
    await expect(retryButtons.or(skeletons)).toHaveCount(0, { timeout: 2000 });
  }).toPass({ timeout: 30_000 });
}

/**
 * Saves `<name>-saving` and `<name>-save-failed`, and leaves the form open with nothing saved.
 * `submit` must start a write to the phone's database.
 */
export async function saveSubmitStates(
  device: Device,
  name: string,
  submit: () => Promise<unknown>,
) {
  await device.runControl('database.pause');
  await submit();
  await expect(device.page.locator('button[aria-busy=true]:visible').last()).toBeVisible();
  await saveScreenshots(device, `${name}-saving`);

  await device.runControl('database.failWrites');
  await expect(device.getText(/Não foi possível concluir|Algo deu errado/).first()).toBeVisible();
  await saveScreenshots(device, `${name}-save-failed`);

  await device.runControl('database.restore');
}
