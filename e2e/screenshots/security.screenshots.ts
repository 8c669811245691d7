import { hashPassword } from '@backend/accounts/passwords.ts';

import { expect, test } from '../support/fixtures.ts';
import { openMoreItem, setSubscriptionState } from '../support/teamScenarios.ts';

test('security', async ({ device, owner }) => {
  await openMoreItem(device, 'Segurança');
  await device.saveScreenshots('security');

  await device.page.getByRole('switch').click();
  await device.fill('Senha', owner.password);
  await device.saveScreenshots('security-enable');

  await device.tap('Ativar biometria');
  await device.tap('Alterar senha');
  await device.saveScreenshots('security-password');

  await device.fill('Senha atual', owner.password);
  await device.fill('Nova senha', 'senha-nova');
  await device.tap('Alterar senha');
  await expect(device.getText('Senha alterada')).toBeVisible();
  await device.runControl('biometrics.unenroll');
  await device.runControl('lifecycle.foreground');
  await expect(device.getText('Cadastre seu rosto')).toBeVisible();
  await device.saveScreenshots('security-not-enrolled');

  await device.launch();
  await device.saveScreenshots('security-locked');
});

test('password reset', async ({ launchDevice, owner, pool }) => {
  const device = await launchDevice();
  await device.fill('E-mail', owner.email);
  await device.saveScreenshots('reset-sign-in');

  await device.tap('Esqueci a senha');
  await device.saveScreenshots('reset-request');

  await device.tap('Enviar código');
  await device.fill('Código recebido', '12345678');
  await device.saveScreenshots('reset-code');

  await pool.query('UPDATE reset_codes SET code_hash = $2 WHERE user_id = $1', [
    owner.id,
    await hashPassword('12345678'),
  ]);
  await device.fill('Nova senha', 'senha-nova');
  await device.tap('Salvar senha e entrar');
  await device.tap('Mais opções');
  await device.saveScreenshots('farm-picker-menu');
});

test('subscription', async ({ device, owner, pool }) => {
  await openMoreItem(device, 'Assinatura');
  await device.saveScreenshots('subscription-active');

  await pool.query(
    `UPDATE users SET subscription_expires_at = now() + interval '3 days' WHERE id = $1`,
    [owner.id],
  );
  await device.tap('Verificar assinatura');
  await device.tap('Voltar');
  await expect(device.getText('A assinatura vence em 3 dias').last()).toBeVisible();
  await device.saveScreenshots('subscription-expiring');

  await device.tap('A assinatura vence');
  await setSubscriptionState(device, 'expire');
  await expect(device.getText('Venceu em')).toBeVisible();
  await device.saveScreenshots('subscription-read-only');

  await device.tap('Voltar');
  await device.saveScreenshots('subscription-banner');

  await setSubscriptionState(device, 'lock');
  await expect(device.getText('Fazenda bloqueada')).toBeVisible();
  await device.saveScreenshots('subscription-locked');
});
