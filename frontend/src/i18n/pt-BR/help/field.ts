import type { HelpSection } from './helpArticle';

export const fieldHelp = {
  title: 'No curral e no pasto',
  module: 'field',
  articles: {
    weigh: {
      title: 'Pesar no curral',
      icon: 'scale',
      keywords: 'pesagem peso apartar apartação tronco',
      steps: [
        'Na aba *Campo*, toque em *Iniciar* no cartão *Pesar no curral*.',
        'Escolha o lote, se quiser, e toque em *Começar a pesar*.',
        'Leia o chip com o bastão ou digite o brinco.',
        'Espere a balança estabilizar, ou digite o peso, e toque em *Salvar peso*.',
        'No fim, toque em *Encerrar* para ver o peso médio, o GMD e quem faltou.',
      ],
      tip: 'Se o chip não tiver cadastro, o Aboio oferece um cadastro rápido sem sair da pesagem.',
    },
    devices: {
      title: 'Conectar bastão e balança',
      icon: 'bluetooth',
      keywords: 'bluetooth parear leitor chip rfid',
      steps: [
        'Ligue o aparelho e o Bluetooth do celular.',
        'Em *Mais*, abra *Dispositivos* e toque em *Parear bastão* ou *Parear balança*.',
        'Escolha o aparelho na lista e faça uma leitura de teste.',
      ],
      tip: 'Se a conexão cair, o Aboio tenta de novo três vezes. Você sempre pode continuar digitando.',
    },
    reading: {
      title: 'Ler cocho, água, animal ou cerca',
      icon: 'grass',
      keywords: 'leitura bebedouro foto gps doente ronda problema',
      steps: [
        'Na aba *Campo*, escolha *Cocho*, *Água*, *Animal* ou *Estrutura*.',
        'Confira o lote e o piquete. Com o mapa da fazenda, o GPS preenche sozinho.',
        'Marque a nota ou a situação, junte até 5 fotos e toque em *Salvar leitura*.',
        'Consertou o problema? Abra a leitura e toque em *Marcar como resolvido*.',
      ],
      tip: 'A Ronda dos cochos mostra os lotes que faltam ler hoje. Sem GPS ou sem câmera, a leitura é salva do mesmo jeito.',
    },
    voice: {
      title: 'Registrar por voz',
      icon: 'mic-outline',
      keywords: 'falar comando microfone ditar assistente',
      steps: [
        'Na aba *Campo*, toque em *Falar*.',
        'Diga, por exemplo, "pesar brinco 12 com 380 quilos".',
        'Ouça o que o Aboio entendeu. Diga "confirmar", ou corrija: "não, 421".',
      ],
      tip: 'Nada é salvo sem a sua confirmação. O comando de voz precisa de internet.',
    },
    move: {
      title: 'Mover gado, registrar nascimento ou morte',
      icon: 'swap-horizontal',
      keywords: 'transferir movimentação trocar pasto nasceu morreu bezerro',
      steps: [
        'Na aba *Campo*, toque em *Mover*, *Nasceu* ou *Morreu*.',
        'Para mover, escolha *Um a um*, *Lote todo* ou *Piquete todo*, e depois o destino.',
        'Confira a data e confirme.',
      ],
      tip: 'Esqueceu de lançar no dia? Use a data em que aconteceu: o histórico se ajeita sozinho.',
    },
  },
} satisfies HelpSection;
