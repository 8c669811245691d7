import type { HelpSection } from './helpArticle';

export const accountHelp = {
  title: 'Conta e celular',
  articles: {
    offline: {
      title: 'Trabalhar sem internet',
      icon: 'cloud-offline-outline',
      keywords: 'sinal offline sincronizar pendente enviar',
      steps: [
        'Registre normalmente. Tudo fica guardado no celular.',
        'Quando tiver sinal, abra o Aboio: o envio começa sozinho.',
        'Espere o selo no alto da tela mostrar *Em dia*.',
      ],
      tip: 'Nunca desinstale o Aboio com registros pendentes: eles só existem neste celular.',
    },
    conflicts: {
      title: 'Resolver falhas e conflitos',
      icon: 'sync-outline',
      keywords: 'erro recusado sincronização',
      steps: [
        'Em *Mais*, abra *Sincronização*.',
        'Em *Não enviados*, leia o motivo e toque em *Tentar de novo* ou *Descartar*.',
        'Em *Conflitos*, veja o que duas pessoas alteraram ao mesmo tempo.',
      ],
      tip: 'Num conflito fica a alteração mais recente, e a outra aparece para você conferir.',
    },
    farms: {
      title: 'Usar várias fazendas',
      icon: 'barn',
      keywords: 'trocar outra propriedade',
      steps: [
        'Toque no nome da fazenda, no alto da tela, para abrir outra.',
        'Recebeu um código? Em *Mais*, abra *Trocar de fazenda* e toque em *Tenho um convite*.',
      ],
      tip: 'Os registros de todas as fazendas são enviados, qualquer que seja a que está aberta.',
    },
    security: {
      title: 'Proteger a conta ou trocar de celular',
      icon: 'lock-closed-outline',
      keywords: 'senha esqueci biometria digital rosto perdi roubado',
      steps: [
        'Em *Mais*, abra *Segurança* e ligue o *Desbloqueio por biometria*.',
        'No celular novo, entre com e-mail e senha: tudo o que foi enviado volta.',
        'Perdeu o celular? Use *Alterar senha*, e ele é desconectado assim que tiver sinal.',
        'Não lembra a senha? Na tela de entrada, toque em *Esqueci a senha*.',
      ],
      tip: 'Se a biometria falhar, a senha desbloqueia o Aboio mesmo sem internet.',
    },
    subscription: {
      title: 'Quando a assinatura vence',
      icon: 'ribbon-outline',
      keywords: 'renovar bloqueada somente leitura cópia backup',
      steps: [
        'Por 7 dias, a equipe ainda consulta tudo. Quem vê relatórios pode usar *Exportar dados*, em *Mais*.',
        'Depois disso, a fazenda fica bloqueada até o proprietário renovar no site.',
        'Renovou? Toque em *Verificar assinatura*.',
      ],
      tip: 'Nada é apagado, e os registros já feitos continuam sendo enviados.',
    },
  },
} satisfies HelpSection;
