import type { HelpSection } from './helpArticle';

export const herdHelp = {
  title: 'Rebanho',
  module: 'herd',
  articles: {
    register: {
      title: 'Cadastrar animais',
      icon: 'cow',
      keywords: 'cadastro novo brinco boi vaca gado',
      steps: [
        'Na aba *Rebanho*, toque em *Cadastrar*.',
        'Escolha *Um animal*, *Vários de uma vez* ou *Importar planilha*.',
        'Informe brinco, sexo e categoria. O resto pode ficar para depois.',
      ],
      tip: 'O brinco não se repete na fazenda. O de um animal vendido ou morto pode ser reutilizado.',
    },
    import: {
      title: 'Importar uma planilha',
      icon: 'document-text-outline',
      keywords: 'excel csv xlsx arquivo',
      steps: [
        'Na aba *Rebanho*, toque em *Cadastrar* e em *Importar planilha*.',
        'Toque em *Escolher arquivo* e indique o que há em cada coluna.',
        'Toque em *Conferir*, veja os erros marcados e importe.',
        'Use *Exportar linhas com erro* para corrigir e importar só o que faltou.',
      ],
      tip: 'Vale CSV ou XLSX, com até 5.000 linhas e datas como 31/01/2027.',
    },
    history: {
      title: 'Ver a ficha e o GMD de um animal',
      icon: 'trending-up',
      keywords: 'buscar histórico ganho corrigir errado',
      steps: [
        'Na aba *Rebanho*, busque por brinco, chip ou nome.',
        'Toque no animal para ver a *Evolução do peso* e tudo o que aconteceu com ele.',
        'Para corrigir um peso, toque na pesagem.',
      ],
      tip: 'O GMD é o ganho entre as duas últimas pesagens, dividido pelos dias entre elas.',
    },
    lots: {
      title: 'Organizar os lotes',
      icon: 'layers-outline',
      keywords: 'lote grupo cria recria engorda',
      steps: [
        'Na aba *Rebanho*, abra *Lotes* e toque em *Novo lote*.',
        'Dê um nome, escolha a finalidade e toque em *Salvar lote*.',
        'Abra o lote e toque em *Trazer animais*.',
      ],
      tip: 'Um lote só pode ser excluído depois de vazio, e o nome dele continua no histórico.',
    },
    sort: {
      title: 'Apartar, mudar de categoria ou vender',
      icon: 'funnel-outline',
      keywords: 'apartação separar selecionar idade',
      steps: [
        'Na aba *Rebanho*, filtre por *Peso* ou *Idade* e toque em *Selecionar*.',
        'Marque os animais e toque em *Mover*.',
        'Em *Mais opções* ficam *Mudar a categoria* e *Registrar venda*.',
      ],
      tip: 'Para vender um lote inteiro, abra o lote e use o menu no alto da tela.',
    },
    paddocks: {
      title: 'Cadastrar piquetes e o mapa',
      icon: 'fence',
      keywords: 'pasto lotação área kml contorno capacidade',
      steps: [
        'Na aba *Rebanho*, abra *Piquetes* e toque em *Novo piquete*.',
        'Escolha *Cadastrar piquete*, ou *Importar mapa (KML)* para trazer todos.',
        'Sem mapa pronto? Abra o piquete, toque em *Marcar contorno* e percorra a cerca.',
      ],
      tip: 'Passar da capacidade gera um aviso, mas não impede de mover o gado.',
    },
  },
} satisfies HelpSection;
