export const weighingSessions = {} as const;
