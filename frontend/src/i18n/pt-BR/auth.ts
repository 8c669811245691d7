export const auth = {
  tagline: 'Rebanho, campo e finanças.\nCom ou sem sinal.',
  email: 'E-mail',
  emailPlaceholder: 'voce@fazenda.com.br',
  password: 'Senha',
  signIn: 'Entrar',
  firstAccessNote: 'O primeiro acesso precisa de internet.',
  signOut: {
    action: 'Sair',
    title: 'Sair da conta?',
    message:
      'Tudo já foi enviado. Os dados saem deste celular, e você vai precisar de internet para entrar de novo.',
    unsentMessage_one:
      '1 registro ainda não foi enviado. Ele fica guardado neste celular até você entrar de novo com esta conta.',
    unsentMessage_other:
      '{{count, number}} registros ainda não foram enviados. Eles ficam guardados neste celular até você entrar de novo com esta conta.',
  },
  errors: {
    email_invalid: 'Informe um e-mail válido.',
    invalid_credentials: 'E-mail ou senha incorretos.',
    session_expired: 'Sua sessão expirou. Entre de novo: seus registros continuam neste celular.',
    subscription_inactive: 'Assinatura inativa — contrate no site',
  },
} as const;
