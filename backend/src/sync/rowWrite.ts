import type { User } from '@aboio/domain/auth';
import {
  authorTable,
  createServerWrittenRecord,
  type ServerRecord,
  type ServerWrite,
} from '@aboio/domain/sync';

/** A write that the server makes with no op: a whole new row, or some fields of a stored one. */
export type RowWrite = Pick<ServerWrite, 'tableName' | 'id' | 'fields'>;

export function createAuthorWrite(user: Pick<User, 'id' | 'name'>): RowWrite {
  return { tableName: authorTable.name, id: user.id, fields: { name: user.name } };
}

/** An update keeps the row's authorship and stamps: phones never edit the fields that it sets. */
export function applyServerWrite(
  stored: ServerRecord | undefined,
  write: ServerWrite,
): ServerRecord {
  if (!stored) {
    return createServerWrittenRecord(write);
  }
  if (stored.tableName !== write.tableName) {
    throw new Error(`Row ${write.id} belongs to ${stored.tableName}, not to ${write.tableName}`);
  }
  return { ...stored, row: { ...stored.row, ...write.fields, version: write.version } };
}
