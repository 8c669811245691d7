export const herdImport = {} as const;
