export const READINGS_MIGRATION = ``;
