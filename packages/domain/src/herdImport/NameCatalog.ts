import { compact, memoize } from 'es-toolkit';

import { createNameKey } from '../herd/index.ts';
import { createId } from '../ids/index.ts';
import type { NamedRow } from './plan.ts';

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
