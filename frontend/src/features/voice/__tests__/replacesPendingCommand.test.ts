import { expect, it } from 'vitest';

import { replacesPendingCommand } from '../services/replacesPendingCommand';

const TROUGH = { action: 'reading', type: 'trough', score: 0, paddockName: 'Pasto 3' };
const FENCE = { action: 'reading', type: 'infrastructure', status: 'fence_broken' };
const MOVE = { action: 'move', lotName: 'Cria', toPaddockName: 'Pasto 3' };
const BIRTH = { action: 'register', tag: '931', category: 'bezerro', damTag: '30' };
const WEIGHING = { action: 'weigh', tag: '12', weightKg: 380 };

it.each([
  ['cocho vazio no pasto 4', TROUGH, { ...TROUGH, paddockName: 'Pasto 4' }],
  ['não tem sal no cocho do pasto 4', TROUGH, { ...TROUGH, paddockName: 'Pasto 4' }],
  ['cerca caída', TROUGH, FENCE],
  ['porteira quebrada', FENCE, { ...FENCE, status: 'gate_broken' }],
  ['leva a recria pro pasto 3', MOVE, { ...MOVE, lotName: 'Recria' }],
  ['a 31 pariu um macho', BIRTH, { ...BIRTH, tag: undefined, damTag: '31' }],
  ['o 13 deu 380', WEIGHING, { ...WEIGHING, tag: '13' }],
])('takes "%s" for another record', (text, command, next) => {
  expect(replacesPendingCommand({ command, plan: {} }, next, text)).toBe(true);
});

it.each([
  ['não, é no pasto 4', TROUGH, { ...TROUGH, paddockName: 'Pasto 4' }],
  ['mãe 31', BIRTH, { ...BIRTH, damTag: '31' }],
  ['nota 2', TROUGH, { ...TROUGH, score: 2 }],
  ['no pasto 4', FENCE, { ...FENCE, paddockName: 'Pasto 4' }],
  ['421', WEIGHING, { ...WEIGHING, weightKg: 421 }],
])('takes "%s" for a correction', (text, command, next) => {
  expect(replacesPendingCommand({ command, plan: {} }, next, text)).toBe(false);
});

it('takes another tag for a correction when the first was not found', () => {
  const pending = { command: WEIGHING, plan: null };

  expect(replacesPendingCommand(pending, { ...WEIGHING, tag: '13' }, 'brinco 13')).toBe(false);
});
