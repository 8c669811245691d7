export const animalDetail = {} as const;
