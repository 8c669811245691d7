export const more = {
  sections: { farm: 'Fazenda', device: 'Este celular', help: 'Ajuda' },
  version: 'Aboio {{version}}',
} as const;
