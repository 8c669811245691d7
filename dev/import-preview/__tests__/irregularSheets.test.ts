import { expect, it } from 'vitest';

import { previewContent, previewCows } from './previewContent.ts';

it.each(['LOTE 1', 'VACAS SECAS', 'Novilhas', '40 cabeças', 'Cria Total', 'S/ BRINCO', 'perdeu'])(
  'creates no animal from "%s" in the tag column',
  async (text) => {
    const { accepted } = await previewCows(`brinco;nome\n${text};\n12;`);

    expect(accepted).toMatchObject([{ tag: '12' }]);
  },
);

it.each([
  ['Bezerro F', 'F'],
  ['Bezerro desmamado fêmea', 'F'],
  ['Bez. Fêmea', 'F'],
  ['Bez. Macho', 'M'],
])('reads the category "%s" as a calf of sex %s', async (text, sex) => {
  const { accepted } = await previewContent(`brinco;categoria\n12;${text}`);

  expect(accepted).toMatchObject([{ category: 'bezerro', sex }]);
});

it.each([
  ['mar/21', '2021-03-01'],
  ['Março de 2021', '2021-03-01'],
  ['03/2024', '2024-03-01'],
  ['2019', '2019-07-01'],
  ['2027', '2027-01-01'],
])('estimates the birth "%s" as %s', async (text, birthDate) => {
  const { accepted } = await previewCows(`brinco;nascimento\n12;${text}`);

  expect(accepted).toMatchObject([{ birthDate }]);
});

it.each([
  ['dates as headers', 'brinco;10/01/2026;15/04/2026\n12;300;360'],
  ['dates above the headers', 'brinco;10/01/2026;15/04/2026\n;Peso;Peso\n12;300;360'],
  [
    'a header of two rows',
    'brinco;Pesagem 1;;Pesagem 2;\n;Data;Peso;Data;Peso\n12;10/01/2026;300;15/04/2026;360',
  ],
])('reads weighings under %s', async (_layout, content) => {
  const { accepted } = await previewContent(content);

  expect(accepted).toMatchObject([
    { weightKg: 300, weighingDate: '2026-01-10' },
    { weightKg: 360, weighingDate: '2026-04-15' },
  ]);
});

it('does not read liters of milk under a date header as a weight', async () => {
  const { accepted } = await previewCows('brinco;10/01/2026\n12;28');

  expect(accepted).toMatchObject([{ weightKg: null }]);
});

it('asks for the tag column of a sheet that lists a cow and her calf', async () => {
  const preview = previewContent('Vaca;Bezerro;Sexo;Nascimento\n50;901;F;01/02/2026');

  await expect(preview).rejects.toMatchObject({ code: 'import_tag_column_missing' });
});

it('rejects a weighing dated before the birth', async () => {
  const { rejected } = await previewCows(
    'brinco;nascimento;peso;data\n12;01/10/2025;400;01/10/2024',
  );

  expect(rejected).toMatchObject([{ errorCode: 'weighing_before_birth' }]);
});

const SIDE_BY_SIDE_TABLES = 'Brinco;Data;Peso;Brinco;Data;Peso\n1;01/03/2027;400;51;01/03/2027;300';

it('gives an animal no weight from a second table beside its own', async () => {
  const { accepted } = await previewContent(SIDE_BY_SIDE_TABLES);

  expect(accepted).toMatchObject([{ tag: '1', weightKg: 400 }]);
});

it('warns of a second table beside the first', async () => {
  const { warnings } = await previewContent(SIDE_BY_SIDE_TABLES);

  expect(warnings).toEqual([expect.stringContaining('“Brinco” se repete na coluna D')]);
});

it('reads every weighing when a repeated tag column has the same tags', async () => {
  const { accepted } = await previewContent(
    'Brinco;Data;Peso;Brinco;Data;Peso\n1;01/02/2027;370;1;01/03/2027;400',
  );

  expect(accepted).toMatchObject([{ weightKg: 370 }, { weightKg: 400 }]);
});

it('does not take a row with the category Vaca as the header', async () => {
  const preview = previewContent('Ferro;Categoria\n12;Vaca\n13;Novilha');

  await expect(preview).rejects.toMatchObject({
    code: 'import_tag_column_missing',
    parameters: { lineNumber: 1 },
  });
});
