import { createTransport, type SendMailOptions } from 'nodemailer';
import pTimeout from 'p-timeout';

import type { Config } from '../config.js';

/** Below the app's 10 s timeout, so that the app receives the 503. */
const SMTP_TIMEOUT_MS = 7000;

export type Mail = Pick<SendMailOptions, 'to' | 'subject' | 'text' | 'html' | 'attachments'>;

export interface Mailer {
  sendMail(mail: Mail): Promise<void>;
}

export function createSmtpMailer(config: Config): Mailer {
  const transport = createTransport({
    url: config.smtpUrl,
    // Nodemailer lets no parameter of the URL turn this off.
    requireTLS: config.isSmtpTlsRequired,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    async sendMail(mail) {
      // The transport's timeouts close the socket, but each covers only one step of the exchange.
      await pTimeout(transport.sendMail({ ...mail, from: config.mailFrom }), {
        milliseconds: SMTP_TIMEOUT_MS,
      });
    },
  };
}

/** Whether the SMTP server refused the address for good, as opposed to failing or deferring. */
export function isRecipientRejection(error: unknown): boolean {
  const { command, responseCode = 0 } = error as { command?: string; responseCode?: number };
  return command === 'RCPT TO' && responseCode >= 500;
}
