import type { Mail } from '../../common/mail/mailer.js';

export function buildResetMail(email: string, link: string): Mail {
  return {
    to: email,
    subject: 'Reset your Kasoti password',
    text: [
      'Open this link to choose a new password. It works once, for one hour.',
      link,
      'If you did not ask for this, ignore this email. Your password stays the same.',
    ].join('\n\n'),
  };
}
