import { expect, test } from '../support/fixtures.ts';
import { createInviteCode, openMoreItem } from '../support/teamScenarios.ts';

test('team', async ({ device, createMember, pool }) => {
  await openMoreItem(device, 'Membros');
  await expect(device.getText('Traga sua equipe')).toBeVisible();
  await device.saveScreenshots('team-empty');

  const manager = await createMember('manager');
  await createMember('field');
  await pool.query(
    `UPDATE memberships SET last_synced_at = now() - interval '3 days' WHERE user_id = $1`,
    [manager.id],
  );
  await device.tap('Convidar');
  await device.fill('E-mail', 'vaqueiro@aboio.test');
  await device.saveScreenshots('team-invite');

  await device.goOffline();
  await device.tap('Criar convite');
  await expect(device.page.getByRole('alert')).toBeVisible();
  await device.saveScreenshots('team-invite-offline');

  await device.goOnline();
  await device.tap('Criar convite');
  await expect(device.getText('Convite criado')).toBeVisible();
  await device.saveScreenshots('team-invite-issued');

  await device.tap('Concluir');
  await device.saveScreenshots('team');

  await device.tap('Vaqueiro vaqueiro@aboio.test');
  await device.saveScreenshots('team-invite-actions');

  await device.tap('Reenviar convite');
  await device.tap('Concluir');
  await device.tap('Dono da Fazenda');
  await device.saveScreenshots('team-owner');

  await device.tap('Voltar');
  await device.tap('Gerente');
  await device.saveScreenshots('team-member');

  await device.tap('Remover da fazenda');
  await expect(device.page.getByRole('dialog')).toBeVisible();
  await device.saveScreenshots('team-member-removal');

  await device.confirm('Cancelar');
  await device.goOffline();
  await device.launch();
  await openMoreItem(device, 'Membros');
  await expect(device.getText('Você está sem internet')).toBeVisible();
  await device.saveScreenshots('team-offline');

  await device.goOnline();
  await device.page.route('**/members', () => {});
  await device.launch();
  await openMoreItem(device, 'Membros');
  await expect(device.page.getByRole('progressbar', { name: 'Carregando' })).toBeVisible();
  await device.saveScreenshots('team-loading');
});

test('expired invite', async ({ device, owner, farm, pool }) => {
  await createInviteCode(owner, farm.id, 'tecnico@aboio.test');
  await pool.query(`UPDATE invites SET expires_at = now() - interval '1 day' WHERE farm_id = $1`, [
    farm.id,
  ]);

  await openMoreItem(device, 'Membros');
  await expect(device.getText('Vencido')).toBeVisible();
  await device.saveScreenshots('team-invite-expired');
});

test('removed member', async ({ createMember, openDevice, pool }) => {
  const member = await createMember('manager');
  const device = await openDevice(member);
  await pool.query(`UPDATE memberships SET status = 'revoked' WHERE user_id = $1`, [member.id]);

  await device.runControl('lifecycle.foreground');
  await expect(device.getText('Peça um convite')).toBeVisible();
  await device.saveScreenshots('farm-picker-removed');
});

test('joining', async ({ launchDevice, owner, farm }) => {
  const device = await launchDevice();
  await device.tap('Tenho um convite');
  await device.fill('Código do convite', 'AAAA-AAAA-AAAA');
  await device.tap('Continuar');
  await expect(device.getText('Código incorreto')).toBeVisible();
  await device.saveScreenshots('join-invalid');

  await device.fill(
    'Código do convite',
    await createInviteCode(owner, farm.id, 'tecnico@aboio.test'),
  );
  await device.tap('Continuar');
  await expect(device.getText('Convite de')).toBeVisible();
  await device.saveScreenshots('join-new-account');

  await device.openTab('Já tenho conta');
  await device.saveScreenshots('join-existing-account');
});
