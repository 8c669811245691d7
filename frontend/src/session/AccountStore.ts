import { sessionResponseSchema } from '@aboio/domain/auth';
import type { z } from 'zod';

import type { PlatformServices } from '@/platform';

const ACCOUNT_KEY = 'account';
const ACTIVE_FARM_KEY = 'activeFarmId';

const accountSchema = sessionResponseSchema.pick({ user: true, subscription: true });
export type Account = z.infer<typeof accountSchema>;

/** Who is signed in and which farm is open, so that a launch needs no connection. */
export class AccountStore {
  constructor(private readonly services: Pick<PlatformServices, 'secureStorage' | 'preferences'>) {}

  async getAccount(): Promise<Account | null> {
    const json = await this.services.secureStorage.getItem(ACCOUNT_KEY);
    return json === null ? null : accountSchema.parse(JSON.parse(json));
  }

  saveAccount(account: Account): Promise<void> {
    return this.services.secureStorage.setItem(ACCOUNT_KEY, JSON.stringify(account));
  }

  getActiveFarmId(): Promise<string | null> {
    return this.services.preferences.getItem(ACTIVE_FARM_KEY);
  }

  saveActiveFarmId(farmId: string): Promise<void> {
    return this.services.preferences.setItem(ACTIVE_FARM_KEY, farmId);
  }

  async deleteAccount(): Promise<void> {
    await this.services.secureStorage.deleteItem(ACCOUNT_KEY);
    await this.services.preferences.removeItem(ACTIVE_FARM_KEY);
  }
}
