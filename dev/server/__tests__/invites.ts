import { randomUUID } from 'node:crypto';

import { DEFAULT_PERMISSIONS } from '@aboio/domain/access';

import { createApiClient } from './apiClient.ts';

export const INVITED_PASSWORD = 'senha-do-convidado';
export const TEAM_MANAGER_PERMISSIONS = { ...DEFAULT_PERMISSIONS.manager, members: 'edit' };

export function buildGrant(role) {
  return { role, permissions: DEFAULT_PERMISSIONS[role] };
}

export function postInvite(api, farmId, overrides = {}) {
  const request = { email: `${randomUUID()}@aboio.test`, ...buildGrant('field'), ...overrides };
  return api.post(`/farms/${farmId}/invites`, request);
}

export function postSignUp(server, code) {
  const request = { code, name: 'Vaqueiro', password: INVITED_PASSWORD };
  return createApiClient(server).post('/invites/sign-up', request);
}
