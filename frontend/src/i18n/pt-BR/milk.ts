export const milk = {} as const;
