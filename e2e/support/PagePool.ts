import type { Browser, Page } from '@playwright/test';

import { PHONE_VIEWPORT, PREVIEW_URL } from './environment.ts';

const BLANK_PAGE_URL = `${PREVIEW_URL}/blank.html`;

/** Chromium logs each refused request, and the app logs each fault that a test injects. */
const EXPECTED_ERROR_PATTERN = /^Failed to load resource|Injected database fault/;

/**
 * Pages with empty storage, each in a browser context of its own. A reused page keeps its
 * renderer process, so the app's bundle is compiled once per page instead of once per test.
 */
export class PagePool {
  private readonly idlePages: Page[] = [];
  private readonly errors: string[] = [];

  constructor(private readonly browser: Browser) {}

  async acquirePage(): Promise<Page> {
    return this.idlePages.pop() ?? (await this.createPage());
  }

  /** Discards a closed page. A test that changes its context, as `page.clock` does, must close it. */
  async releasePage(page: Page) {
    if (page.isClosed()) {
      return;
    }
    await page.goto(BLANK_PAGE_URL);
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    await page.setViewportSize(PHONE_VIEWPORT);
    const session = await page.context().newCDPSession(page);
    await session.send('Storage.clearDataForOrigin', { origin: PREVIEW_URL, storageTypes: 'all' });
    await session.detach();
    this.idlePages.push(page);
  }

  /** Returns the uncaught errors and console errors of all pages since the previous call. */
  takeErrors(): string[] {
    return this.errors.splice(0);
  }

  private async createPage(): Promise<Page> {
    const context = await this.browser.newContext();
    context.on('weberror', (webError) =>
      this.errors.push(webError.error().stack ?? webError.error().message),
    );
    context.on('console', (message) => {
      if (message.type() === 'error' && !EXPECTED_ERROR_PATTERN.test(message.text())) {
        this.errors.push(message.text());
      }
    });
    const page = await context.newPage();
    await page.goto(BLANK_PAGE_URL);
    return page;
  }
}
