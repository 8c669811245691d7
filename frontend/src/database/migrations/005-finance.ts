export const FINANCE_MIGRATION = ``;
