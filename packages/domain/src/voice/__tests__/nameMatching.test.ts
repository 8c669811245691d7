import { expect, it } from 'vitest';

import { findMatchingNames } from '../index.ts';

it.each([
  ['pasto quatro', 'Pasto 04'],
  ['manga 4', 'Piquete 4'],
  ['3', 'Lote 3'],
  ['engorda 2', 'Engorda II'],
  ['pasto da baichada', 'Baixada'],
  ['cabecera', 'Cabeceira'],
  ['3 irmaos', 'Três Irmãos'],
  ['paridas', 'Vacas paridas'],
])('matches "%s" to "%s"', (spokenName, name) => {
  expect(findMatchingNames(spokenName, [name, 'Sede'])).toEqual([name]);
});

it.each([
  ['pasto 4', 'Pasto 14'],
  ['engorda 2', 'Engorda'],
  ['cria', 'Recria'],
  ['bezerras', 'Bezerros'],
  ['lote B', 'Lote D'],
  ['', 'Sede'],
])('does not match "%s" to "%s"', (spokenName, name) => {
  expect(findMatchingNames(spokenName, [name])).toEqual([]);
});

it('prefers the name with the spoken noun', () => {
  expect(findMatchingNames('piquete 4', ['Pasto 4', 'Piquete 4'])).toEqual(['Piquete 4']);
});

it('returns every name that matches equally well', () => {
  expect(findMatchingNames('engorda', ['Engorda 1', 'Engorda 2'])).toEqual([
    'Engorda 1',
    'Engorda 2',
  ]);
});
