import { createTransport, type SendMailOptions } from 'nodemailer';

import type { Config } from '../config.js';

const CONNECT_STEP_TIMEOUT_MS = 7000;
/** Longer than a request waits, so that a slow provider's answer is still read. */
const REPLY_TIMEOUT_MS = 20_000;

export type Mail = Pick<SendMailOptions, 'to' | 'subject' | 'text' | 'html' | 'attachments'>;

export interface Mailer {
  /** Each step of the exchange has a timeout, and the whole has none. */
  sendMail(mail: Mail): Promise<void>;
}

export function createSmtpMailer(config: Config): Mailer {
  const transport = createTransport({
    url: config.smtpUrl,
    // Nodemailer lets no parameter of the URL turn this off.
    requireTLS: config.isSmtpTlsRequired,
    dnsTimeout: CONNECT_STEP_TIMEOUT_MS,
    connectionTimeout: CONNECT_STEP_TIMEOUT_MS,
    greetingTimeout: CONNECT_STEP_TIMEOUT_MS,
    socketTimeout: REPLY_TIMEOUT_MS,
  });

  return {
    async sendMail(mail) {
      await transport.sendMail({ ...mail, from: config.mailFrom });
    },
  };
}

/** Whether the SMTP server refused the address for good, as opposed to failing or deferring. */
export function isRecipientRejection(error: unknown): boolean {
  const { command, responseCode = 0 } = error as { command?: string; responseCode?: number };
  return command === 'RCPT TO' && responseCode >= 500;
}
