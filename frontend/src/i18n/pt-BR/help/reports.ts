import type { HelpSection } from './helpArticle';

export const reportsHelp = {
  title: 'Relatórios',
  module: 'reports',
  articles: {
    report: {
      title: 'Tirar e enviar um relatório',
      icon: 'bar-chart-outline',
      keywords: 'exportar pdf excel imprimir inventário rentabilidade lucro',
      steps: [
        'Na aba *Relatórios*, escolha a pergunta que quer responder.',
        'Ajuste o período e os filtros.',
        'Toque em *Exportar PDF, XLSX ou CSV* e escolha o formato.',
      ],
      tip: 'Os relatórios funcionam sem internet. Os financeiros também exigem acesso a Finanças.',
    },
  },
} satisfies HelpSection;
