export const HUSBANDRY_MIGRATION = ``;
