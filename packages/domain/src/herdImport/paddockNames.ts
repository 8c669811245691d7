import { capitalize } from 'es-toolkit';

import { createNameKey, qualifyNumericName } from '../herd/index.ts';
import { type Cell, createKeyword, formatCell } from './sheet.ts';
import { parseName } from './valueCells.ts';

const NOUN_PATTERN = /\b(pasto|curral|invernada|potrei?ro|corral|baia|manga)\b/;
/** The app shows it before a numeric name, so it is not stored. */
const DEFAULT_NOUN = 'piquete';

export interface PaddockName {
  name: string;
  /** The name without its noun, or with it: the farm may have the paddock under either. */
  alias?: string;
}

/** Under the header `Pasto`, the cell `3` is `Pasto 3`, and never `Curral 3` or `Piquete 3`. */
export function parsePaddockName(cell: Cell, header: string | undefined): PaddockName {
  const noun = NOUN_PATTERN.exec(createKeyword(header))?.[0];
  const name = parseName(noun ? qualifyNumericName(capitalize(noun), formatCell(cell)) : cell);
  const prefix = `${noun ?? DEFAULT_NOUN} `;
  const key = createNameKey(name);
  return { name, alias: key.startsWith(prefix) ? key.slice(prefix.length) : prefix + key };
}
