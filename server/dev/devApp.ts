import cors from 'cors';
import express, { type Express } from 'express';
import onHeaders from 'on-headers';

import type { MailReceiver } from './mailReceiver.js';

/** Adds what the browser preview needs around the production app. */
export function createDevApp(app: Express, mailReceiver: MailReceiver): Express {
  const devApp = express();

  devApp.use(cors({ exposedHeaders: ['Content-Range', 'ETag', 'Retry-After'] }));
  devApp.use((_request, response, next) => {
    // Set last, to replace the same-origin policy that Helmet sets in `app`.
    onHeaders(response, () => response.setHeader('Cross-Origin-Resource-Policy', 'cross-origin'));
    next();
  });

  devApp.get('/dev/latest-mail', (request, response) => {
    const { to } = request.query;
    const mail = mailReceiver.findLatestMail(
      typeof to === 'string' ? to.trim().toLowerCase() : undefined,
    );
    response.set('Cache-Control', 'no-store');
    if (mail)
      response.json({ to: mail.to, subject: mail.subject, text: mail.text, code: mail.code });
    else response.status(404).json({ code: 'not_found', message: 'No mail has been received' });
  });

  return devApp.use(app);
}
