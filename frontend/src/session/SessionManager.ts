import { type LoginRequest, type SessionResponse, sessionResponseSchema } from '@aboio/domain/auth';
import { RuleError } from '@aboio/domain/errors';
import { Mutex } from 'async-mutex';
import { z } from 'zod';

import { ConnectionError, SessionExpiredError } from '@/api/errors';
import { systemClock } from '@/database/context';
import { listFarms } from '@/database/farms';
import { openDatabase } from '@/database/openDatabase';

import { type Account, AccountStore } from './AccountStore';
import { type SessionOptions, UserSession } from './UserSession';

/** Opens and closes the session of the one user who is signed in, one change at a time. */
export class SessionManager {
  readonly accountStore: AccountStore;
  private readonly mutex = new Mutex();
  private session: UserSession | null = null;

  constructor(private readonly options: SessionOptions) {
    this.accountStore = new AccountStore(options.services);
  }

  findSession(): UserSession | null {
    return this.session;
  }

  getSession(): UserSession {
    if (!this.session) {
      throw new SessionExpiredError();
    }
    return this.session;
  }

  /** Reopens the stored session with no request. Resolves with null when nobody is signed in. */
  restoreSession(): Promise<UserSession | null> {
    return this.mutex.runExclusive(async () => {
      const account = await this.accountStore.getAccount();
      if (account && !this.session) {
        this.session = await this.openSession(account);
        this.session.start();
      }
      return this.session;
    });
  }

  requestSession(credentials: LoginRequest): Promise<SessionResponse> {
    return this.options.httpClient.request(
      { method: 'POST', url: '/auth/login', data: credentials },
      sessionResponseSchema,
    );
  }

  /** With no subscription and no covered farm, uploads the unsent work and then rejects. */
  startSession(response: SessionResponse, password: string): Promise<UserSession> {
    const { subscriptionStatus } = this.options.services;
    const account = {
      user: response.user,
      subscription: subscriptionStatus.getStatus(response.subscription),
    };
    const isCovered =
      account.subscription.active ||
      response.farms.some((farm) => subscriptionStatus.getStatus(farm.coverage).active);

    return this.mutex.runExclusive(async () => {
      const session = await this.openSession(account);
      const hasStoredFarms = (await listFarms(session.context.database)).length > 0;
      try {
        await session.tokenStore.saveTokens(response);
        await session.storeFarms(response.farms);
        if (!isCovered && hasStoredFarms) {
          session.start();
          await session.syncNow();
        }
        if (!isCovered) {
          throw new RuleError('subscription_inactive');
        }
        await session.appLock.updatePassword(password);
        await this.accountStore.saveAccount(account);
      } catch (error) {
        // A restored server may lack a renewal, and with it records that only this phone has.
        await this.closeSession(session, { keepsData: hasStoredFarms });
        throw error;
      }
      this.session = session;
      session.start();
      return session;
    });
  }

  /** Deletes the user's local data unless `keepsData` is set or some of it is unsent. */
  endSession(options: { keepsData: boolean }): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const { session } = this;
      this.session = null;
      if (session) {
        await this.closeSession(session, options);
      }
    });
  }

  private async openSession(account: Account): Promise<UserSession> {
    const userId = account.user.id;
    const database = await openDatabase(await this.options.services.databaseFiles.open(userId));
    return new UserSession({ database, userId, clock: systemClock }, account, this.options);
  }

  private async closeSession(
    session: UserSession,
    { keepsData }: { keepsData: boolean },
  ): Promise<void> {
    await Promise.all([session.stop(), this.accountStore.deleteAccount()]);
    await this.revokeTokens(session);
    const deletesData =
      session.isAccountDeleted || (!keepsData && !(await session.hasUnsentWork()));
    await session.context.database.close();
    for (const task of this.options.syncTasks) {
      await task.endSession?.(this.options.services);
    }
    if (deletesData) {
      await session.appLock.disable();
      await this.deleteUserData(session.context.userId);
    }
  }

  /** Does not wait for the server: a token that it never hears about expires by itself. */
  private async revokeTokens({ tokenStore }: UserSession): Promise<void> {
    const tokens = await tokenStore.getTokens();
    if (!tokens) {
      return;
    }
    await tokenStore.deleteTokens();
    this.options.httpClient
      .request(
        { method: 'POST', url: '/auth/logout', data: { refreshToken: tokens.refreshToken } },
        z.unknown(),
      )
      .catch((error: unknown) => {
        if (!(error instanceof ConnectionError)) {
          this.options.listeners.onUnexpectedError(error);
        }
      });
  }

  private async deleteUserData(userId: string): Promise<void> {
    const { services, syncTasks } = this.options;
    await services.databaseFiles.delete(userId);
    for (const task of syncTasks) {
      await task.deleteUserData?.(services, userId);
    }
  }
}
