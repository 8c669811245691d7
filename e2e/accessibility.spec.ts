import { listSeriousViolations } from './support/accessibility.ts';
import { expect, test } from './support/fixtures.ts';
import { createSmallRanch } from './support/ranchScenarios.ts';

/** For each tab, the segments and buttons that lead through its screens and sheets. */
const ROUTES: Record<string, (string | { segment: string })[]> = {
  Rebanho: [
    'Brinco 1',
    'Pesar',
    'Voltar',
    'Mover',
    'Voltar',
    'Editar',
    'Voltar',
    'Voltar',
    { segment: 'Lotes' },
    'Cria',
    'Voltar',
    { segment: 'Piquetes' },
    'Novo piquete',
  ],
  Campo: ['Cocho', 'Voltar', 'Falar', 'Fechar', 'Iniciar pesagem', 'Começar a pesar', 'Digitar'],
  Finanças: [
    { segment: 'Contas' },
    { segment: 'Centros' },
    { segment: 'Caixa' },
    'Lançar',
    'Conta a pagar',
    'Salvar',
  ],
  Relatórios: ['Inventário do rebanho', 'Exportar'],
  Mais: [
    'Membros',
    'Convidar',
    'Voltar',
    'Voltar',
    'Importar planilha',
    'Voltar',
    'Sincronização Pendências',
    'Voltar',
    'Dispositivos',
    'Voltar',
    'Segurança',
    'Voltar',
    'Suporte',
  ],
};

test('the sign-in screen has no serious accessibility violation', async ({ launchDevice }) => {
  const device = await launchDevice();

  expect(await listSeriousViolations(device.page)).toEqual([]);
});

for (const [tabName, steps] of Object.entries(ROUTES)) {
  test(`the screens of ${tabName} have no serious accessibility violation`, async ({
    nodePhone,
    openDevice,
  }) => {
    await createSmallRanch(nodePhone);
    const device = await openDevice();

    for (const step of [{ segment: tabName }, ...steps]) {
      await (typeof step === 'string' ? device.tap(step) : device.openTab(step.segment));
      await device.waitUntilLayoutIsStable();

      expect
        .soft(await listSeriousViolations(device.page), `after ${JSON.stringify(step)}`)
        .toEqual([]);
    }
  });
}
