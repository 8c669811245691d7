import { z } from 'zod';

import { instantSchema } from '../calendar/index.ts';
import { memberFarmSchema } from '../farms/index.ts';
import { rowMetadataSchema } from '../tables/index.ts';
import { idSchema } from '../text/index.ts';
import { syncOperationSchema } from './operation.ts';
import { SCHEMA_VERSION } from './registry.ts';

export const PROTOCOL_VERSION = 1;
export const PROTOCOL_VERSION_HEADER = 'X-Protocol-Version';

/** A group always fits in one request, so these limits bound a single user action too. */
export const MAX_PUSH_OPERATION_COUNT = 5000;
export const MAX_PUSH_BODY_BYTES = 8 * 1024 * 1024;

export const MAX_ATTEMPT_COUNT = 5;

/** Rows by table name. A phone ignores the tables and fields that it does not know. */
const rowsByTableSchema = z.record(z.string(), z.array(rowMetadataSchema.loose()));
export type RowsByTable = z.infer<typeof rowsByTableSchema>;

export const pushRequestSchema = z.object({
  farmId: idSchema,
  deviceId: idSchema,
  /** The phone's clock when it sent the request. */
  deviceTime: instantSchema,
  /** The server epoch of the phone's last response. A different one is refused with 409. */
  epoch: idSchema.optional(),
  operations: z.array(syncOperationSchema).max(MAX_PUSH_OPERATION_COUNT),
});
export type PushRequest = z.infer<typeof pushRequestSchema>;

const operationResultSchema = z.object({
  id: z.string(),
  status: z.enum(['ok', 'conflict', 'error']),
  /** Present when `status` is `error`. Every op of a refused group has the same code. */
  code: z.string().optional(),
});
export type OperationResult = z.infer<typeof operationResultSchema>;

export const pushResponseSchema = z.object({
  epoch: z.string(),
  serverTime: instantSchema,
  results: z.array(operationResultSchema),
  /** The current row of each op that conflicted or had been applied before. */
  rows: rowsByTableSchema,
});
export type PushResponse = z.infer<typeof pushResponseSchema>;

export const pullRequestSchema = z.object({
  farmId: idSchema,
  cursor: z.string().max(200).optional(),
  epoch: idSchema.optional(),
  schemaVersion: z.coerce.number().int().positive().default(SCHEMA_VERSION),
});
export type PullRequest = z.infer<typeof pullRequestSchema>;

export const pullResponseSchema = z.object({
  epoch: z.string(),
  rows: rowsByTableSchema,
  cursor: z.string(),
  hasMore: z.boolean(),
  /** The fraction of the farm's change history that `cursor` covers, from 0 to 1. */
  progress: z.number(),
  farm: memberFarmSchema,
  serverTime: instantSchema,
});
export type PullResponse = z.infer<typeof pullResponseSchema>;

/** Both calls reject with an `ApiError` when the server refuses the whole request. */
export interface SyncTransport {
  push: (request: PushRequest) => Promise<PushResponse>;
  pull: (request: PullRequest) => Promise<PullResponse>;
}
