import { gzipSync } from 'node:zlib';

import { beforeAll, describe, expect, it } from 'vitest';

import { FARM_FIELDS, setUpTestServer, signInFarmOwner } from '@dev/server/__tests__/apiClient.ts';

const GZIP_HEADERS = { 'Content-Encoding': 'gzip' };
const OVERSIZED_BODY = JSON.stringify({ name: 'x'.repeat(9 * 1024 * 1024) });

const BAD_BODIES = [
  ['no body', undefined, {}, 400, 'request_invalid'],
  ['an empty object', '{}', {}, 400, 'request_invalid'],
  ['an array', '[]', {}, 400, 'request_invalid'],
  ['a prototype key', '{"__proto__":{"farmId":1}}', {}, 400, 'request_invalid'],
  ['null', 'null', {}, 400, 'json_malformed'],
  ['truncated JSON', '{"name":', {}, 400, 'json_malformed'],
  ['an unescaped NUL', '{"name":"\0"}', {}, 400, 'json_malformed'],
  ['deep nesting', '['.repeat(40_000) + ']'.repeat(40_000), {}, 400, 'json_too_deep'],
  ['a long array', JSON.stringify(Array(10_001).fill(0)), {}, 400, 'json_too_many_elements'],
  ['Latin-1 bytes', Buffer.from('{"name":"São João"}', 'latin1'), {}, 400, 'utf8_invalid'],
  ['corrupt gzip', '{}', GZIP_HEADERS, 400, 'body_unreadable'],
  ['an oversized body', OVERSIZED_BODY, {}, 413, 'body_too_large'],
  ['gzip that expands too far', gzipSync(OVERSIZED_BODY), GZIP_HEADERS, 413, 'body_too_large'],
  ['plain text', '{}', { 'Content-Type': 'text/plain' }, 415, 'content_type_unsupported'],
  ['a malformed content type', '{}', { 'Content-Type': ';;=' }, 415, 'content_type_unsupported'],
  [
    'another charset',
    '{}',
    { 'Content-Type': 'application/json; charset=latin1' },
    415,
    'charset_unsupported',
  ],
  [
    'an unknown encoding',
    '{}',
    { 'Content-Encoding': 'lzma' },
    415,
    'content_encoding_unsupported',
  ],
];

const server = setUpTestServer();
let owner;

beforeAll(async () => {
  owner = await signInFarmOwner(server);
});

describe.each(['/auth/login', '/auth/refresh', '/auth/logout', '/farms', '/sync/push'])(
  'POST %s',
  (path) => {
    it.each(BAD_BODIES)('refuses %s', async (_title, body, headers, status, code) => {
      const response = await owner.api.send(path, { method: 'POST', body, headers });

      expect(response).toMatchObject({ status, body: { code, message: expect.any(String) } });
    });
  },
);

it('refuses a push of too many arrays before parsing it', async () => {
  const response = await owner.api.send('/sync/push', {
    method: 'POST',
    body: '['.repeat(500_000),
  });

  expect(response).toMatchObject({ status: 400, body: { code: 'json_too_many_elements' } });
});

it.each([
  'farmId=12',
  'epoch=%00',
  'cursor=a&cursor=b',
  `cursor=${'1'.repeat(201)}`,
  'schemaVersion=abc',
  'schemaVersion=-1',
  'schemaVersion=1e30',
])('refuses a pull with %s', async (query) => {
  const response = await owner.api.get(`/sync/pull?farmId=${owner.farm.id}&${query}`);

  expect(response).toMatchObject({ status: 400, body: { code: 'request_invalid' } });
});

it.each(['/unknown', '/%ff', '/sync/push'])('answers 404 to GET %s', async (path) => {
  expect(await owner.api.get(path)).toMatchObject({ status: 404, body: { code: 'not_found' } });
});

it('accepts a compressed body', async () => {
  const body = gzipSync(JSON.stringify(FARM_FIELDS));

  const response = await owner.api.send('/farms', { method: 'POST', body, headers: GZIP_HEADERS });

  expect(response.body).toMatchObject(FARM_FIELDS);
});

describe('X-Protocol-Version', () => {
  function listFarms(version) {
    return owner.api.send('/farms', { headers: { 'X-Protocol-Version': version } });
  }

  it('accepts the current version', async () => {
    expect((await listFarms('1')).status).toBe(200);
  });

  it.each(['0', '999', 'abc'])('refuses version %s', async (version) => {
    expect(await listFarms(version)).toMatchObject({
      status: 426,
      body: { code: 'protocol_unsupported' },
    });
  });
});
