/**
 * What a column's values are: `text` any string (tags and EIDs too), `number` a number, `date` a
 * `YYYY-MM-DD` calendar date, `currency` integer cents, `percent` a fraction (0.21 is 21%).
 */
export type OutputColumnType = 'text' | 'number' | 'date' | 'currency' | 'percent';

export interface OutputColumn {
  header: string;
  type: OutputColumnType;
  /** Decimals shown for `number` and `percent`. XLSX cells keep the full value. */
  decimalCount?: number;
}

/** Null is an empty cell. A string that does not fit its column, such as "Total", stays text. */
export type OutputValue = string | number | null;

export interface OutputSheet {
  name: string;
  /** Lines of text above the header row, such as a report's title and filters. */
  titleLines?: string[];
  columns: OutputColumn[];
  rows: OutputValue[][];
}
