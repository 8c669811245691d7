import { createInterface } from 'node:readline';

import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH, newPasswordSchema } from '@aboio/domain/auth';

import { OperatorError } from '../process/operatorError.ts';

/** Reads the first line of `input`. An argument would show in the process list and shell history. */
export async function readPassword(input: NodeJS.ReadableStream): Promise<string> {
  const lines = createInterface({ input });
  const firstLine = await lines[Symbol.asyncIterator]().next();
  lines.close();

  const result = newPasswordSchema.safeParse(firstLine.value);
  if (!result.success) {
    throw new OperatorError(
      `The password on standard input must have ${MIN_PASSWORD_LENGTH} to ${MAX_PASSWORD_LENGTH} characters`,
    );
  }
  return result.data;
}
