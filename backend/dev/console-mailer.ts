import { type Mail, Mailer } from '../src/common/mail/mailer.js';

export class ConsoleMailer extends Mailer {
  constructor(readonly publicUrl: string) {
    super();
  }

  async sendMail(mail: Mail): Promise<void> {
    console.log(`\nMail to ${mail.to}: ${mail.subject}\n\n${mail.text}\n`);
  }
}
