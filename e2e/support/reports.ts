import type { Device } from './Device.ts';

export async function openReport(device: Device, title: string) {
  await device.openTab('Relatórios');
  await device.page.getByRole('searchbox', { name: 'Buscar relatório' }).fill(title);
  await device.tap(title);
  await device.page.getByRole('button', { name: 'Como é calculado' }).waitFor();
}
