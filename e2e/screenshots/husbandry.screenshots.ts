import { insertAnimal } from '@dev/testing/herdFixtures.ts';

import type { Device } from '../support/Device.ts';
import { test } from '../support/fixtures.ts';
import { openAnimal } from '../support/herdSteps.ts';
import { openReport } from '../support/reports.ts';

async function captureScreen(device: Device, expectedText: string | RegExp, name: string) {
  await device.getText(expectedText).first().waitFor();
  await device.saveScreenshots(name);
}

async function captureSection(device: Device, text: string, name: string) {
  await device.getText(text).evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await device.saveScreenshots(name);
}

async function captureReport(device: Device, title: string, chartTitle: string, name: string) {
  await openReport(device, title);
  await captureScreen(device, chartTitle, name);
  await device.page.mouse.move(180, 400);
  await device.page.mouse.wheel(0, 600);
  await device.saveScreenshots(`${name}-end`);
  await device.tap('Voltar');
}

test('breeding and milk', async ({ openDemoDevice }) => {
  const device = await openDemoDevice('tech', 'Sítio Três Ipês');
  await device.goOffline();
  await openAnimal(device, '101');
  await captureSection(device, 'Último parto', 'breeding-animal');
  await captureSection(device, 'Anotar ordenha', 'milk-animal');
  await device.tap('Inseminação');
  await captureScreen(device, 'Touro ou sêmen', 'breeding-event');
  await device.tap('Voltar');
  await device.tap('Anotar ordenha');
  await device.fill('Litros', '12,5');
  await device.confirm('Salvar e próxima');
  await device.page.getByRole('dialog', { name: 'Brinco 102' }).waitFor();
  await device.fill('Litros', '8');
  await device.confirm('Salvar e próxima');
  await captureScreen(device, 'Descartar leite até', 'milk-entry');
  await device.confirm('Fechar');
  await device.saveScreenshots('milk-list');
  await device.tap('Total do tanque');
  await device.fill('Litros', '412');
  await device.saveScreenshots('milk-tank');
  await device.launch();
  await captureReport(device, 'Partos previstos', 'Partos por mês', 'breeding-report-calvings');
  await captureReport(device, 'Leite por dia', 'Litros por dia', 'milk-report-days');
  await captureReport(device, 'Leite por vaca', 'Vacas medidas', 'milk-report-cows');
  await device.openTab('Campo');
  await device.tap('Reprodução');
  await captureScreen(device, '24 matrizes', 'breeding-list');
  await device.tap('Toque');
  await device.page.getByRole('radio', { name: 'Prenha' }).first().click();
  await device.page.getByRole('radio', { name: 'Vazia' }).nth(2).click();
  await captureScreen(device, '50%', 'breeding-check');
  await device.tap('Voltar');
  await device.tap('Registrar');
  await device.choose('Toque');
  await device.tap('Salvar');
  await captureScreen(device, 'Marque se está prenha', 'breeding-form-errors');
  await device.choose('Parto');
  await captureScreen(device, 'Brinco da cria', 'breeding-form-calving');
  await device.tap('Mãe');
  await device.tap('Brinco 101');
  await device.choose('Fêmea');
  await device.fill('Brinco da cria', '102');
  await device.tap('Salvar');
  await captureSection(device, 'já está em outro animal', 'breeding-form-duplicate-tag');
});

test('health', async ({ openDemoDevice }) => {
  const device = await openDemoDevice('tech');
  await device.openTab('Campo');
  await captureSection(device, 'Vacina de clostridioses', 'health-field');
  await device.tap('Vacina de clostridioses');
  await captureScreen(device, 'Dose marcada', 'health-due-dose');
  await device.tap('Voltar');
  await device.tap('Sanidade');
  await captureScreen(device, 'Doses pendentes', 'health-history');
  await device.tap('Vacinar ou tratar');
  await device.select('Lote', 'Recria 1');
  await device.select('Produto', 'Ivermectina 1%');
  await captureScreen(device, 'Não abater até', 'health-form');
  await device.tap('Voltar');
  await device.confirm('Descartar');
  await device.tap('Oxitetraciclina');
  await captureScreen(device, 'Podridão de casco', 'health-treatment');
  await device.page
    .getByRole('button', { name: /^Brinco/ })
    .first()
    .click();
  await captureScreen(device, 'Em carência', 'health-animal');
  await device.tap('Voltar');
  await device.getText('Podridão de casco').waitFor();
  await device.tap('Voltar');
  await device.openTab('Carência');
  await captureScreen(device, 'animais em carência', 'health-withdrawals');
  await device.openTab('Produtos');
  await captureScreen(device, 'Abate: 35 dias', 'health-products');
  await device.tap('Voltar');
  await captureReport(
    device,
    'Vacinas e tratamentos',
    'Doses por produto',
    'health-report-treatments',
  );
  await captureReport(
    device,
    'Animais em carência',
    'Em carência por lote',
    'health-report-withdrawals',
  );
  await captureReport(device, 'Taxa de prenhez', 'Prenhez por lote', 'breeding-report-rate');
});

test('a farm with no health or breeding record', async ({ nodePhone, openDevice }) => {
  await insertAnimal(nodePhone, { tag: '12', entryDate: '2025-01-01' });
  await nodePhone.sync();
  const device = await openDevice();
  await device.openTab('Campo');
  await device.tap('Reprodução');
  await captureScreen(device, 'Cadastre vacas', 'breeding-empty');
  await device.tap('Voltar');
  await device.tap('Sanidade');
  await captureScreen(device, 'Nenhuma aplicação', 'health-empty');
  await device.runControl('database.failReads');
  await device.openTab('Carência');
  await captureScreen(device, 'Tentar de novo', 'health-error');
  await device.runControl('database.restore');
  await device.tap('Tentar de novo');
  await captureScreen(device, 'Nenhum animal em carência', 'health-withdrawals-empty');
  await device.tap('Voltar');
  await device.tap('Iniciar');
  await device.tap('Começar');
  await device.tap('Vacinar ou tratar');
  await device.tap('Produto');
  await device.tap('Novo produto');
  await device.fill('Nome', 'Ivermectina 1%');
  await device.choose('Vermífugo');
  await device.fill('Carência de abate', '35');
  await device.fill('Carência do leite', '35');
  await device.saveScreenshots('health-product-form');
  await device.confirm('Salvar');
  await captureScreen(device, 'Não abater até', 'health-session-form');
  await device.tap('Salvar aplicação');
  await captureScreen(device, 'Aplicar outro produto', 'health-chute');
});
