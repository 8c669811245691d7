import { memoize } from 'es-toolkit';

import { COMMON_BREEDS, createNameKey } from '../herd/index.ts';
import type { ParsedRow } from './parseSheet.ts';
import type { NamedRow } from './plan.ts';
import { createKeyword } from './sheet.ts';

const LESS_COMMON_BREED_NAMES = [
  'Bonsmara',
  'Devon',
  'Guzolando',
  'Indubrasil',
  'Limousin',
  'Marchigiana',
  'Montana',
  'Pardo Suíço',
  'Red Angus',
  'Santa Gertrudis',
  'Simbrasil',
  'Wagyu',
];

/** Drops gender endings, so `Holandesa` is `Holandês` and `Cruzada` is `Cruzado`. */
export function createBreedKey(name: string): string {
  return createNameKey(name).replace(/([a-z]{3})[ao]\b/g, '$1');
}

/** Returns a function that reads a row's breed column, or else a known breed in its category. */
export function createBreedFinder(
  farmBreeds: readonly NamedRow[],
): (row: ParsedRow) => string | undefined {
  const names = [
    ...LESS_COMMON_BREED_NAMES,
    ...[...COMMON_BREEDS, ...farmBreeds].map((breed) => breed.name),
  ];
  const namesByKey = new Map(names.map((name) => [createBreedKey(name), name]));

  const correctSpelling = memoize((name: string) => namesByKey.get(createBreedKey(name)) ?? name);

  const findInCategory = memoize((categoryText: string) => {
    const words = ` ${createBreedKey(createKeyword(categoryText))} `;
    const [longestKey = '', ...otherKeys] = [...namesByKey.keys()]
      .filter((key) => words.includes(` ${key} `))
      .sort((left, right) => right.length - left.length);
    // `Red Angus` names one breed, whereas `Angus x Nelore` is neither of the two.
    const isSingleBreed = otherKeys.every((key) => longestKey.includes(key));
    return isSingleBreed ? namesByKey.get(longestKey) : undefined;
  });

  return ({ breedName, category }) =>
    breedName === undefined ? findInCategory(category?.text ?? '') : correctSpelling(breedName);
}
