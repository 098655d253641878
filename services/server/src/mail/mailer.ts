export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export abstract class Mailer {
  /** Resolves once a mail server has taken the mail. */
  abstract send(mail: Mail): Promise<void>;
}
