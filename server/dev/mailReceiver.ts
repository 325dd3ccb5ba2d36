import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { simpleParser } from 'mailparser';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  html: string;
  code: string;
}

export interface MailReceiver {
  url: string;
  findLatestMail(to?: string): ReceivedMail | undefined;
  close(): Promise<void>;
}

/**
 * Starts an SMTP server on a free loopback port, by default without TLS or authentication. It
 * refuses a mail when `onMail` rejects.
 */
export async function startMailReceiver(
  onMail: (mail: ReceivedMail) => Promise<void> | void,
  options: SMTPServerOptions = {},
): Promise<MailReceiver> {
  const mails: ReceivedMail[] = [];

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    ...options,
    onData(stream, session, callback) {
      const to = session.envelope.rcptTo.map((recipient) => recipient.address).join(', ');
      simpleParser(stream)
        .then(async ({ subject = '', text = '', html }) => {
          const mail = {
            to,
            subject,
            text,
            html: html || '',
            code: text.match(/\b\d{6}\b/)?.[0] ?? '',
          };
          await onMail(mail);
          mails.push(mail);
        })
        .then(() => callback(), callback);
    },
  });
  smtpServer.on('error', (error: Error) => console.error(`SMTP receiver: ${error.message}`));
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `${options.secure ? 'smtps' : 'smtp'}://127.0.0.1:${(smtpServer.server.address() as AddressInfo).port}`,
    findLatestMail: (to) => mails.findLast((mail) => to === undefined || mail.to === to),
    close: () => new Promise((resolve) => smtpServer.close(() => resolve())),
  };
}
