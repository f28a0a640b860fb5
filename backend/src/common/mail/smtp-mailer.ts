import { createTransport, type Transporter } from 'nodemailer';
import { z } from 'zod';

import { parseEnvironment } from '../config/parse-environment.js';
import { type Mail, Mailer } from './mailer.js';

const environmentSchema = z.object({
  PUBLIC_URL: z.url({
    protocol: /^https$/,
    error: 'must be an https URL such as https://api.example.com',
  }),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: 'must be a URL such as smtps://user:password@smtp.example.com',
  }),
  MAIL_FROM: z.string('must be a sender such as "Kasoti <no-reply@example.com>"'),
});

export class SmtpMailer extends Mailer {
  readonly publicUrl: string;
  private readonly transporter: Transporter;

  constructor(environment: NodeJS.ProcessEnv) {
    super();
    const variables = parseEnvironment(environmentSchema, environment);
    this.publicUrl = variables.PUBLIC_URL.replace(/\/$/, '');
    this.transporter = createTransport(variables.SMTP_URL, { from: variables.MAIL_FROM });
  }

  async sendMail(mail: Mail): Promise<void> {
    await this.transporter.sendMail(mail);
  }
}
