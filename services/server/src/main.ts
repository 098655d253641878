import { createServer } from "./create-server";
import { readEnvironment, SettingError } from "./environment";
import { SmtpMailer } from "./mail/smtp-mailer";
import { GorushRelay } from "./push/gorush-relay";
import { inServerFolder } from "./server-folder";

async function start(): Promise<void> {
  const environment = readEnvironment(process.env);
  const server = await createServer({
    databaseUrl: environment.DATABASE_URL,
    publicUrl: environment.PUBLIC_URL,
    webRoot: inServerFolder("../../apps/mobile/dist"),
    trustProxy: environment.TRUST_PROXY,
    log: { level: environment.LOG_LEVEL },
    mailer: new SmtpMailer(environment.SMTP_URL, environment.MAIL_FROM),
    pushRelay: environment.PUSH_RELAY_URL ? new GorushRelay(environment.PUSH_RELAY_URL) : undefined,
  });
  server.enableShutdownHooks(["SIGINT", "SIGTERM"], { useProcessExit: true });
  await server.init();
  await server.listen(environment.PORT, environment.HOST).catch((error: Error) => {
    throw new SettingError(`HOST and PORT can't be listened on: ${error.message}.`);
  });
}

start().catch((error: unknown) => {
  console.error(error instanceof SettingError ? error.message : error);
  process.exit(1);
});
