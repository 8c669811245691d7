import type { RuleErrorParameters } from '../errors/index.ts';

export type RowErrorCode =
  | 'age_invalid'
  | 'animal_left_herd'
  | 'animal_unknown'
  | 'category_missing'
  | 'category_sex_mismatch'
  | 'category_unknown'
  | 'date_in_future'
  | 'date_invalid'
  | 'date_missing'
  | 'eid_duplicate'
  | 'eid_in_use'
  | 'eid_invalid'
  | 'extra_cells'
  | 'formula_error'
  | 'number_truncated'
  | 'row_is_comment'
  | 'sex_unknown'
  | 'sisbov_invalid'
  | 'status_conflict'
  | 'status_unknown'
  | 'tag_ambiguous'
  | 'tag_duplicate'
  | 'tag_is_date'
  | 'tag_missing'
  | 'tag_reformatted'
  | 'tag_retired'
  | 'text_invalid'
  | 'text_too_long'
  | 'weighing_before_birth'
  | 'weight_invalid'
  | 'weight_missing'
  | 'weight_out_of_range';

/** Rejects one row. A `RuleError` refuses the whole file. */
export class RowError extends Error {
  readonly code: RowErrorCode;
  readonly parameters: RuleErrorParameters;

  constructor(code: RowErrorCode, parameters: RuleErrorParameters = {}) {
    super(`The row was rejected with code ${code}`);
    this.name = 'RowError';
    this.code = code;
    this.parameters = parameters;
  }
}

export interface RejectedRow {
  outcome: 'rejected';
  lineNumber: number;
  /** Empty when the row has none. */
  tag: string;
  errorCode: RowErrorCode;
  parameters: RuleErrorParameters;
}

export function catchRowError<Result>(
  { lineNumber, tag = '' }: { lineNumber: number; tag?: string },
  processRow: () => Result,
): Result | RejectedRow {
  try {
    return processRow();
  } catch (error) {
    if (!(error instanceof RowError)) {
      throw error;
    }
    const { code: errorCode, parameters } = error;
    return { outcome: 'rejected', lineNumber, tag, errorCode, parameters };
  }
}
