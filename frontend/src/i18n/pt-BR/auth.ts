export const auth = {
  tagline: 'Rebanho, campo e finanças.\nCom ou sem sinal.',
  email: 'E-mail',
  emailPlaceholder: 'voce@fazenda.com.br',
  password: 'Senha',
  newPassword: 'Nova senha',
  passwordHint: 'Pelo menos {{minLength}} caracteres.',
  signIn: 'Entrar',
  accountDeleted: 'Sua conta foi excluída, e os dados dela saíram deste celular.',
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
    draftMessage_one:
      '1 registro ficou pela metade, numa leitura, pesagem ou contorno. Ele fica guardado neste celular até você entrar de novo com esta conta.',
    draftMessage_other:
      '{{count, number}} registros ficaram pela metade, em leituras, pesagens ou contornos. Eles ficam guardados neste celular até você entrar de novo com esta conta.',
    uncoveredWarning:
      'Atenção: sem assinatura ativa, você só volta depois da renovação ou com um novo convite.',
  },
  reset: {
    action: 'Esqueci a senha',
    requestTitle: 'Recupere seu acesso',
    requestMessage: 'Informe o e-mail da sua conta para receber um código e criar outra senha.',
    sendCode: 'Enviar código',
    hasCode: 'Já tenho o código',
    title: 'Criar nova senha',
    codeTitle: 'Confira seu e-mail',
    codeMessage:
      'Se {{email}} tem conta no Aboio, o código chega em instantes e vale por {{minuteCount}} minutos. Olhe também no spam.',
    code: 'Código recebido',
    resend: 'Enviar outro código',
    resent: 'Pedido enviado. Use o código mais recente.',
    submit: 'Salvar senha e entrar',
    signInFailure: 'Sua nova senha foi salva. {{reason}}',
    contact: 'Precisa de ajuda? Fale com o suporte',
  },
  errors: {
    account_deleted: 'Esta conta foi excluída.',
    mail_unavailable:
      'A recuperação por e-mail não está disponível. Peça uma nova senha ao suporte.',
    password_incorrect: 'Senha incorreta.',
    password_too_short: 'Use pelo menos 8 caracteres.',
    reset_code_invalid: 'Código incorreto ou vencido. Confira ou peça outro.',
    reset_code_malformed: 'O código tem 8 números.',
    email_invalid: 'Informe um e-mail válido.',
    invalid_credentials: 'E-mail ou senha incorretos.',
    session_expired: 'Sua sessão expirou. Entre de novo: seus registros continuam neste celular.',
    subscription_inactive: 'Assinatura inativa — contrate no site',
  },
} as const;
