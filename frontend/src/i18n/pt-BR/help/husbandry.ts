import type { HelpSection } from './helpArticle';

export const husbandryHelp = {
  title: 'Sanidade, reprodução e leite',
  module: 'field',
  articles: {
    treat: {
      title: 'Vacinar ou tratar',
      icon: 'needle',
      keywords: 'sanidade vacina remédio vermífugo carência brucelose dose tratamento veterinário',
      steps: [
        'Na aba *Campo*, abra *Sanidade* e toque em *Vacinar ou tratar*.',
        'Escolha o lote inteiro ou só alguns animais.',
        'Escolha o produto. Na primeira vez, toque em *Novo produto* e copie a carência da bula.',
        'Se houver reforço, marque a *Próxima dose*. Toque em *Salvar aplicação*.',
      ],
      tip: 'Na tela da pesagem, Vacinar ou tratar vale para todos os animais que passarem na balança.',
    },
    breed: {
      title: 'Registrar cobertura, toque e parto',
      icon: 'heart-outline',
      keywords: 'reprodução inseminação iatf monta prenhez aborto desmama secagem',
      steps: [
        'Na aba *Campo*, abra *Reprodução* e toque em *Registrar*.',
        'Marque o que aconteceu, escolha as matrizes e toque em *Salvar*. O *Parto* já cadastra a cria.',
        'Para examinar um lote, abra *Toque* e marque *Prenha* ou *Vazia* em cada vaca.',
      ],
      tip: 'A previsão de parto usa os dias de gestação da raça, que ficam em Mais, Raças.',
    },
    milk: {
      title: 'Anotar o leite',
      icon: 'pail-outline',
      keywords: 'ordenha tanque litros lactação controle leiteiro',
      steps: [
        'Na aba *Campo*, abra *Leite* e confira o dia e o turno.',
        'Toque na primeira vaca, digite os litros e toque em *Salvar e próxima*.',
        'No fim do dia, anote o *Total do tanque*.',
      ],
      tip: 'Leite só aparece quando a fazenda tem um lote com essa finalidade.',
    },
  },
} satisfies HelpSection;
