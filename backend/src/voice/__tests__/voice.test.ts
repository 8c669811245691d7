import { beforeAll, describe, expect, it } from 'vitest';

import {
  createApiClient,
  setUpTestServer,
  signInNewUser,
} from '@dev/server/__tests__/apiClient.ts';

const server = setUpTestServer();

describe('POST /voice/interpret', () => {
  let api;
  beforeAll(async () => {
    ({ api } = await signInNewUser(server));
  });

  it('returns the action of a command', async () => {
    const { status, body } = await api.post('/voice/interpret', {
      text: 'pesar brinco 12 com 380 quilos',
    });

    expect({ status, body }).toEqual({
      status: 200,
      body: { action: 'weigh', tag: '12', weightKg: 380 },
    });
  });

  it('returns names as the request spells them', async () => {
    const { body } = await api.post('/voice/interpret', {
      text: 'leva a engorda um pra manga quatro',
      lotNames: ['Engorda 1'],
      paddockNames: ['Pasto 14', 'Pasto 4'],
    });

    expect(body).toEqual({ action: 'move', lotName: 'Engorda 1', toPaddockName: 'Pasto 4' });
  });

  it('corrects the pending action', async () => {
    const pendingAction = { action: 'weigh', tag: '1234', weightKg: 412 };

    const { body } = await api.post('/voice/interpret', { text: 'não, 421', pendingAction });

    expect(body).toEqual({ action: 'weigh', tag: '1234', weightKg: 421 });
  });

  it('requires an access token', async () => {
    const { status } = await createApiClient(server).post('/voice/interpret', { text: 'pesar' });

    expect(status).toBe(401);
  });

  it.each([
    ['no text', {}],
    ['empty text', { text: '' }],
    ['blank text', { text: '   ' }],
    ['501 characters', { text: 'a'.repeat(501) }],
    ['1001 names', { text: 'pesar', lotNames: Array(1001).fill('Cria') }],
    ['an unsupported pending action', { text: '421', pendingAction: { action: 'sell' } }],
  ])('rejects %s', async (_description, request) => {
    const { status } = await api.post('/voice/interpret', request);

    expect(status).toBe(400);
  });
});
