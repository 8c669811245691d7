import { readdirSync, readFileSync } from 'node:fs';

import {
  type InterpretRequest,
  interpretRequestSchema,
  type VoiceAction,
  voiceActionSchema,
} from '@aboio/domain/voice';

export interface LabelledPhrase {
  request: InterpretRequest;
  expected: VoiceAction;
}

const FARM_NAMES = {
  lotNames: [
    'Engorda 1',
    'Engorda 2',
    'Recria',
    'Cria',
    'Vacas Paridas',
    'Novilhas',
    'Bezerros Desmamados',
    'Lote 7',
    'Lote B',
    'Descarte',
    'Matrizes II',
  ],
  paddockNames: [
    'Pasto 1',
    'Pasto 2',
    'Pasto 4',
    'Pasto 14',
    'Piquete 03',
    'Baixada',
    'Cabeceira',
    'Pasto da Sede',
    'Represa',
    'Invernada Grande',
    'Três Barras',
    'Boa Vista',
  ],
  breedNames: [
    'Nelore',
    'Angus',
    'Girolando',
    'Guzerá',
    'Senepol',
    'Holandês',
    'Nelore Mocho',
    'Tabapuã',
    'Brahman',
  ],
};

const SECOND_FARM_NAMES = {
  lotNames: ['Engorda 1', 'Engorda 2', 'Recria 1', 'Recria 2', 'Vacas Paridas', 'Desmama'],
  paddockNames: [
    'Pasto 4',
    'Pasto 14',
    'Pasto da Sede',
    'Buriti',
    'Baixada',
    'Córrego Fundo',
    'Maternidade',
  ],
  breedNames: ['Nelore', 'Angus', 'Senepol', 'Tabapuã', 'Girolando', 'Caracu'],
};

/** The names that are sent with the phrases of each file. */
const NAMES_BY_FILE: Record<string, typeof FARM_NAMES> = {
  'commands-with-names.txt': FARM_NAMES,
  'second-farm.txt': SECOND_FARM_NAMES,
};

const NUMERIC_FIELDS = new Set(['weightKg', 'score', 'ageDays']);

/** Each line of a file is `text | expected action`, optionally followed by `| pending action`. */
export function loadPhraseSet(setName: 'development' | 'held-out'): LabelledPhrase[] {
  const directory = new URL(`phrases/${setName}/`, import.meta.url);
  return readdirSync(directory).flatMap((fileName) => {
    const names = NAMES_BY_FILE[fileName];
    const lines = readFileSync(new URL(fileName, directory), 'utf8').trim().split('\n');
    return lines.map((line) => {
      const [text, expected = '', pending] = line.split(' | ');
      const pendingAction = pending === undefined ? undefined : parseAction(pending);
      return {
        request: interpretRequestSchema.parse({ text, pendingAction, ...names }),
        expected: parseAction(expected),
      };
    });
  });
}

/** Parses `weigh; tag=12; weightKg=380`. */
function parseAction(label: string): VoiceAction {
  const [action, ...assignments] = label.split('; ');
  const fields = assignments.map((assignment): [string, unknown] => {
    const [field = '', value] = assignment.split('=');
    return [field, NUMERIC_FIELDS.has(field) ? Number(value) : value];
  });
  return voiceActionSchema.parse({ action, ...Object.fromEntries(fields) });
}
