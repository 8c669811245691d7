import type { IssuedInvite } from '@aboio/domain/members';
import type { OnApplicationShutdown } from '@nestjs/common';
import type { Logger } from 'pino';

import type { Mail, Mailer } from './mailer.ts';

type MailDelivery = IssuedInvite['mailDelivery'];

export class MailService implements OnApplicationShutdown {
  private readonly pendingDeliveries = new Set<Promise<void>>();

  constructor(
    private readonly mailer: Mailer | undefined,
    private readonly logger: Logger,
  ) {}

  get isAvailable(): boolean {
    return this.mailer !== undefined;
  }

  /** Never rejects, and a shutdown waits for it, so a caller need not. */
  async sendMail(mail: Mail): Promise<MailDelivery> {
    if (!this.mailer) {
      return 'unavailable';
    }
    const delivery = this.mailer.sendMail(mail);
    this.pendingDeliveries.add(delivery);
    try {
      await delivery;
      return 'sent';
    } catch (error) {
      this.logger.warn({ err: error }, 'mail delivery failed');
      return 'failed';
    } finally {
      this.pendingDeliveries.delete(delivery);
    }
  }

  async onApplicationShutdown(): Promise<void> {
    await Promise.allSettled(this.pendingDeliveries);
  }
}
