import { once } from 'node:events';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { afterAll, describe, expect, it } from 'vitest';

import {
  createApiClient,
  setUpTestServer,
  signInFarmOwner,
} from '@dev/server/__tests__/apiClient.ts';
import { postInvite, postSignUp } from '@dev/server/__tests__/invites.ts';

const REFUSED_ADDRESS = 'refused@aboio.test';

const receivedMails = [];
const smtpServer = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  onRcptTo: ({ address }, _session, callback) =>
    callback(address === REFUSED_ADDRESS ? new Error('Unknown mailbox') : null),
  async onData(stream, _session, callback) {
    receivedMails.push(await simpleParser(stream));
    callback();
  },
});
await once(smtpServer.listen(0, '127.0.0.1'), 'listening');

afterAll(() => new Promise((resolve) => smtpServer.close(resolve)));

describe('with an SMTP server', () => {
  const server = setUpTestServer({
    smtp: {
      url: `smtp://127.0.0.1:${smtpServer.server.address().port}`,
      senderAddress: 'convites@aboio.test',
    },
  });

  it('delivers the invite with its code', async () => {
    const { api, farm } = await signInFarmOwner(server);

    const { body } = await postInvite(api, farm.id, { email: 'vaqueiro@aboio.test' });

    expect(body.mailDelivery).toBe('sent');
    expect(receivedMails.at(-1)).toMatchObject({
      from: { value: [{ name: 'Aboio', address: 'convites@aboio.test' }] },
      to: { text: 'vaqueiro@aboio.test' },
      text: expect.stringContaining(body.code),
    });
  });

  it("keeps a farm's name inside the subject header", async () => {
    const { api, farm } = await signInFarmOwner(server);
    await api.patch(`/farms/${farm.id}`, { name: 'São João\r\nCc: outro@aboio.test' });

    await postInvite(api, farm.id);

    expect(receivedMails.at(-1).subject).toBe(
      'Convite para São João Cc: outro@aboio.test no Aboio',
    );
  });

  it('returns a usable code when the recipient is refused', async () => {
    const { api, farm } = await signInFarmOwner(server);

    const { body } = await postInvite(api, farm.id, { email: REFUSED_ADDRESS });

    expect(body.mailDelivery).toBe('failed');
    expect((await postSignUp(server, body.code)).status).toBe(201);
  });
});

describe('without SMTP_URL', () => {
  const server = setUpTestServer({ hasMailer: false });

  it('returns a usable code to share', async () => {
    const { api, farm } = await signInFarmOwner(server);

    const { body } = await postInvite(api, farm.id);

    expect(body.mailDelivery).toBe('unavailable');
    expect((await postSignUp(server, body.code)).status).toBe(201);
  });

  it('says that it cannot mail a reset code', async () => {
    const response = await createApiClient(server).post('/auth/send-reset-code', {
      email: 'dono@aboio.test',
    });

    expect(response).toMatchObject({ status: 409, body: { code: 'mail_unavailable' } });
  });
});
