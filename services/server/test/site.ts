import { afterAll, beforeAll } from "vitest";
import { createServer, Database, Sessions } from "../src";
import { clientFor } from "./client";
import { createScratchDatabase } from "./databases";

/** The real server on a database of its own, for one test file. Its mail and its log are kept to look at. */
export function useSite({ databaseProxy, ...options } = {}) {
  let database;
  const site = {
    url: "",
    databaseUrl: "",
    server: undefined,
    nobody: undefined,
    mails: [],
    logLines: [],
    mailer: { send: async (mail) => void site.mails.push(mail) },
    signIn: (email) => site.server.get(Sessions).open(email),
    query: async (text, values = []) => (await site.server.get(Database).pool.query(text, values)).rows,
  };

  beforeAll(async () => {
    database = await createScratchDatabase();
    site.databaseUrl = database.url;
    site.server = await createServer({
      databaseUrl: databaseProxy ? await databaseProxy.start(database.url) : database.url,
      publicUrl: "https://kids.example.org",
      mailer: site.mailer,
      log: { level: "info", stream: { write: (line) => site.logLines.push(line) } },
      ...options,
    });
    await site.server.listen(0, "127.0.0.1");
    site.url = await site.server.getUrl();
    site.nobody = clientFor(site.url);
  });

  afterAll(async () => {
    await site.server?.close();
    await database?.drop();
  });

  return site;
}
