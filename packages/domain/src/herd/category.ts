export const SEXES = ['M', 'F'] as const;
export type Sex = (typeof SEXES)[number];

export const CATEGORIES = ['bezerro', 'garrote', 'boi', 'novilha', 'vaca', 'touro'] as const;
export type Category = (typeof CATEGORIES)[number];

export const CATEGORIES_BY_SEX: Record<Sex, readonly Category[]> = {
  M: ['bezerro', 'garrote', 'boi', 'touro'],
  F: ['bezerro', 'novilha', 'vaca'],
};

export function isCategoryOfSex(category: Category, sex: Sex): boolean {
  return CATEGORIES_BY_SEX[sex].includes(category);
}

const OTHER_SEX_CATEGORIES: Record<Category, Category> = {
  bezerro: 'bezerro',
  garrote: 'novilha',
  novilha: 'garrote',
  boi: 'vaca',
  touro: 'vaca',
  vaca: 'boi',
};

/** Returns `category`, or its equivalent when it belongs to the other sex. */
export function convertCategoryToSex(category: Category, sex: Sex): Category {
  return isCategoryOfSex(category, sex) ? category : OTHER_SEX_CATEGORIES[category];
}

/** Returns undefined for `bezerro`, which may be of either sex. */
export function findSexOfCategory(category: Category): Sex | undefined {
  return category === 'bezerro' ? undefined : SEXES.find((sex) => isCategoryOfSex(category, sex));
}

export function suggestCategory(sex: Sex, ageMonths: number): Category {
  if (ageMonths <= 12) {
    return 'bezerro';
  }
  if (sex === 'M') {
    return ageMonths <= 24 ? 'garrote' : 'boi';
  }
  return ageMonths <= 36 ? 'novilha' : 'vaca';
}
