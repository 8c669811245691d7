import packageJson from '@aboio/frontend/package.json';

import type { AppConfig } from '@/platform/appConfig';

const apiPort = new URLSearchParams(location.search).get('apiPort') ?? '3000';

export const fakeConfig: AppConfig = {
  apiUrl: `http://${location.hostname}:${Number(apiPort)}`,
  version: packageJson.version,
  supportWhatsApp: '5500000000000',
  supportEmail: 'suporte@aboio.test',
  hasGoogleMapsKey: false,
};
