import { ApiError } from '@aboio/domain/errors';
import { Injectable } from '@nestjs/common';

import { DatabaseService } from '../database/database.service.ts';
import { HealthRepository } from './health.repository.ts';

@Injectable()
export class HealthService {
  constructor(
    private readonly database: DatabaseService,
    private readonly health: HealthRepository,
  ) {}

  async assertDatabaseAvailable(): Promise<void> {
    try {
      await this.health.probeDatabase(this.database);
    } catch (cause) {
      const error = new ApiError(503, {
        code: 'database_unavailable',
        message: 'PostgreSQL did not answer a query',
      });
      error.cause = cause;
      throw error;
    }
  }
}
