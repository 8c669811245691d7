export const weighing = {
  sources: { manual: 'Digitado', scale: 'Balança', voice: 'Voz' },
  labels: {
    weighing: 'Pesagem',
    weight: 'Peso',
    source: 'Origem do peso',
    session: 'Sessão de pesagem',
  },
} as const;
