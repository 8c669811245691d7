import Constants from 'expo-constants';
import { z } from 'zod';

import type { AppConfig } from '../appConfig';

const expoConfigSchema = z.object({
  version: z.string(),
  extra: z.object({
    apiUrl: z.url('API_URL must be set to the address of the server when the app is built'),
    supportWhatsApp: z.string().optional(),
    supportEmail: z.string().optional(),
    hasGoogleMapsKey: z.boolean(),
  }),
});

export function readAppConfig(): AppConfig {
  const { version, extra } = expoConfigSchema.parse(Constants.expoConfig);
  return { version, ...extra };
}
