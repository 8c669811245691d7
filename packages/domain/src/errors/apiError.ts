import { z } from 'zod';

/** The body of every 4xx and 5xx response. */
export const apiErrorSchema = z.object({
  code: z.string(),
  message: z.string(),
  farmId: z.string().optional(),
  revokedAt: z.string().optional(),
});
export type ApiErrorBody = z.infer<typeof apiErrorSchema>;

/** A response that the API itself produced, as opposed to a proxy or a captive portal. */
export class ApiError extends Error {
  readonly status: number;
  readonly body: ApiErrorBody;

  constructor(status: number, body: ApiErrorBody) {
    super(`HTTP ${status} ${body.code}: ${body.message}`);
    this.name = 'ApiError';
    this.status = status;
    this.body = body;
  }
}
