import type { CodePurpose } from '../auth/codeRules.js';
import { CODE_TTL_MINUTES } from '../common/signInRules.js';
import { resolvePackagePath } from '../paths.js';
import { renderTemplate } from '../templates.js';
import type { Mail } from './mailer.js';

const ICON_CONTENT_ID = 'icon@matwell';

const COPY_BY_PURPOSE = {
  signIn: {
    subjectSuffix: 'is your Matwell code',
    heading: 'Here is your code',
    instruction: 'Enter it in the Matwell app to continue.',
  },
  deleteAccount: {
    subjectSuffix: 'is your code to delete your Matwell account',
    heading: 'Delete your account?',
    instruction: 'Enter this code on the Delete account page to erase your Matwell account.',
  },
};

export function renderCodeMail(to: string, code: string, purpose: CodePurpose): Mail {
  const { subjectSuffix, heading, instruction } = COPY_BY_PURPOSE[purpose];
  const validity = `The code works once, for ${CODE_TTL_MINUTES} minutes.`;
  const footer = "Never share this code. If you didn't ask for it, you can ignore this e-mail.";

  return {
    to,
    subject: `${code} ${subjectSuffix}`,
    text: ['Matwell', heading, instruction, code, validity, footer].join('\n\n'),
    html: renderTemplate('codeMail', {
      heading,
      instruction,
      code,
      validity,
      footer,
      iconContentId: ICON_CONTENT_ID,
    }),
    // Embedded, because mail clients block remote images and SVG.
    attachments: [{ path: resolvePackagePath('public/icon.png'), cid: ICON_CONTENT_ID }],
  };
}
