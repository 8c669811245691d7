import { compact, memoize } from 'es-toolkit';

import { createId } from '../ids/index.ts';
import type { NamedRow } from './plan.ts';
import { createKeyword, normalizeCell } from './sheet.ts';

/** Ignores case, accents, a final period and leading zeros: `Lote 04` is `lote 4`. */
export function createNameKey(name: string): string {
  return normalizeCell(name).replace(/(^| )0+(?=\d)|\.$/g, '$1');
}

/** The app shows the lot `4` as `Lote 4`, so the two are one name. */
export function createLotKey(name: string): string {
  return createNameKey(name).replace(/^lote (?=\d)/, '');
}

const PADDOCK_NOUN_PATTERN = /\b(pasto|curral|invernada|potrei?ro|corral|baia|manga)\b/;

/** Under the header `Pasto`, `3` and `Pasto 3` are one paddock, and `Piquete 3` is another. */
export function getPaddockAlias(name: string, header: string | undefined): string {
  const noun = PADDOCK_NOUN_PATTERN.exec(createKeyword(header))?.[0] ?? 'piquete';
  const key = createNameKey(name);
  return key.startsWith(`${noun} `) ? key.slice(noun.length + 1) : `${noun} ${key}`;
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

  /** Of the rows that match `name` or `alias`, prefers `currentId`, and then the exact spelling. */
  resolveName(
    name: string | undefined,
    currentId?: string | null,
    alias?: string,
  ): NamedRow | undefined {
    if (name === undefined) {
      return undefined;
    }
    const rows = compact([name, alias]).flatMap(
      (spelling) => this.rowsByKey.get(this.createKey(spelling)) ?? [],
    );
    if (rows.length > 0) {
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
