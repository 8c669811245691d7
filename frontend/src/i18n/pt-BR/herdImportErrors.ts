import type { RowErrorCode } from '@aboio/domain/herdImport';

export const fileErrors = {
  import_file_too_large:
    'O arquivo passa de {{maxMegabytes}} MB. Salve só a aba do rebanho, sem fotos, e tente de novo.',
  import_workbook_too_large:
    'Descompactada, a planilha passa de {{maxMegabytes}} MB. Copie só as linhas preenchidas para um arquivo novo ou salve a aba como CSV.',
  import_too_many_cells:
    'A planilha tem mais de {{maxCellCount, number}} células. Copie só as linhas do rebanho para um arquivo novo ou salve a aba como CSV.',
  import_file_protected:
    'A planilha está protegida por senha. Salve uma cópia sem senha e tente de novo.',
  import_file_corrupt:
    'A planilha está corrompida ou veio incompleta. Baixe ou salve o arquivo de novo.',
  import_file_unsupported: 'Este arquivo não é uma planilha. Escolha um XLSX, XLS ou CSV.',
  import_file_empty: 'O arquivo está vazio. Confira se a planilha foi salva.',
  import_too_many_rows:
    'A planilha tem mais de {{maxRowCount, number}} linhas. Divida em partes e importe uma de cada vez.',
  import_no_rows: 'Não há dados abaixo dos títulos da linha {{lineNumber}}.',
  import_quotes_unbalanced:
    'A linha {{lineNumber}} tem aspas (") sem par ou fora do lugar. Corrija a linha ou salve como XLSX.',
  import_tag_column_missing:
    'Falta a coluna do brinco ou do chip. Indique qual é na linha {{lineNumber}}: “{{value}}”.',
  import_weight_column_missing:
    'Falta a coluna do peso. Indique qual é na linha {{lineNumber}}: “{{value}}”.',
  import_weight_columns_ambiguous:
    'Não dá para saber a data de cada peso ({{columns}}). Deixe uma coluna de data para cada coluna de peso.',
  import_weight_unit_unsupported:
    'A coluna “{{column}}” não está em kg. Converta os pesos ou deixe a coluna de fora.',
  import_header_date_invalid:
    'A data no título da coluna “{{column}}” não existe ou está no futuro. Use dia/mês/ano.',
  import_dates_month_first:
    'A coluna “{{column}}” está em mês/dia: a linha {{lineNumber}} tem “{{value}}”. O esperado é dia/mês/ano.',
};

export const rowErrors = {
  age_invalid: { title: 'Idade inválida', detail: 'troque “{{value}}” pela idade em meses' },
  animal_left_herd: {
    title: 'Pesagem depois da saída',
    detail: 'o animal saiu do rebanho em {{value}}',
  },
  animal_unknown: { title: 'Animal não cadastrado', detail: 'cadastre-o antes' },
  category_missing: { title: 'Sem categoria', detail: 'preencha ou escolha uma categoria padrão' },
  category_sex_mismatch: {
    title: 'Sexo e categoria não combinam',
    detail: 'confira o sexo ou troque “{{value}}”',
  },
  category_unknown: {
    title: 'Categoria desconhecida',
    detail: 'troque “{{value}}” por bezerro, bezerra, garrote, novilha, boi, vaca ou touro',
  },
  date_in_future: { title: 'Data no futuro', detail: 'confira “{{value}}” em {{column}}' },
  date_invalid: { title: 'Data inválida', detail: '“{{value}}” em {{column}} não é dia/mês/ano' },
  date_missing: { title: 'Pesagem sem data', detail: 'preencha ou escolha uma data padrão' },
  eid_duplicate: { title: 'Chip repetido', detail: 'já aparece na linha {{firstLineNumber}}' },
  eid_in_use: { title: 'Chip de outro animal', detail: 'já está no brinco {{value}}' },
  eid_invalid: { title: 'Chip inválido', detail: '“{{value}}” não é um chip de 15 dígitos' },
  extra_cells: {
    title: 'Mais valores que colunas',
    detail: 'ponha entre aspas o valor que tem “{{delimiter}}”',
  },
  formula_error: { title: 'Fórmula com erro', detail: 'corrija “{{value}}” em {{column}}' },
  number_truncated: {
    title: 'O Excel cortou o número',
    detail:
      'ficou “{{value}}”; formate a coluna {{column}} como texto e digite de novo, ou importe o XLSX original',
  },
  row_is_comment: { title: 'Não parece um animal', detail: 'só tem o texto “{{value}}”' },
  sex_unknown: { title: 'Sexo desconhecido', detail: 'troque “{{value}}” por macho ou fêmea' },
  sisbov_invalid: { title: 'SISBOV inválido', detail: '“{{value}}” não tem 15 dígitos' },
  status_conflict: {
    title: 'O animal já saiu do rebanho',
    detail: 'desfaça a venda ou a morte para mudar a situação',
  },
  status_unknown: {
    title: 'Situação desconhecida',
    detail: 'troque “{{value}}” por ativo, vendido ou morto',
  },
  tag_ambiguous: {
    title: 'Animal duplicado no rebanho',
    detail: 'renomeie ou junte os cadastros antes',
  },
  tag_duplicate: { title: 'Brinco repetido', detail: 'já aparece na linha {{firstLineNumber}}' },
  tag_is_date: {
    title: 'O Excel trocou o brinco por data',
    detail: 'ficou “{{value}}”; formate a coluna {{column}} como texto e digite de novo',
  },
  tag_missing: { title: 'Sem brinco', detail: 'preencha o brinco ou o chip' },
  tag_retired: {
    title: 'Brinco de animal que já saiu',
    detail: 'ele saiu em {{value}}; se este é outro, cadastre-o com “Reutilizar brinco”',
  },
  tag_reformatted: {
    title: 'Brinco escrito de outro jeito',
    detail:
      'se é o {{value}} do rebanho, escreva-o assim, como texto; se é outro, cadastre-o no app',
  },
  text_invalid: { title: 'Texto ilegível', detail: 'digite de novo a coluna {{column}}' },
  text_too_long: { title: 'Texto longo demais', detail: 'encurte “{{value}}” em {{column}}' },
  weighing_before_birth: {
    title: 'Pesagem antes do nascimento',
    detail: 'confira as datas: o animal nasceu em {{value}}',
  },
  weight_invalid: { title: 'Peso inválido', detail: '“{{value}}” não é um peso em kg' },
  weight_missing: { title: 'Sem peso', detail: 'preencha o peso em kg' },
  weight_out_of_range: {
    title: 'Peso fora do limite',
    detail: '“{{value}}” não está entre 20 e 1.500 kg',
  },
} satisfies Record<RowErrorCode, { title: string; detail: string }>;
