import { expect, it } from 'vitest';

import { classifyReply } from '../index.ts';

it.each(['sim', 'Confirmar.', 'pode salvar', 'É isso aí!', 'tá certo', 'sim, por favor'])(
  'confirms on "%s"',
  (text) => {
    expect(classifyReply(text)).toBe('confirm');
  },
);

it.each([
  'não',
  'Cancelar',
  'não confirma',
  'confirma não',
  'pode cancelar',
  'não, cancela',
  'tá errado',
  'não é isso',
  'deixa pra lá',
])('cancels on "%s"', (text) => {
  expect(classifyReply(text)).toBe('cancel');
});

it.each([
  '',
  'é',
  'não, 421',
  'sim, mas é 421',
  'sim, fêmea',
  'acho que sim',
  'confirmar?',
  'não cancela',
  'Pesar brinco 1234, 412 kg — confirmar',
])('neither confirms nor cancels on "%s"', (text) => {
  expect(classifyReply(text)).toBe('other');
});
