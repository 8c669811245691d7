import { gzipSync } from 'node:zlib';

import { createId } from '@aboio/domain/ids';
import { SYNCED_TABLES } from '@aboio/domain/sync';
import { startTestServer } from '@dev/server/testServer.ts';
import {
  addPhotoServices,
  createDraftWithImages,
  createJpeg,
} from '@dev/testing/readingFixtures.ts';
import fc from 'fast-check';
import { afterAll, expect, it } from 'vitest';
import { z } from 'zod';

import { submitReadingDraft } from '@/features/readings/services/submitReadingDraft';

import { createServerFarm } from '../serverFarm.ts';
import { getFuzzOptions } from './fuzzOptions.ts';
import { createMutatedBytes, createSchemaArbitrary } from './fuzzInputs.ts';

const server = await startTestServer({ trustedProxyCount: 1 });
afterAll(server.stop);
const document = await (await fetch(`${server.url}/openapi.json`)).json();
const endpoints = Object.entries(document.paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, operation]) => [method.toUpperCase(), path, operation]),
);

const owner = await createServerFarm(server);
let requestCount = 0;

/** Each request claims another client address, so that the rate limits do not answer first. */
async function sendRequest(method, path, body, headers = {}) {
  requestCount += 1;
  const response = await fetch(server.url + path, {
    method,
    body,
    headers: {
      Authorization: `Bearer ${owner.session.accessToken}`,
      'Content-Type': 'application/json',
      'X-Forwarded-For': `192.0.2.${requestCount % 250}`,
      ...headers,
    },
  });
  await response.arrayBuffer();
  return response.status;
}

function buildPath(template, parameters, values) {
  const encodeValue = (value) =>
    encodeURIComponent(
      (typeof value === 'string' ? value : String(JSON.stringify(value))).toWellFormed(),
    );
  const query = parameters
    .filter((parameter) => parameter.in === 'query' && values[parameter.name] !== undefined)
    .map(({ name }) => `${name}=${encodeValue(values[name])}`);
  return `${template.replaceAll(/{(\w+)}/g, (_match, name) => encodeValue(values[name]))}?${query.join('&')}`;
}

it.each(endpoints)('%s %s answers no 500', async (method, path, { parameters, requestBody }) => {
  const context = { document, farmId: owner.farm.id, ids: [owner.account.id] };
  const bodySchema = requestBody?.content['application/json']?.schema;
  const parameterValues = createSchemaArbitrary(context, {
    type: 'object',
    properties: Object.fromEntries(parameters.map(({ name, schema }) => [name, schema])),
    required: parameters.filter(({ required }) => required).map(({ name }) => name),
  });
  const bodies = bodySchema ? createSchemaArbitrary(context, bodySchema) : fc.constant(undefined);

  await fc.assert(
    fc.asyncProperty(parameterValues, bodies, async (values, body) => {
      const status = await sendRequest(
        method,
        buildPath(path, parameters, values ?? {}),
        JSON.stringify(body),
      );
      expect(status).toBeLessThan(500);
    }),
    getFuzzOptions(8),
  );
});

it('accepts only ops whose rows a new phone can store', async () => {
  const { phone, farm, session } = owner;
  const idsByTable = Object.fromEntries(
    SYNCED_TABLES.map(({ name }) => [name, [createId(), createId()]]),
  );

  for (const table of SYNCED_TABLES) {
    const context = {
      idsByField: (field) => table.references?.[field]?.flatMap((name) => idsByTable[name]),
    };
    const schema = z.toJSONSchema(table.fields, { io: 'input' });
    const operations = fc.record({
      id: fc.uuid(),
      operationGroupId: fc.uuid(),
      sequence: fc.maxSafeNat(),
      table: fc.constant(table.name),
      rowId: fc.oneof(fc.constantFrom(...idsByTable[table.name]), fc.uuid()),
      op: fc.constantFrom('upsert', 'upsert', 'restore', 'delete'),
      payload: createSchemaArbitrary(context, schema).map((payload) => ({ ...payload })),
      baseVersion: fc.option(fc.maxSafeNat(), { freq: 2 }),
      updatedAt: fc.constantFrom(
        '0000-01-01T00:00:00.000Z',
        '2027-03-15T15:00:00.000Z',
        '9999-12-31T23:59:59.999Z',
      ),
    });
    await fc.assert(
      fc.asyncProperty(fc.array(fc.noBias(operations), { minLength: 25 }), async (operations) => {
        const request = {
          farmId: farm.id,
          deviceId: createId(),
          deviceTime: operations[0].updatedAt,
          operations,
        };
        expect(await sendRequest('POST', '/sync/push', JSON.stringify(request))).toBeLessThan(500);
      }),
      getFuzzOptions(1),
    );
  }

  await expect(phone.sync()).resolves.toBeUndefined();
  await expect((await session.openPhone(farm)).sync()).resolves.toBeUndefined();
  expect(await owner.countServerRows('animals')).toBeGreaterThan(0);
});

it('answers no 500 to a damaged photo upload', async () => {
  const phone = addPhotoServices(owner.phone, owner.session.client);
  const draft = await createDraftWithImages(phone, [createJpeg(1)]);
  await submitReadingDraft(phone, draft);
  await owner.phone.sync();
  const path = `/media?farmId=${phone.farmId}&photoId=${draft.values.photoIds[0]}`;
  const upload = Buffer.concat([
    Buffer.from('--b\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n'),
    createJpeg(1),
    Buffer.from('\r\n--b--\r\n'),
  ]);

  await fc.assert(
    fc.asyncProperty(createMutatedBytes(upload), async (body) => {
      const headers = { 'Content-Type': 'multipart/form-data; boundary=b' };
      expect(await sendRequest('POST', path, body, headers)).toBeLessThan(500);
    }),
    getFuzzOptions(30),
  );
});

it.each(['/sync/push', '/auth/login'])(
  'refuses at %s a 4 MB body that expands to 4 GB',
  async (path) => {
    const member = gzipSync(Buffer.alloc(2 ** 20, ' '));
    const body = Buffer.concat(Array(4096).fill(member));

    expect(await sendRequest('POST', path, body, { 'Content-Encoding': 'gzip' })).toBe(413);
  },
);
