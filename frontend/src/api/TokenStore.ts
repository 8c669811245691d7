import { sessionResponseSchema } from '@aboio/domain/auth';
import type { z } from 'zod';

import type { SecureStorage } from '@/platform/secureStorage';

const tokensSchema = sessionResponseSchema.pick({ accessToken: true, refreshToken: true });
export type Tokens = z.infer<typeof tokensSchema>;

/** Keyed by user, so that one user's ops can never be sent with another user's token. */
export class TokenStore {
  private readonly storageKey: string;

  constructor(
    private readonly secureStorage: SecureStorage,
    userId: string,
  ) {
    this.storageKey = `tokens.${userId}`;
  }

  async getTokens(): Promise<Tokens | null> {
    const text = await this.secureStorage.getItem(this.storageKey);
    return text === null ? null : tokensSchema.parse(JSON.parse(text));
  }

  saveTokens({ accessToken, refreshToken }: Tokens): Promise<void> {
    return this.secureStorage.setItem(
      this.storageKey,
      JSON.stringify({ accessToken, refreshToken }),
    );
  }

  deleteTokens(): Promise<void> {
    return this.secureStorage.deleteItem(this.storageKey);
  }
}
