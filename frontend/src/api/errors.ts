import { RuleError } from '@aboio/domain/errors';

/** The API gave no answer: no link, a timeout, or a response from a proxy or a captive portal. */
export class ConnectionError extends RuleError {
  constructor(reason: string) {
    super('no_connection', { reason });
  }
}

/** The server refused the refresh token, so the user must sign in again. */
export class SessionExpiredError extends RuleError {
  constructor() {
    super('session_expired');
  }
}
