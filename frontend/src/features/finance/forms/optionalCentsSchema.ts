import { nonNegativeCentsSchema } from '@aboio/domain/finance';

/** For a money field that means zero when left empty. */
export const optionalCentsSchema = nonNegativeCentsSchema
  .nullable()
  .transform((cents) => cents ?? 0);
