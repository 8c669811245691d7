import type { Mailer } from '@backend/mail/mailer.ts';

/** Prints each mail, with its invite or reset code, and sends nothing. */
export const consoleMailer: Mailer = {
  sendMail({ to, subject, text }) {
    console.log(`To: ${to}\nSubject: ${subject}\n\n${text}\n`);
    return Promise.resolve();
  },
};
