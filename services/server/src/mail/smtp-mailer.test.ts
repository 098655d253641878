import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";
import { expect, onTestFinished, test } from "vitest";
import { composeMail } from "./letter";
import { SmtpMailer } from "./smtp-mailer";

/** Sends a letter to a loopback SMTP server and returns the message that the server received. */
async function sendLetter(fields = {}) {
  let received;
  const server = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ["STARTTLS"],
    async onData(stream, _session, callback) {
      received = await simpleParser(stream, { skipImageLinks: true });
      callback();
    },
  });
  await new Promise((resolve) => server.listen(0, "127.0.0.1", resolve));
  onTestFinished(() => new Promise((resolve) => server.close(resolve)));

  const mailer = new SmtpMailer(`smtp://127.0.0.1:${server.server.address().port}`, "kids@example.org");
  await mailer.send(
    composeMail({ to: "rosa@example.org", subject: "Hello", heading: "Hello", paragraphs: [], ...fields }),
  );
  return received;
}

test("a line break in a subject adds no header", async () => {
  const { subject, headers } = await sendLetter({ subject: "Niños\r\nReply-To: other@example.org" });
  expect(subject).toBe("Niños Reply-To: other@example.org");
  expect(headers.has("reply-to")).toBe(false);
});

test("markup in user text is escaped in the HTML part and unchanged in the text part", async () => {
  const { html, text } = await sendLetter({ heading: "<b>Kids</b> & Co", paragraphs: ["<b>Hannah</b>"] });
  expect(html).not.toContain("<b>");
  expect(text.trim()).toBe("<b>Kids</b> & Co\n\n<b>Hannah</b>");
});

test("the logo is an inline PNG that the HTML part references", async () => {
  const { html, attachments } = await sendLetter();
  expect(attachments).toMatchObject([{ contentType: "image/png", contentDisposition: "inline" }]);
  expect(html).toContain(`src="cid:${attachments[0].cid}"`);
});
