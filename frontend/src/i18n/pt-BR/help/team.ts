import type { HelpSection } from './helpArticle';

export const teamHelp = {
  title: 'Equipe',
  module: 'members',
  articles: {
    invite: {
      title: 'Convidar alguém para a equipe',
      icon: 'person-add-outline',
      keywords: 'convite membro funcionário vaqueiro código',
      steps: [
        'Em *Mais*, abra *Membros* e toque em *Convidar*.',
        'Informe o e-mail, escolha a função e toque em *Criar convite*.',
        'Toque em *Compartilhar código* para mandar pelo WhatsApp.',
        'A pessoa instala o Aboio e toca em *Tenho um convite*.',
      ],
      tip: 'O código vale uma vez, por 7 dias. Quem tiver o código entra, então não mande em grupo.',
    },
    permissions: {
      title: 'Mudar permissões ou remover alguém',
      icon: 'people-outline',
      keywords: 'acesso demitir tirar esconder função',
      steps: [
        'Em *Mais*, abra *Membros* e toque na pessoa.',
        'Escolha *Sem acesso*, *Ver* ou *Editar* em cada parte e toque em *Salvar permissões*.',
        'Se ela saiu da equipe, toque em *Remover da fazenda*.',
      ],
      tip: 'Antes de remover, peça para a pessoa sincronizar: o que ela não enviou é apagado.',
    },
  },
} satisfies HelpSection;
