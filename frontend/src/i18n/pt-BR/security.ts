export const security = {
  title: 'Segurança',
  description: 'Biometria e senha',
  access: 'Acesso',
  biometrics: {
    label: 'Desbloqueio por biometria',
    hint: 'Pede o rosto ou a digital ao abrir o Aboio e após {{minuteCount}} minutos fora dele.',
    notEnrolled: 'Cadastre seu rosto ou sua digital nos ajustes do celular para usar a biometria.',
    unavailable: 'Este celular não tem biometria, ou o Aboio não tem permissão para usar.',
    enable: 'Ativar biometria',
    enableTitle: 'Confirme sua senha',
    enableMessage:
      'Se a biometria falhar, a senha abre o Aboio mesmo sem sinal. Só esta confirmação precisa de internet.',
    enabled: 'Biometria ativada',
    disabled: 'Biometria desativada',
  },
  password: {
    change: 'Alterar senha',
    hint: 'Desconecta seus outros celulares',
    current: 'Senha atual',
    note: 'Seus outros celulares vão pedir a nova senha. O que eles ainda não enviaram fica guardado.',
    changed: 'Senha alterada',
  },
  protection: {
    title: 'Sempre ativo',
    database: 'Registros criptografados',
    databaseHint: 'A chave fica no cofre deste celular.',
    transport: 'Conexão protegida',
    transportHint: 'Tudo vai criptografado até o servidor.',
    backup: 'Fora do backup do celular',
    backupHint: 'A cópia de segurança é a sincronização.',
  },
  lock: {
    tagline: 'Olá, {{name}}.\nDesbloqueie para continuar.',
    prompt: 'Desbloquear o Aboio',
    usePassword: 'Usar senha',
    useBiometrics: 'Usar biometria',
    passwordHint: 'Funciona sem internet.',
    unlock: 'Desbloquear',
    signOut: 'Sair da conta',
  },
  errors: {
    biometrics_failed: 'A biometria não foi confirmada. Tente de novo.',
    biometrics_not_recognized: 'A biometria não foi reconhecida. Use sua senha.',
    unlock_delayed: 'Muitas tentativas. Espere {{minuteCount, number}} min ou use a biometria.',
    unlock_exhausted:
      'Tentativas esgotadas. Use a biometria, ou saia da conta e entre de novo com internet.',
  },
} as const;
