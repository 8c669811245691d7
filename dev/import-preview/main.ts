import { readFile, stat } from 'node:fs/promises';
import { basename, resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { getDateInTimeZone } from '@aboio/domain/calendar';
import { RuleError } from '@aboio/domain/errors';
import { CATEGORY_TERMS, IMPORT_KINDS } from '@aboio/domain/herdImport';
import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

import { joinDetails, t, translateError } from '@/i18n';

import { previewFile } from './previewFile.ts';

// The app's decoder. Node's own reads the dashes and quotes of Windows-1252 as control characters.
Object.assign(globalThis, { TextDecoder });

const USAGE =
  'Usage: npm run import:preview -- FILE [--sheet NAME] [--kind animals|weighings] ' +
  '[--default-category CATEGORY] [--ignore-column HEADER]...';

function parseChoice<Choice extends string>(
  flag: string,
  value: string | undefined,
  choices: readonly Choice[],
): Choice | undefined {
  const choice = choices.find((candidate) => candidate === value?.toLowerCase());
  if (value !== undefined && choice === undefined) {
    throw new RangeError(`${flag} must be one of ${choices.join(', ')}, received "${value}"`);
  }
  return choice;
}

async function printPreview(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      sheet: { type: 'string' },
      kind: { type: 'string' },
      'default-category': { type: 'string' },
      'ignore-column': { type: 'string', multiple: true },
    },
  });
  const [pathArgument] = positionals;
  if (pathArgument === undefined || positionals.length > 1) {
    throw new RangeError(USAGE);
  }
  // npm runs scripts in the project's root, and keeps the caller's directory in INIT_CWD.
  const filePath = resolve(process.env.INIT_CWD ?? '', pathArgument);
  const file = {
    name: basename(filePath),
    sizeBytes: (await stat(filePath)).size,
    readBytes: () => readFile(filePath),
  };
  const { accepted, rejected, warnings } = await previewFile(file, {
    today: getDateInTimeZone(new Date(), 'America/Sao_Paulo'),
    sheetName: values.sheet,
    kind: parseChoice('--kind', values.kind, IMPORT_KINDS),
    defaultCategory: parseChoice('--default-category', values['default-category'], CATEGORY_TERMS),
    ignoredColumns: values['ignore-column'],
  });
  for (const warning of warnings) {
    console.error(warning);
  }
  for (const { lineNumber, message } of rejected) {
    console.error(joinDetails(t('herdImport.line', { lineNumber }), message));
  }
  const rejectedRows = rejected.map(({ lineNumber, errorCode }) => ({ lineNumber, errorCode }));
  console.log(JSON.stringify({ accepted, rejected: rejectedRows }, null, 2));
}

try {
  await printPreview();
} catch (error) {
  console.error(
    error instanceof RuleError ? `${error.code}: ${translateError(error)}` : String(error),
  );
  process.exitCode = 1;
}
