import { saveSession } from "@lambkin/api";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { createApp } from "../../src/create-app";
import { memoryServer } from "../server";
import { testDevice } from "./device";

// Waiting costs no real time, and no timer outlives its test.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** An in-memory server with one ministry. `admin` calls its routes, to set data up. */
export async function newMinistry() {
  const server = memoryServer();
  const admin = server.signIn("hannah@example.org");
  await admin.createMinistry({
    name: "Grace Kids",
    timezone: "America/Chicago",
    country: "US",
    adminName: "Hannah Reed",
  });
  return { server, admin };
}

/** Starts the whole app, signed in `as` a client of the server, at the screen with this path. */
export async function launch(server, { as, path = "", device = testDevice() } = {}) {
  if (as) await saveSession(device, { kind: "account", token: as.token, account: await as.getAccount() });
  jest.spyOn(Linking, "getInitialURL").mockResolvedValue(`lambkin://${path}`);
  const App = createApp({ ...device, transport: server.transport });
  render(<App />);
  await settle();
  return device;
}

/** Lets promises, and timers that are due within this time, run out. */
export const settle = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));

export async function tap(name, role = "button") {
  fireEvent.press(await screen.findByRole(role, { name }));
  await settle();
}

export async function type(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await settle();
}
