export const field = {
  attention: {
    title: 'Precisa de atenção',
    reportCount: '{{count, number}} avisos',
    emptyTrough_one: 'Cocho vazio desde ontem',
    emptyTrough_other: 'Cocho vazio há {{count, number}} dias',
    showAll: 'Ver todos ({{count, number}})',
    urgent: 'Urgente',
    others: 'Para acompanhar',
    emptyTitle: 'Nada pendente no campo',
    emptyMessage: 'Os problemas das leituras ficam aqui até serem resolvidos.',
  },
} as const;
