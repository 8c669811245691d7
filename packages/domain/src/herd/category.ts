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

export function suggestCategory(sex: Sex, ageMonths: number): Category {
  if (ageMonths <= 12) {
    return 'bezerro';
  }
  if (sex === 'M') {
    return ageMonths <= 24 ? 'garrote' : 'boi';
  }
  return ageMonths <= 36 ? 'novilha' : 'vaca';
}
