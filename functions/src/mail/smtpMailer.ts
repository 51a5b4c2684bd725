import { createTransport } from 'nodemailer';
import { bankConfig } from '../../../domain/bankConfig';
import { SECOND_MS } from '../../../domain/time';
import type { Mailer } from './mailer';

const SMTP_TIMEOUT_MS = 15 * SECOND_MS;

interface SmtpSettings {
  /** Such as `smtps://user:password@mail.example.com`. */
  url: string;
  senderAddress: string;
}

/** Reads the settings per message, because a secret has no value at deploy time. */
export function createSmtpMailer(getSettings: () => SmtpSettings): Mailer {
  return {
    async sendMail({ to, subject, text }) {
      const { url, senderAddress } = getSettings();
      const transport = createTransport({
        url,
        dnsTimeout: SMTP_TIMEOUT_MS,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      });
      await transport.sendMail({
        from: { name: bankConfig.name, address: senderAddress },
        // A string would be parsed as a list of addresses.
        to: { name: '', address: to },
        subject,
        text,
      });
    },
  };
}
