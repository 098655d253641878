import { Client, ClientScope, explainFailure, Refused, Unreachable, type AppServices } from "@lambkin/api";
import { CrashGuard, toast, UiRoot } from "@lambkin/ui";
import { Image } from "expo-image";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, type ComponentType, type PropsWithChildren, type ReactElement } from "react";
import { useErrorBoundary } from "react-error-boundary";
import { AppState } from "react-native";
import { RootNavigator } from "./navigation/root-navigator";

function Started({ client, children }: PropsWithChildren<{ client: Client }>): ReactElement {
  const { showBoundary } = useErrorBoundary();
  useEffect(() => {
    void client.start().catch(showBoundary).finally(SplashScreen.hide);
    // A phone that wakes may hold a socket that died while it slept.
    const waking = AppState.addEventListener("change", (state) => {
      if (state === "active") client.standing.getState()?.workspace.catchUp();
    });
    return () => {
      waking.remove();
      client.stop();
    };
  }, [client, showBoundary]);

  return (
    <ClientScope client={client}>
      <RootNavigator />
      {children}
    </ClientScope>
  );
}

/** The whole app, on the services that an entry point hands in. Any children are drawn over it. */
export function createApp(services: AppServices): ComponentType<PropsWithChildren> {
  // Otherwise the splash screen hides at the first frame, before the fonts and the stored session have loaded.
  void SplashScreen.preventAutoHideAsync();
  const client = new Client(services, (message) => toast(message, "honey"));
  const record = (error: unknown): void => services.crashes.record(error);

  // Children's photos must not outlive the session that could see them.
  client.standing.subscribe((now, before) => {
    if (now && before?.session && now.key !== before.key)
      Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]).catch(record);
  });

  function explain(error: unknown): string {
    if (!(error instanceof Refused || error instanceof Unreachable)) record(error);
    return explainFailure(error);
  }

  return function App({ children }) {
    return (
      <UiRoot explain={explain}>
        <CrashGuard onError={record}>
          <Started client={client}>{children}</Started>
        </CrashGuard>
      </UiRoot>
    );
  };
}
