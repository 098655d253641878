import { spawn } from "node:child_process";
import { once } from "node:events";
import { readFileSync } from "node:fs";
import { setTimeout as sleep } from "node:timers/promises";
import { fileURLToPath } from "node:url";
import { clientFor } from "@lambkin/server/test/client";
import getPort from "get-port";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

export const productionEntry = fileURLToPath(new URL("../../services/server/dist/main.js", import.meta.url));
const rootPackage = JSON.parse(readFileSync(new URL("../../package.json", import.meta.url), "utf8"));

async function startMailSink() {
  const [mails, port] = [[], await getPort()];
  const sink = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ["STARTTLS"],
    onData: (stream, _session, done) =>
      simpleParser(stream).then((mail) => done(void mails.push(mail)), done),
  });
  // A drill kills the server in mid-conversation.
  sink.on("error", () => {});
  await new Promise((resolve) => sink.listen(port, "127.0.0.1", resolve));
  return {
    mails,
    url: `smtp://127.0.0.1:${port}`,
    stop: () => new Promise((resolve) => sink.close(resolve)),
  };
}

/** The production build as `npm start` runs it, mailing by real SMTP to a sink on loopback. */
export async function startProduction(databaseUrl, env = {}) {
  const [sink, port] = [await startMailSink(), await getPort()];
  const url = `http://127.0.0.1:${port}`;
  // The script ends in `exec`, so the child's pid is the server's, and signals reach it directly.
  const child = spawn(rootPackage.scripts.start, {
    shell: true,
    cwd: new URL("../..", import.meta.url),
    stdio: ["ignore", "inherit", "inherit"],
    env: {
      ...process.env,
      ...{
        DATABASE_URL: databaseUrl,
        SMTP_URL: sink.url,
        MAIL_FROM: "Grace Kids <kids@example.org>",
        PUBLIC_URL: url,
      },
      ...{ PORT: String(port), HOST: "127.0.0.1", LOG_LEVEL: "error", ...env },
    },
  });
  const exited = once(child, "exit");
  const nobody = clientFor(url);
  while (!(await nobody.health().catch(() => sleep(100)))) {
    if (child.exitCode !== null)
      throw new Error("The production server didn't start. Run `npm run build` first.");
  }

  const codeFor = (email) =>
    sink.mails.findLast((mail) => mail.to.text === email && /^\d{6}/.test(mail.subject))?.subject.slice(0, 6);
  return {
    url,
    pid: child.pid,
    mails: sink.mails,
    codeFor,
    async signIn(email) {
      await nobody.requestCode({ email });
      return (await nobody.verifyCode({ email, code: codeFor(email) })).token;
    },
    async stop(signal = "SIGTERM") {
      child.kill(signal);
      const [code] = await exited;
      await sink.stop();
      return code;
    },
  };
}

/** Goes through the real sign-in screens, from the first one. */
export async function signInOnScreen(page, server, email) {
  await page.getByLabel("Email", { exact: true }).fill(email);
  await page.getByRole("button", { name: "Send code" }).click();
  await page.getByRole("heading", { name: "Check your email" }).waitFor();
  await page.getByLabel("Code", { exact: true }).fill(await server.codeFor(email));
}
