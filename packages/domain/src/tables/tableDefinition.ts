import { z } from 'zod';

import type { Permissions } from '../access/index.ts';

/** Field values by field name. Every value is JSON; an empty field is null, never undefined. */
export type Fields = Record<string, unknown>;

/** The columns that every synced row has. The sync engine sets them; an op cannot. */
export const rowMetadataSchema = z.object({
  id: z.string(),
  /** The farm's change counter at the row's last server write, or 0 before its first pull. */
  version: z.number(),
  createdAt: z.string(),
  createdBy: z.string(),
  updatedAt: z.string(),
  updatedBy: z.string(),
  deletedAt: z.string().nullable(),
});
export type RowMetadata = z.infer<typeof rowMetadataSchema>;

export interface SyncedRow extends RowMetadata, Fields {
  /** Set by the server on an edited row: when each edited field got its value. */
  editTimes?: Record<string, string>;
}

export type WriteKind = 'create' | 'update' | 'delete';

export interface WriteRequest {
  kind: WriteKind;
  /** Null when `kind` is `create`. */
  storedRow: Fields | null;
  payload: Fields;
}

export interface TablePolicy {
  canRead: (permissions: Permissions) => boolean;
  canWrite: (permissions: Permissions, request: WriteRequest) => boolean;
}

export interface TableDefinition<
  FieldsSchema extends z.ZodObject = z.ZodObject<Record<string, z.ZodType>>,
> extends TablePolicy {
  /** The name on the wire and in the phone's database. */
  name: string;
  /**
   * Rules for single fields only: two valid concurrent edits must always merge into a valid row.
   * A field added after a release needs a default, because older apps omit it.
   */
  fields: FieldsSchema;
  /** For each field that holds an id or an array of ids, the tables that it may point to. */
  references?: Record<string, readonly string[]>;
  /** Fields that only the op that creates the row may set. */
  immutableFields?: readonly string[];
  /** Fields that only the server sets. An op that creates the row leaves them null. */
  serverFields?: readonly string[];
  /** Returns the rows that the server writes to a new farm. */
  createInitialRows?: (createId: () => string) => { id: string; fields: Fields }[];
}

export function defineTable<FieldsSchema extends z.ZodObject>(
  definition: TableDefinition<FieldsSchema>,
): TableDefinition<FieldsSchema> {
  return definition;
}

export type FieldsInput<Table extends TableDefinition> = z.input<Table['fields']>;
export type RowOf<Table extends TableDefinition> = RowMetadata & z.output<Table['fields']>;
