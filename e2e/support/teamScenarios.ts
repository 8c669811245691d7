import { DEFAULT_PERMISSIONS } from '@aboio/domain/access';
import { issuedInviteSchema } from '@aboio/domain/members';
import { expect } from '@playwright/test';

import type { TestAccount } from '@dev/server/testAccounts.ts';
import { signInToApi } from '@dev/testing/apiSession.ts';

import type { Device } from './Device.ts';
import { API_URL } from './environment.ts';

export async function openMoreItem(device: Device, label: string) {
  await device.openTab('Mais');
  await device.tap(label);
}

export async function createInviteCode(inviter: TestAccount, farmId: string, email: string) {
  const { client } = await signInToApi(API_URL, inviter);
  const data = { email, role: 'tech', permissions: DEFAULT_PERMISSIONS.tech };
  const invite = await client.request(
    { method: 'POST', url: `/farms/${farmId}/invites`, data },
    issuedInviteSchema,
  );
  return invite.code;
}

export async function enableBiometrics(device: Device, { password }: TestAccount) {
  await openMoreItem(device, 'Segurança');
  await device.page.getByRole('switch', { name: 'Desbloqueio por biometria' }).click();
  await device.fill('Senha', password);
  await device.tap('Ativar biometria');
  await expect(device.getText('Biometria ativada')).toBeVisible();
}

export async function setSubscriptionState(device: Device, state: 'expire' | 'lock') {
  await device.runControl(`subscription.${state}`);
  await device.runControl('lifecycle.foreground');
}
