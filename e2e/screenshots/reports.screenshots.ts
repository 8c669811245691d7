import { kebabCase } from 'es-toolkit';

import { getFarmToday } from '@/database/farms';
import { registerAnimalBatch } from '@/features/herd/services/registerAnimalBatch';
import { REPORT_DEFINITIONS } from '@/features/reports/definitions';
import { createLotLink, insertEntry } from '@dev/testing/financeFixtures.ts';
import { insertAnimal, insertLot, insertWeighing } from '@dev/testing/herdFixtures.ts';

import type { Device } from '../support/Device.ts';
import { saveScreenshotsWithText } from '../support/devices.ts';
import { SMALL_PHONE_VIEWPORT } from '../support/environment.ts';
import { test } from '../support/fixtures.ts';
import { openReport } from '../support/reports.ts';
import { saveQueryStates } from '../support/screenshots.ts';

async function scrollToTable(device: Device) {
  await device.page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await device.page
    .getByRole('button', { name: 'Inverter a ordem' })
    .evaluate((button) => button.scrollIntoView());
}

test('reports of the demo farm', async ({ openDemoDevice }) => {
  test.slow();
  const device = await openDemoDevice();
  await device.goOffline();
  await device.openTab('Relatórios');
  await saveScreenshotsWithText(device, 'report-catalog', 'UA/ha');

  for (const { id, texts } of REPORT_DEFINITIONS) {
    await openReport(device, texts.title);
    await saveScreenshotsWithText(device, `report-${kebabCase(id)}`, 'Exportar PDF');
    await scrollToTable(device);
    await device.saveScreenshots(`report-${kebabCase(id)}-table`);
    await device.tap('Voltar');
  }

  await openReport(device, 'Fluxo de caixa');
  await device.select('Período', 'Próximos 90 dias');
  await scrollToTable(device);
  await device.page
    .getByRole('button', { name: /A pagar/ })
    .first()
    .click();
  await saveScreenshotsWithText(device, 'report-cash-flow-entries', 'Receitas e despesas');
});

test('report states and sheets', async ({ nodePhone, openDevice }) => {
  const lotId = await insertLot(nodePhone, { name: 'Novilhas de reposição da sede' });
  const dueDate = await getFarmToday(nodePhone);
  const animalId = await insertAnimal(nodePhone, { tag: 'BBG 0834/25', lotId, entryDate: dueDate });
  await insertWeighing(nodePhone, animalId, dueDate, 1020.5);
  await insertEntry(nodePhone, { amountCents: 1_234_567_890, dueDate, ...createLotLink(lotId) });
  await nodePhone.sync();
  const device = await openDevice();

  await openReport(device, 'Rentabilidade por lote');
  await saveScreenshotsWithText(device, 'reports-large-amount', 'Exportar PDF');
  for (const [button, name, text] of [
    ['Como é calculado', 'reports-method', 'contas a receber'],
    ['Exportar PDF', 'reports-export', 'Para o Excel'],
    ['Período', 'reports-periods', 'Mês passado'],
  ]) {
    await device.tap(button);
    await saveScreenshotsWithText(device, name, text);
    await device.confirm('Fechar');
  }
  await device.tap('Período');
  await device.confirm('Escolher datas');
  await device.pickDate('Até', '2020-01-01');
  await device.confirm('Aplicar');
  await saveScreenshotsWithText(device, 'reports-custom-period', 'A data final');
  await device.confirm('Fechar');
  await scrollToTable(device);
  await device.saveScreenshots('reports-large-amount-table');
  await saveQueryStates(device, 'reports-sources', () => device.tap('Ver o lançamento'));
  await saveScreenshotsWithText(device, 'reports-sources', 'Receitas e despesas');
  await device.tap('Voltar');
  await device.tap('Voltar');

  await openReport(device, 'Inventário do rebanho');
  await scrollToTable(device);
  await device.saveScreenshots('reports-long-tag');
  await device.select('Categoria', 'Vaca');
  await saveScreenshotsWithText(device, 'reports-no-results', 'Limpar filtros');
  await device.tap('Voltar');

  await openReport(device, 'Projeção de abate');
  await device.tap('Alvo');
  await saveScreenshotsWithText(device, 'reports-target-weight', 'Peso vivo');
  await device.confirm('Aplicar');
  await device.tap('Voltar');

  await device.page.getByRole('searchbox', { name: 'Buscar relatório' }).fill('trator');
  await saveScreenshotsWithText(device, 'reports-catalog-no-results', 'Nada encontrado');

  await openReport(device, 'Nascimentos');
  await saveScreenshotsWithText(device, 'reports-empty', 'Nada neste período');
  await saveQueryStates(device, 'reports', () => device.select('Período', 'Mês passado'));
});

test('a report above the row limit of the PDF', async ({ nodePhone, openDevice }) => {
  for (const firstTag of ['1', '501', '1001', '1501', '2001']) {
    await registerAnimalBatch(nodePhone, { firstTag, headCount: 500, sex: 'M', category: 'boi' });
  }
  await nodePhone.sync();
  const device = await openDevice();

  await openReport(device, 'Inventário do rebanho');
  await device.tap('Exportar PDF');
  await device.tap('PDF');
  await saveScreenshotsWithText(device, 'reports-pdf-limit', 'Grande demais para PDF');
});
