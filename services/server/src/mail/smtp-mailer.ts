import { createTransport } from "nodemailer";
import { Mailer, type Mail } from "./mailer";

// Somebody is waiting at the sign-in screen, so a silent mail server must fail soon.
const timeouts = { connectionTimeout: 8_000, greetingTimeout: 8_000, socketTimeout: 12_000 };

export class SmtpMailer extends Mailer {
  private readonly transport;

  constructor(url: string, from: string) {
    super();
    this.transport = createTransport({ url, ...timeouts }, { from });
  }

  async send(mail: Mail): Promise<void> {
    await this.transport.sendMail(mail);
  }
}
