import type { HelpSection } from './helpArticle';

export const financeHelp = {
  title: 'Finanças',
  module: 'finance',
  articles: {
    entry: {
      title: 'Lançar conta a pagar ou a receber',
      icon: 'wallet-outline',
      keywords: 'despesa receita boleto parcela vencimento',
      steps: [
        'Na aba *Finanças*, toque em *Lançar* e escolha *Conta a pagar* ou *Conta a receber*.',
        'Informe descrição, valor e vencimento. Pode ser *Parcelada* ou *Todo mês*.',
        'Em *Vincular a*, escolha o lote, o animal ou a atividade.',
      ],
      tip: 'É o vínculo que leva a conta para a rentabilidade do lote.',
    },
    settle: {
      title: 'Dar baixa ou estornar',
      icon: 'checkmark-done',
      keywords: 'quitar paguei recebi juros desconto vencida',
      steps: [
        'Na aba *Finanças*, abra a conta e toque em *Dar baixa*.',
        'Confira o valor e de onde sai o dinheiro, e toque em *Confirmar baixa*.',
        'Errou? Abra a conta de novo e toque em *Estornar*.',
      ],
      tip: 'A baixa pode ser de uma parte só, com juros ou desconto.',
    },
    accounts: {
      title: 'Conferir caixa, contas e centros de custo',
      icon: 'business-outline',
      keywords: 'saldo banco extrato',
      steps: [
        'Em *Contas*, toque em *Nova conta* e informe o *Saldo inicial* de cada banco.',
        'Em *Caixa*, veja as entradas e as saídas do mês.',
        'Em *Centros*, veja para onde foi o dinheiro.',
      ],
      tip: 'Transferência entre contas não é receita nem despesa.',
    },
    closing: {
      title: 'Fechar o mês e mandar ao contador',
      icon: 'book-outline',
      keywords: 'livro-caixa conciliar conciliação imposto de renda',
      steps: [
        'Em *Caixa*, escolha o mês e a *Conta*, e compare o *Saldo final* com o do banco.',
        'Faltou uma tarifa ou um rendimento? Toque em *Lançar*.',
        'Toque em *Exportar extrato* e em *Exportar PDF, XLSX ou CSV*.',
      ],
      tip: 'Para o imposto de renda, troque o período do extrato para o ano passado.',
    },
    search: {
      title: 'Achar uma conta antiga',
      icon: 'search-outline',
      keywords: 'procurar fornecedor cliente repetir duplicar',
      steps: [
        'Em *Lançamentos*, toque em *Buscar* e digite o fornecedor ou a descrição.',
        'Toque no total a receber para buscar entre as receitas.',
        'Para repetir a conta, abra-a e toque em *Mais opções* e em *Lançar outra igual*.',
      ],
      tip: 'A busca traz as contas abertas e as quitadas, com a soma de todas.',
    },
    trade: {
      title: 'Pôr preço em compra ou venda de gado',
      icon: 'cash-outline',
      keywords: 'vender comprar arroba frigorífico gta',
      steps: [
        'Ao registrar a compra ou a venda, toque em *Informar preço*.',
        'Escolha *Arroba*, *Quilo vivo* ou *Cabeça*, e informe as parcelas.',
        'Ao salvar, as contas a pagar ou a receber são criadas sozinhas.',
      ],
      tip: 'Quem não tem acesso a Finanças registra sem preço, e o financeiro completa depois.',
    },
  },
} satisfies HelpSection;
