export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export abstract class Mailer {
  /** The server's public address, for links in mails. */
  abstract readonly publicUrl: string;

  abstract sendMail(mail: Mail): Promise<void>;
}
