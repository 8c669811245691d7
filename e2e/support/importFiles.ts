import { buildDateCell, buildWorkbook } from '@dev/testing/spreadsheetFixtures.ts';

import type { Device } from './Device.ts';

const MARCH_1 = 45352;
const MARCH_31 = 45382;

/** A title above each header, a row number named ID, no sex column and a placeholder pen. */
export const FEEDLOT_WORKBOOK = buildWorkbook({
  Cadastro_Animais: [
    ['CADASTRO DE ANIMAIS'],
    [
      'ID',
      'Brinco',
      'Categoria',
      'Lote/Origem',
      'Curral',
      'Data Entrada',
      'Peso Entrada (kg)',
      'Data Última Pesagem',
      'Peso Atual (kg)',
      '@ Atual',
    ],
    [
      1,
      '411/23',
      'Touro Bonsmara',
      'Sede',
      '1',
      buildDateCell(MARCH_1),
      500,
      buildDateCell(MARCH_31),
      545,
      18.2,
    ],
    [
      2,
      'FBV 0102/23',
      'Novilha Nelore',
      'Compra',
      '(a definir)',
      buildDateCell(MARCH_1),
      280,
      buildDateCell(MARCH_31),
      304,
      10.1,
    ],
    [
      3,
      '0090',
      'Bezerro',
      'Desmama',
      '1-B',
      buildDateCell(MARCH_31),
      190,
      buildDateCell(MARCH_31),
      190,
      6.3,
    ],
  ],
  Pesagens: [
    ['HISTÓRICO DE PESAGENS'],
    ['Data', 'Brinco', 'Categoria', 'Curral', 'Peso (kg)', 'Evento/Obs'],
    [buildDateCell(MARCH_1), '411/23', 'Touro Bonsmara', '1', 500, 'Entrada'],
    [buildDateCell(MARCH_1), 'FBV 0102/23', 'Novilha Nelore', '(a definir)', 280, 'Entrada'],
    [buildDateCell(MARCH_31), '411/23', 'Touro Bonsmara', '1', 545, 'Venda/Abate'],
    [buildDateCell(MARCH_31), 'FBV 0102/23', 'Novilha Nelore', '(a definir)', 304, 'Pesagem'],
    [buildDateCell(MARCH_31), '0090', 'Bezerro', '1-B', 190, 'Entrada'],
  ],
});

export async function openImport(device: Device) {
  await device.openTab('Mais');
  await device.tap('Importar planilha');
}

export async function pickImportFile(device: Device, name: string, content: string | Buffer) {
  const fileChooser = device.page.waitForEvent('filechooser');
  await device.page.getByRole('button', { name: /^Escolher (outro )?arquivo/ }).click();
  await (
    await fileChooser
  ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}
