import 'reflect-metadata';

import { ApiError } from '@aboio/domain/errors';
import { NestFactory } from '@nestjs/core';

import { migrateDatabase } from '../database/migrateDatabase.ts';
import { OperatorError } from '../process/operatorError.ts';
import { AdminModule } from './admin.module.ts';
import { AdminService } from './admin.service.ts';
import type { AdminCommand } from './adminCommand.ts';

/** Migrates the database, runs `request` and returns the line to print. */
export async function runAdminCommand(
  request: AdminCommand,
  databaseUrl: string,
  input: NodeJS.ReadableStream = process.stdin,
): Promise<string> {
  const appliedMigrations = await migrateDatabase(databaseUrl);
  if (request.command === 'migrate') {
    return `Applied migrations: ${appliedMigrations.join(', ') || 'none pending'}`;
  }
  const context = await NestFactory.createApplicationContext(AdminModule.forRoot(databaseUrl), {
    abortOnError: false,
    logger: false,
  });
  try {
    return await context.get(AdminService).executeCommand(request, input);
  } catch (error) {
    throw error instanceof ApiError ? new OperatorError(error.body.message) : error;
  } finally {
    await context.close();
  }
}
