import { markSvg } from "@lambkin/theme";
import { once } from "es-toolkit";
import { createTransport } from "nodemailer";
import sharp from "sharp";
import { logoContentId, Mailer, type Mail } from "./mailer";

// Somebody is waiting at the sign-in screen, so a silent mail server must fail soon.
const timeouts = { connectionTimeout: 8_000, greetingTimeout: 8_000, socketTimeout: 12_000 };

// Mail clients drop SVG and block remote images, so the logo is an inline PNG.
const renderLogo = once(() => sharp(Buffer.from(markSvg)).png({ palette: true }).toBuffer());

export class SmtpMailer extends Mailer {
  private readonly transport;

  constructor(url: string, from: string) {
    super();
    // Auto-Submitted (RFC 3834) suppresses out-of-office replies.
    this.transport = createTransport(
      { url, ...timeouts },
      { from, headers: { "Auto-Submitted": "auto-generated" } },
    );
  }

  async send(mail: Mail): Promise<void> {
    const logo = { cid: logoContentId, filename: "lambkin.png", content: await renderLogo() };
    await this.transport.sendMail({ ...mail, attachments: [logo] });
  }
}
