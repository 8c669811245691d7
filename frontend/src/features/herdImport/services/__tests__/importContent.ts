import { suggestSettings, suggestSheet } from '@aboio/domain/herdImport';

import { createPickedFile } from '@dev/testing/spreadsheetFixtures.ts';

import { importSheet } from '../importSheet';
import { readWorkbook } from '../readWorkbook';

export async function readSource(content, settings = {}) {
  const sheet = suggestSheet((await readWorkbook(createPickedFile(content))).sheets);
  return { sheet, settings: { ...suggestSettings(sheet), ...settings } };
}

export async function importContent(phone, content, settings = {}) {
  return importSheet(phone, await readSource(content, settings));
}
