import { ApiError } from '@aboio/domain/errors';
import { z } from 'zod';

type Issues = Parameters<typeof z.prettifyError>[0]['issues'];

const MAX_REPORTED_ISSUE_COUNT = 5;

export function createValidationError(issues: Issues): ApiError {
  return new ApiError(400, {
    code: 'request_invalid',
    message: z.prettifyError({ issues: issues.slice(0, MAX_REPORTED_ISSUE_COUNT) }),
  });
}

export function parseRequest<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw createValidationError(result.error.issues);
  }
  return result.data;
}
