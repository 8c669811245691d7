import type { z } from 'zod';

import type { Fields, TableDefinition, WriteKind } from '../tables/index.ts';

export type PayloadResult =
  { isValid: true; payload: Fields } | { isValid: false; field: string; code: string };

/** Validates and normalizes an op's payload. The phone and the server both call it. */
export function parsePayload(
  table: TableDefinition,
  kind: WriteKind,
  payload: Fields,
): PayloadResult {
  switch (kind) {
    case 'create':
      return parseCreatePayload(table, payload);
    case 'update':
      return parseUpdatePayload(table, payload);
    case 'delete':
      return { isValid: true, payload: {} };
  }
}

function parseCreatePayload(table: TableDefinition, payload: Fields): PayloadResult {
  const result = table.fields.safeParse(payload);
  if (!result.success) {
    return describeFailure(String(result.error.issues[0]?.path[0]), result.error);
  }
  const serverField = table.serverFields?.find((field) => result.data[field] !== null);
  if (serverField !== undefined) {
    return { isValid: false, field: serverField, code: 'field_not_writable' };
  }
  return { isValid: true, payload: result.data };
}

function parseUpdatePayload(table: TableDefinition, payload: Fields): PayloadResult {
  const parsedPayload: Fields = {};
  for (const [field, value] of Object.entries(payload)) {
    const schema = table.fields.shape[field];
    if (!schema || !isUpdatableField(table, field)) {
      return { isValid: false, field, code: 'field_not_writable' };
    }
    const result = schema.safeParse(value);
    if (!result.success) {
      return describeFailure(field, result.error);
    }
    parsedPayload[field] = result.data;
  }
  return { isValid: true, payload: parsedPayload };
}

export function isUpdatableField(table: TableDefinition, field: string): boolean {
  return (
    Object.hasOwn(table.fields.shape, field) &&
    !table.immutableFields?.includes(field) &&
    !table.serverFields?.includes(field)
  );
}

function describeFailure(field: string, error: z.ZodError): PayloadResult {
  return { isValid: false, field, code: error.issues[0]?.message ?? 'payload_invalid' };
}
