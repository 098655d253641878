/** The Content-ID under which `html` refers to the logo, which the mailer attaches. */
export const logoContentId = "logo@lambkin";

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
