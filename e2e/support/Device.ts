import { expect, type Page } from '@playwright/test';
import { escapeRegExp } from 'es-toolkit';

import { API_PORT, API_URL, PREVIEW_URL } from './environment.ts';
import { saveScreenshots } from './screenshots.ts';

/** One phone: a browser context with its own database and storage. */
export class Device {
  constructor(readonly page: Page) {}

  /** Starts the app, or kills and restarts it. */
  async launch() {
    await this.page.goto(`${PREVIEW_URL}/?apiPort=${API_PORT}`);
    await this.page.getByRole('heading').first().waitFor({ timeout: 45_000 });
  }

  async signIn({ email, password }: { email: string; password: string }) {
    await this.fill('E-mail', email);
    await this.fill('Senha', password);
    await this.tap('Entrar');
  }

  async signOut() {
    await this.openTab('Mais');
    await this.tap('Sair');
    await this.confirm('Sair');
  }

  runControl(id: string, input?: string): Promise<unknown> {
    return this.page.evaluate((control) => window.runDevControl(control.id, control.input), {
      id,
      input,
    });
  }

  /** Airplane mode. It stays on through `launch`. */
  async goOffline() {
    await this.runControl('network.disconnect');
  }

  async goOnline() {
    await this.runControl('network.connect');
  }

  /** The phone keeps its link, and every request to the API fails. */
  async blockServer() {
    await this.page.route(`${API_URL}/**`, (route) => route.abort());
  }

  /** Also matches while another screen covers the tabs. */
  get syncBadge() {
    return this.page.getByTestId('sync-badge').first();
  }

  /** Runs a whole sync, and waits until nothing is left to send. */
  async sync() {
    await this.waitUntilSyncIsIdle();
    const pull = this.page.waitForResponse((response) => response.url().includes('/sync/pull'));
    await this.runControl('lifecycle.foreground');
    await pull;
    await this.waitUntilSyncIsIdle();
    await expect(this.syncBadge).toContainText('Em dia');
  }

  async waitUntilSyncIsIdle(timeoutMs = 45_000) {
    await expect(this.syncBadge).toHaveAttribute('aria-busy', 'false', { timeout: timeoutMs });
  }

  /** Taps the button or row whose name starts with `name`, preferring an exact match. */
  async tap(name: string) {
    const matches = this.page.getByRole('button', { name: new RegExp(`^${escapeRegExp(name)}`) });
    await matches.first().waitFor();
    const exactMatch = this.page.getByRole('button', { name, exact: true });
    await ((await exactMatch.count()) > 0 ? exactMatch : matches).click();
  }

  /** Waits for a dialog or sheet, and taps its button. */
  async confirm(name: string) {
    await this.page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
  }

  /** Opens a tab of the tab bar or of a segmented control. */
  async openTab(name: string) {
    await this.page.getByRole('tab', { name, exact: true }).click();
  }

  async fill(label: string, text: string) {
    await this.page.getByRole('textbox', { name: label, exact: true }).fill(text);
  }

  /** Taps a choice chip, or an option of the open sheet. */
  async choose(optionLabel: string) {
    await this.page.getByRole('radio', { name: optionLabel, exact: true }).click();
  }

  /** Sets a `SelectField` or a `FilterChip`. */
  async select(label: string, optionLabel: string) {
    await this.page
      .getByRole('button', { name: new RegExp(`^${escapeRegExp(label)}(:|$)`) })
      .click();
    const sheet = this.page.getByRole('dialog', { name: label });
    await sheet.waitFor();
    if (await sheet.getByRole('searchbox').isVisible()) {
      await sheet.getByRole('searchbox').fill(optionLabel);
    }
    await this.choose(optionLabel);
  }

  /** `date` is `YYYY-MM-DD`. */
  async pickDate(label: string, date: string) {
    await this.tap(`${label}:`);
    await this.page.locator('input[type=date]').fill(date);
    await this.tap('Confirmar');
  }

  /** Ignores the covered screens, which stay in the DOM. */
  getText(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true });
  }

  saveScreenshots(name: string) {
    return saveScreenshots(this, name);
  }

  /** Lists and charts measure themselves, and render again over the next few frames. */
  async waitUntilLayoutIsStable() {
    await this.page.evaluate(async () => {
      let html = '';
      let stableFrameCount = 0;
      for (let frameCount = 0; frameCount < 120 && stableFrameCount < 6; frameCount += 1) {
        await new Promise(requestAnimationFrame);
        stableFrameCount = html === document.body.innerHTML ? stableFrameCount + 1 : 0;
        html = document.body.innerHTML;
      }
    });
  }
}
