import { saveSession } from "@lambkin/api";
import type { Account } from "@lambkin/contract";
import { createApp } from "@lambkin/mobile/create-app";
import { useEffect, useState, type ReactNode } from "react";
import { ComposerSheet } from "./composer-sheet";
import { tokenFor } from "./dev-server";
import { Drawer } from "./drawer";
import { services } from "./services";
import { linkedLogin } from "./this-device";

const App = createApp(services);

async function storeLogin(email: string): Promise<void> {
  const token = await tokenFor(email);
  const account = (await services.transport.send({ route: "getAccount", token }, 30_000)) as Account;
  await saveSession(services, { kind: "account", token, account });
}

export function DevApp(): ReactNode {
  const [ready, setReady] = useState(!linkedLogin);
  useEffect(() => {
    if (linkedLogin) void storeLogin(linkedLogin).finally(() => setReady(true));
  }, []);
  return (
    ready && (
      <App>
        <Drawer />
        <ComposerSheet />
      </App>
    )
  );
}
