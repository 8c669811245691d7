export const reminders = {
  title: 'Lembretes de vencimento',
  description: 'Um aviso no celular quando houver conta vencendo',
  switchLabel: 'Avisar dos vencimentos',
  switchHint: 'Às {{hour}}h, neste celular, mesmo sem internet.',
  when: 'Quando avisar',
  advance_zero: 'No dia',
  advance_one: 'Na véspera',
  advance_other: '{{count}} dias antes',
  preview: 'Próximo aviso',
  noneDue: 'Não há aviso marcado, porque nenhuma conta em aberto vence mais adiante.',
  privacy:
    'O aviso mostra só a fazenda e a quantidade de contas. Valores e descrições nunca aparecem na tela bloqueada.',
  deniedTitle: 'Notificações bloqueadas',
  deniedMessage: 'Permita as notificações do Aboio nos ajustes do celular para receber os avisos.',
  notification: {
    title: 'Vencimentos {{when}}',
    payable_one: '1 conta a pagar',
    payable_other: '{{count, number}} contas a pagar',
    receivable_one: '1 conta a receber',
    receivable_other: '{{count, number}} contas a receber',
  },
} as const;
