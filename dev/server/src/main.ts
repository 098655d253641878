import { createServer, Database, Sessions } from "@lambkin/server";
import { localDatabaseUrl } from "@lambkin/server/test/databases";
import { once } from "es-toolkit";
import { prepareDemo } from "./demo";
import { LocalRelay } from "./local-relay";
import { Mailbox } from "./mailbox";

const { PORT = "3000", HOST = "127.0.0.1", APP_URL, WEB_ROOT } = process.env;

const mailbox = new Mailbox();
const relay = new LocalRelay();
const server = await createServer({
  databaseUrl: localDatabaseUrl(),
  publicUrl: APP_URL ?? `http://localhost:${PORT}`,
  webRoot: WEB_ROOT,
  log: { level: "warn" },
  mailer: mailbox,
  pushRelay: relay,
});
const signIn = (email: string): Promise<string> => server.get(Sessions).open(email);
const demo = once(async () => prepareDemo({ url: await server.getUrl(), db: server.get(Database), signIn }));

// Metro serves the app from another port.
if (APP_URL) server.enableCors({ origin: APP_URL, methods: "*", maxAge: 600 });

server
  .getHttpAdapter()
  .getInstance()
  .post("/dev/demo", () => demo().then(() => ({ ready: true })))
  .get("/dev/mail", () => mailbox.mails)
  .post<{ Body: { token: string } }>("/dev/pushes", ({ body }) => relay.collect(body.token))
  .post<{ Body: { email: string } }>("/dev/sign-in", async ({ body }) => ({
    token: await signIn(body.email),
  }));

server.enableShutdownHooks();
await server.listen(PORT, HOST);
process.send?.("ready");
