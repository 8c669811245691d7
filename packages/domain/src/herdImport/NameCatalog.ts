import { memoize } from 'es-toolkit';

import { createId } from '../ids/index.ts';
import type { NamedRow } from './plan.ts';
import { normalizeCell } from './sheet.ts';

/** Ignores case, accents, a final period and leading zeros: `Lote 04` is `lote 4`. */
export function createNameKey(name: string): string {
  return normalizeCell(name).replace(/(^| )0+(?=\d)|\.$/g, '$1');
}

/** The app shows the lot `4` as `Lote 4`, so the two are one name. */
export function createLotKey(name: string): string {
  return createNameKey(name).replace(/^lote (?=\d)/, '');
}

export function createPaddockKey(name: string): string {
  return createNameKey(name).replace(/^piquete (?=\d)/, '');
}

/** Finds lots, paddocks or breeds by name, and collects those that must be created. */
export class NameCatalog {
  readonly newRows: NamedRow[] = [];
  private readonly rowsByKey = new Map<string, NamedRow[]>();
  private readonly createKey: (name: string) => string;

  constructor(storedRows: readonly NamedRow[], createKey = createNameKey) {
    this.createKey = memoize(createKey);
    storedRows.forEach((row) => this.addRow(row));
  }

  /**
   * Of rows with equivalent names, `currentId` is preferred, and then the exact spelling. A name
   * that no row has is also looked up after `prefix`.
   */
  resolveName(
    name: string | undefined,
    currentId?: string | null,
    prefix = '',
  ): NamedRow | undefined {
    if (name === undefined) {
      return undefined;
    }
    const rows =
      this.rowsByKey.get(this.createKey(name)) ??
      this.rowsByKey.get(this.createKey(`${prefix} ${name}`));
    if (rows) {
      return (
        rows.find((row) => row.id === currentId) ?? rows.find((row) => row.name === name) ?? rows[0]
      );
    }
    const newRow = { id: createId(), name };
    this.addRow(newRow);
    this.newRows.push(newRow);
    return newRow;
  }

  private addRow(row: NamedRow): void {
    const key = this.createKey(row.name);
    this.rowsByKey.set(key, [...(this.rowsByKey.get(key) ?? []), row]);
  }
}
