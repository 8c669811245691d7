import { request } from '@playwright/test';

import { PREVIEW_URL } from './environment.ts';

/**
 * A reused Metro server builds on the first request. This waits for that build, so that no test
 * spends its timeout on it or hides its error.
 */
export default async function buildPreview(): Promise<void> {
  const client = await request.newContext({ baseURL: PREVIEW_URL, timeout: 0 });
  const html = await (await client.get('/')).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  if (!bundlePath) {
    throw new Error(`The page at ${PREVIEW_URL} has no script element`);
  }
  const response = await client.get(bundlePath, { maxRetries: 2 });
  if (!response.ok()) {
    throw new Error(`Metro failed to build the preview: ${(await response.json()).message}`);
  }
  await client.dispose();
}
