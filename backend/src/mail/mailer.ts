export interface Mail {
  to: string;
  subject: string;
  /** Plain text only, so that no name in it can become markup. */
  text: string;
}

export interface Mailer {
  sendMail: (mail: Mail) => Promise<void>;
}
