export const reports = { units: { day: 'dia', days: 'dias' } } as const;
