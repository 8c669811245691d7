import { ApiError } from '@aboio/domain/errors';
import { Injectable } from '@nestjs/common';

import { DatabaseService } from '../database/database.service.ts';
import { type AttemptCounter, getAttemptLimit } from './attemptLimits.ts';
import { AttemptsRepository } from './attempts.repository.ts';

@Injectable()
export class AttemptsService {
  constructor(
    private readonly database: DatabaseService,
    private readonly attempts: AttemptsRepository,
  ) {}

  /** Rejects with 429 at the first of `counters` that is exhausted, and leaves the rest unchanged. */
  async consumeAttempt(counters: AttemptCounter[]): Promise<void> {
    await this.attempts.deleteExpiredAttempts(this.database);
    for (const counter of counters) {
      if (!(await this.attempts.consumeAttempt(this.database, counter))) {
        const { maxCount, windowMinutes } = getAttemptLimit(counter);
        throw new ApiError(429, {
          code: 'too_many_requests',
          message: `The call is limited to ${maxCount} attempts in ${windowMinutes} minutes`,
        });
      }
    }
  }

  /** Counts `verify` only if it rejects. It counts first, so parallel guesses get no extra tries. */
  async limitFailures<Result>(
    counters: AttemptCounter[],
    verify: () => Promise<Result>,
  ): Promise<Result> {
    await this.consumeAttempt(counters);
    const result = await verify();
    for (const counter of counters) {
      await this.attempts.releaseAttempt(this.database, counter);
    }
    return result;
  }

  clearLoginFailures(email: string): Promise<void> {
    return this.attempts.deleteAttempts(this.database, email, [
      'loginByEmailAndAddress',
      'loginByEmail',
    ]);
  }
}
