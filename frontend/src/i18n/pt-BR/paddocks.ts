export const paddocks = {} as const;
