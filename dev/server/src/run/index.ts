// `npm run dev`: the database, the dev server (restarted on each change) and Metro.
import { fork, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";
import { setTimeout as sleep } from "node:timers/promises";
import { localDatabaseUrl } from "@lambkin/server/test/databases";
import getPort, { portNumbers } from "get-port";
import { watch, type WatchOptions } from "rolldown";
import { loadConfig } from "rolldown/config";
import { adviceFor, createIfMissing } from "./database";

const databaseUrl = localDatabaseUrl();
await createIfMissing(databaseUrl).catch((error: NodeJS.ErrnoException) => {
  console.error(adviceFor(error, databaseUrl));
  process.exit(1);
});

const host = process.env.HOST;
const appPort = await getPort({ port: portNumbers(8081, 8181) });
const serverPort = await getPort({ port: portNumbers(3000, 3100) });
const [appUrl, serverUrl] = [
  `http://${host ?? "localhost"}:${appPort}`,
  `http://${host ?? "127.0.0.1"}:${serverPort}`,
];

const metro = fork(
  createRequire(import.meta.url).resolve("expo/bin/cli"),
  ["start", "--port", String(appPort), ...(host ? [] : ["--localhost"])],
  {
    cwd: new URL("../../../app", import.meta.url),
    execArgv: [],
    stdio: ["ignore", "inherit", "inherit", "ipc"],
    env: {
      ...process.env,
      ...{ EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_UNSTABLE_HEADLESS: "1", BROWSER: "none" },
      ...{ EXPO_PUBLIC_DEV_SERVER_URL: serverUrl, REACT_NATIVE_PACKAGER_HOSTNAME: host },
    },
  },
);

let server: ChildProcess | undefined;

async function restartServer(onReady: () => void): Promise<void> {
  if (server?.kill()) await once(server, "exit");
  const env = { ...process.env, PORT: String(serverPort), APP_URL: appUrl };
  server = fork("dist/main.js", { env, execArgv: ["--enable-source-maps"] }).once("message", onReady);
}

/** Has Metro bundle the app, so that the address opens at once. */
async function warmUp(): Promise<void> {
  const page = await fetch(appUrl).then(
    (response) => response.text(),
    () => "",
  );
  const bundle = /<script src="([^"]+)"/.exec(page)?.[1];
  if (bundle) await (await fetch(appUrl + bundle)).arrayBuffer();
  else await sleep(500).then(warmUp);
}

process.on("exit", () => [metro, server].forEach((child) => child?.kill()));
for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => process.exit());
metro.on("exit", (code) => process.exit(code));

const watcher = watch((await loadConfig("rolldown.config.mjs")) as WatchOptions[]);
const serverReady = new Promise<void>((resolve) => {
  let hasFailed = false;
  watcher.on("event", async (event) => {
    if (event.code === "START") hasFailed = false;
    if (event.code === "ERROR") {
      hasFailed = true;
      console.error(event.error.message);
    }
    if (event.code === "BUNDLE_END") await event.result.close();
    if (event.code === "END" && !hasFailed) await restartServer(resolve);
  });
});

async function seedDemo(): Promise<void> {
  const response = await fetch(`${serverUrl}/dev/demo`, { method: "POST" });
  if (!response.ok)
    console.error("Seeding the demo failed: see the error above. Drop the database to start afresh.");
}

await Promise.all([serverReady.then(seedDemo), warmUp()]);
console.log(`\nLambkin is ready at ${appUrl}${host ? `, and in Expo Go at exp://${host}:${appPort}` : ""}\n`);
