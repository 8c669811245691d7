import type { SystemLinks } from '@/platform/systemLinks';

import type { DevControlGroup } from '../controls/devControl';

const requests: string[] = [];

function recordRequest(request: string): Promise<void> {
  requests.push(request);
  return Promise.resolve();
}

/** Records each URL or shared text, and opens nothing. */
export const fakeSystemLinks: SystemLinks = {
  openSettings: () => recordRequest('app-settings:'),
  openUrl: recordRequest,
  shareText: recordRequest,
};

export const systemLinkControls: DevControlGroup = {
  title: 'Links and shared texts',
  controls: [
    { id: 'systemLinks.getLast', label: 'Show the last one', run: () => requests.at(-1) ?? null },
  ],
};
