import { canView, MODULES, type Permissions } from '../access/index.ts';
import { ApiError } from '../errors/index.ts';

const CURSOR_PATTERN = /^(\d+\.[01]+)\.(\d{1,15})$/;

/** What decides which rows and fields a phone has stored up to its cursor. */
export interface CursorScope {
  schemaVersion: number;
  permissions: Permissions;
}

function encodeScope({ schemaVersion, permissions }: CursorScope): string {
  const moduleFlags = MODULES.map((module) => Number(canView(permissions, module))).join('');
  return `${schemaVersion}.${moduleFlags}`;
}

export function encodeCursor(scope: CursorScope, version: number): string {
  return `${encodeScope(scope)}.${version}`;
}

export function parseCursor(cursor: string): { encodedScope?: string; version: number } {
  const match = CURSOR_PATTERN.exec(cursor);
  if (!match) {
    throw new ApiError(400, {
      code: 'cursor_invalid',
      message: `cursor must come from a pull response, received ${JSON.stringify(cursor)}`,
    });
  }
  return { encodedScope: match[1], version: Number(match[2]) };
}

/** Returns the version to pull after: 0 with no cursor, or with one issued for another scope. */
export function decodeCursor(scope: CursorScope, cursor: string | undefined): number {
  if (!cursor) {
    return 0;
  }
  const { encodedScope, version } = parseCursor(cursor);
  return encodedScope === encodeScope(scope) ? version : 0;
}
