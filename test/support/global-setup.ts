import { fork } from "node:child_process";
import { once } from "node:events";
import { fileURLToPath } from "node:url";
import { createScratchDatabase } from "@lambkin/server/test/databases";
import getPort from "get-port";

const inDev = (path) => fileURLToPath(new URL(`../../dev/${path}`, import.meta.url));

/** One dev server and one database for the whole run. Each test makes a ministry of its own in it. */
export default async function startSite() {
  const [database, port] = [await createScratchDatabase(), await getPort()];
  const server = fork(inDev("server/dist/main.js"), {
    env: {
      ...process.env,
      DATABASE_URL: database.url,
      HOST: "127.0.0.1",
      PORT: String(port),
      WEB_ROOT: inDev("app/dist"),
    },
    execArgv: ["--enable-source-maps"],
    stdio: ["ignore", "pipe", "inherit", "ipc"],
  });
  server.stdout.on("data", (lines) =>
    String(lines)
      .match(/^\{"level".*/gm)
      ?.forEach((fault) => console.error(fault)),
  );

  const exited = once(server, "exit");
  const stop = async () => {
    server.kill();
    await exited;
    await database.drop();
  };
  const [news] = await Promise.race([once(server, "message"), exited]);
  if (news !== "ready") await stop().then(() => Promise.reject(new Error("The dev server didn't start.")));

  process.env.SITE_URL = `http://127.0.0.1:${port}`;
  return stop;
}
