import { ApiError, apiErrorSchema } from '@aboio/domain/errors';
import { PROTOCOL_VERSION, PROTOCOL_VERSION_HEADER } from '@aboio/domain/sync';
import axios, { type AxiosInstance, type AxiosRequestConfig, isAxiosError } from 'axios';
import type { z } from 'zod';

import { ConnectionError } from './errors';

const DEFAULT_TIMEOUT_MS = 20_000;

export type ApiRequest = Pick<
  AxiosRequestConfig<unknown>,
  'method' | 'url' | 'params' | 'data' | 'timeout' | 'responseType' | 'signal'
> & {
  headers?: Record<string, string>;
};

export interface ApiClient {
  /** Rejects with an `ApiError` when the API refuses, and a `ConnectionError` with no response. */
  request: <Body>(request: ApiRequest, responseSchema: z.ZodType<Body>) => Promise<Body>;
}

/** Calls the API with no credentials. */
export class HttpClient implements ApiClient {
  private readonly axios: AxiosInstance;

  constructor(baseUrl: string) {
    this.axios = axios.create({
      baseURL: baseUrl,
      timeout: DEFAULT_TIMEOUT_MS,
      headers: { [PROTOCOL_VERSION_HEADER]: String(PROTOCOL_VERSION) },
    });
  }

  async request<Body>(request: ApiRequest, responseSchema: z.ZodType<Body>): Promise<Body> {
    const response = await this.axios.request<unknown>(request).catch((error: unknown) => {
      throw convertAxiosError(error);
    });
    const body = responseSchema.safeParse(response.data);
    if (!body.success) {
      throw new ConnectionError(`the body from ${request.url} does not match its schema`);
    }
    return body.data;
  }
}

function convertAxiosError(error: unknown): unknown {
  if (!isAxiosError(error)) {
    return error;
  }
  const body = apiErrorSchema.safeParse(error.response?.data);
  if (error.response && body.success) {
    return new ApiError(error.response.status, body.data);
  }
  if (error.response?.status === 413) {
    // A proxy's size limit. Repeating the same body would never succeed.
    return new ApiError(413, { code: 'body_too_large', message: error.message });
  }
  return new ConnectionError(error.message);
}
