import { beforeAll, expect, it } from 'vitest';

import { createApiClient, setUpTestServer } from '@dev/server/__tests__/apiClient.ts';

const server = setUpTestServer();
let paths;

beforeAll(async () => {
  paths = (await createApiClient(server).get('/openapi.json')).body.paths;
});

function listRequiredProperties({ content }) {
  return content['application/json'].schema.required;
}

it('describes a request body from its schema', () => {
  expect(listRequiredProperties(paths['/auth/login'].post.requestBody)).toEqual([
    'email',
    'password',
  ]);
});

it('describes query parameters from their schema', () => {
  expect(paths['/sync/pull'].get.parameters).toContainEqual(
    expect.objectContaining({ name: 'farmId', in: 'query', required: true }),
  );
});

it('describes a response from its schema', () => {
  expect(listRequiredProperties(paths['/sync/push'].post.responses[200])).toContain('results');
});

it('describes the error body', () => {
  expect(listRequiredProperties(paths['/farms'].get.responses.default)).toEqual([
    'code',
    'message',
  ]);
});
