import { Reflector } from '@nestjs/core';
import { JwtService } from '@nestjs/jwt';
import { afterEach, describe, expect, it, vi } from 'vitest';

import {
  createApiClient,
  setUpTestServer,
  signInFarmOwner,
  signInNewUser,
} from '@dev/server/__tests__/apiClient.ts';

import { SessionsRepository } from '../../accounts/sessions.repository.ts';
import { AccessGuard } from '../access.guard.ts';
import { FarmAccess } from '../accessRule.ts';
import { AccessTokensService } from '../accessTokens.service.ts';
import { MembershipsRepository } from '../memberships.repository.ts';

const server = setUpTestServer();
const accessTokens = new AccessTokensService(new JwtService({ secret: 'not-the-server-secret' }));

describe('authentication', () => {
  afterEach(() => {
    vi.useRealTimers();
  });

  it.each([
    ['a malformed token', () => 'a.b.c'],
    ['a token signed with another secret', ({ account }) => accessTokens.issueToken(account.id)],
    ['a refresh token', ({ session }) => session.refreshToken],
  ])('refuses %s', async (_title, getToken) => {
    const token = getToken(await signInNewUser(server));

    const response = await createApiClient(server, { Authorization: `Bearer ${token}` }).get(
      '/farms',
    );

    expect(response).toMatchObject({ status: 401, body: { code: 'access_token_invalid' } });
  });

  it('refuses a token after 15 minutes', async () => {
    const { api } = await signInNewUser(server);

    vi.setSystemTime(Date.now() + 15 * 60_000);

    expect(await api.get('/farms')).toMatchObject({
      status: 401,
      body: { code: 'access_token_expired' },
    });
  });
});

describe('declared module permissions', () => {
  class ExampleController {
    @FarmAccess({ view: ['herd'] })
    readHerd() {}

    @FarmAccess({ edit: ['herd'] })
    editHerd() {}

    handleUndeclared() {}
  }

  async function callGuard(role, handlerName) {
    const { farm } = await signInFarmOwner(server);
    const { account: member, session } = await signInNewUser(server);
    const sessionId = new JwtService().decode(session.accessToken).sub;
    await server.addMember(farm.id, member.id, role);
    const request = {
      params: { farmId: farm.id },
      headers: { authorization: `Bearer ${accessTokens.issueToken(sessionId)}` },
    };
    const guard = new AccessGuard(
      new Reflector(),
      server.pool,
      accessTokens,
      new MembershipsRepository(),
      new SessionsRepository(),
    );
    return guard.canActivate({
      getHandler: () => ExampleController.prototype[handlerName],
      switchToHttp: () => ({ getRequest: () => request }),
    });
  }

  it.each([
    ['tech', 'readHerd'],
    ['manager', 'editHerd'],
  ])('allows the %s role to call %s', async (role, handlerName) => {
    expect(await callGuard(role, handlerName)).toBe(true);
  });

  it.each([
    ['finance', 'readHerd'],
    ['tech', 'editHerd'],
  ])('forbids the %s role to call %s', async (role, handlerName) => {
    await expect(callGuard(role, handlerName)).rejects.toMatchObject({
      status: 403,
      body: { code: 'forbidden' },
    });
  });

  it('refuses a handler that declares no rule', async () => {
    await expect(callGuard('manager', 'handleUndeclared')).rejects.toThrow(
      'declares no access rule',
    );
  });
});
