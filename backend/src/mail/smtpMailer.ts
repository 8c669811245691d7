import { createTransport } from 'nodemailer';

import type { Mailer } from './mailer.ts';

/** An inviter waits for the outcome, and the app's request times out after 20 seconds. */
const STEP_TIMEOUT_MS = 6000;

export interface SmtpConfig {
  url: string;
  senderAddress: string;
}

export function createSmtpMailer({ url, senderAddress }: SmtpConfig): Mailer {
  const transport = createTransport({
    url,
    dnsTimeout: STEP_TIMEOUT_MS,
    connectionTimeout: STEP_TIMEOUT_MS,
    greetingTimeout: STEP_TIMEOUT_MS,
    socketTimeout: STEP_TIMEOUT_MS,
  });
  return {
    async sendMail(mail) {
      await transport.sendMail({ ...mail, from: { name: 'Aboio', address: senderAddress } });
    },
  };
}
