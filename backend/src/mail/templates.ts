import { RESET_CODE_LIFETIME_MINUTES } from '@aboio/domain/auth';
import { INVITE_LIFETIME_DAYS } from '@aboio/domain/members';

import type { Mail } from './mailer.ts';

interface InviteDetails {
  code: string;
  farmName: string;
  inviterName: string;
}

export function composeInviteMail(
  to: string,
  { code, farmName, inviterName }: InviteDetails,
): Mail {
  const paragraphs = [
    `${inviterName} convidou você para a equipe de ${farmName} no Aboio.`,
    'Instale o Aboio no celular, toque em "Tenho um convite" e informe este código:',
    code,
    `O código vale por ${INVITE_LIFETIME_DAYS} dias e só pode ser usado uma vez. Se você não esperava este convite, ignore esta mensagem.`,
  ];
  return { to, subject: `Convite para ${farmName} no Aboio`, text: paragraphs.join('\n\n') };
}

export function composeResetMail(to: string, code: string): Mail {
  const paragraphs = [
    'Informe este código no Aboio para criar uma nova senha:',
    code,
    `O código vale por ${RESET_CODE_LIFETIME_MINUTES} minutos. Não passe para ninguém, nem para o suporte. Se você não pediu, ignore esta mensagem: sua senha continua a mesma.`,
  ];
  return { to, subject: 'Código para redefinir sua senha do Aboio', text: paragraphs.join('\n\n') };
}
