import type { z } from 'zod';

/** A failure that the operator can fix. An entry point prints its message with no stack. */
export class OperatorError extends Error {}

/** The error names each invalid key and never its value, which may be a secret. */
export function parseOperatorInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (!result.success) {
    const problems = result.error.issues.map(({ path, message }) => [...path, message].join(': '));
    throw new OperatorError(problems.join('; '));
  }
  return result.data;
}
