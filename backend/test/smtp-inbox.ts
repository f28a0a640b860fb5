import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeAll } from 'vitest';

interface SmtpInbox {
  getUrl: () => string;
  getTexts: (recipient: string) => string[];
}

/** Runs an SMTP server on loopback for the enclosing file. Call it before `useTestApp`. */
export function useSmtpInbox(): SmtpInbox {
  const mails: { recipients: string[]; text: string }[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback): void {
      simpleParser(stream).then(({ text = '' }) => {
        mails.push({ recipients: session.envelope.rcptTo.map(({ address }) => address), text });
        callback();
      }, callback);
    },
  });
  beforeAll(async () => {
    await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  });
  afterAll(() => new Promise<void>((resolve) => smtpServer.close(resolve)));

  return {
    getUrl: () => `smtp://127.0.0.1:${(smtpServer.server.address() as AddressInfo).port}`,
    getTexts: (recipient) =>
      mails.filter((mail) => mail.recipients.includes(recipient)).map((mail) => mail.text),
  };
}
