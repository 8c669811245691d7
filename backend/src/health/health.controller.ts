import { Controller, Get } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { z } from 'zod';

import { PublicAccess } from '../access/accessRule.ts';
import { HealthService } from './health.service.ts';

const healthResponseSchema = z.object({ status: z.literal('ok') });

@Controller('health')
export class HealthController {
  constructor(private readonly health: HealthService) {}

  @Get()
  @PublicAccess()
  @ApiOkResponse({ standardSchema: healthResponseSchema })
  async getHealth(): Promise<z.infer<typeof healthResponseSchema>> {
    await this.health.assertDatabaseAvailable();
    return { status: 'ok' };
  }
}
