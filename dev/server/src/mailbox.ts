import { Mailer, type Mail } from "@lambkin/server";

/** Stands in for SMTP: keeps each mail for the dev drawer, newest first, and prints it. */
export class Mailbox extends Mailer {
  readonly mails: Mail[] = [];

  send(mail: Mail): Promise<void> {
    this.mails.unshift(mail);
    console.log(`Mail to ${mail.to}: ${mail.subject}`);
    return Promise.resolve();
  }
}
