import { screen } from "@testing-library/react-native";
import { memoryServer } from "./server";
import { launch, newMinistry, settle, tap, type } from "./support/app";

test("a new user signs in with a mailed code, creates a ministry and lands on Home", async () => {
  const server = memoryServer();
  const device = await launch(server);
  await type("Email", "Hannah@Example.org");
  await tap("Send code");
  await type("Code", "000000");
  expect(await screen.findByText("That code isn't right.")).toBeOnTheScreen();

  expect(screen.getByRole("button", { name: /Send a new code in/ })).toBeDisabled();
  await settle(31_000);
  await tap("Send a new code");
  await type("Code", ` ${server.db.codes.get("hannah@example.org")} `);

  await tap("Create a ministry");
  await type("Ministry name", "Grace Kids");
  await type("Your name", "Hannah Reed");
  await tap("Create ministry");

  expect(await screen.findByRole("heading", { name: /^Good / })).toBeOnTheScreen();
  expect([...server.db.ministries.values()]).toMatchObject([{ timezone: "America/Chicago", country: "US" }]);
  expect([...device.storage.values.values()].join()).not.toContain(device.secrets.values.get("token"));
});

test("a change made offline outlasts a restart and a refused session, and is sent once its author is back", async () => {
  const { server, admin } = await newMinistry();
  const device = await launch(server, { as: admin, path: "settings/rooms" });
  await tap("Add a room");
  server.offline = true;
  await type("Name", "Loft");
  await tap("Save");
  expect(await screen.findByText("Saved when back online")).toBeOnTheScreen();

  screen.unmount();
  server.db.sessions.clear();
  server.offline = false;
  await launch(server, { device });
  expect(await screen.findByLabelText("Email")).toHaveDisplayValue("hannah@example.org");
  expect([...device.storage.values.keys()]).toEqual([expect.stringContaining("/outbox/")]);

  await tap("Send code");
  await type("Code", server.db.codes.get("hannah@example.org"));
  await screen.findByRole("heading", { name: /^Good / });
  expect([...server.db.rooms.values()]).toMatchObject([{ name: "Loft" }]);
});

test("sign-in can be retried when the connection drops just after the code is accepted", async () => {
  const { server } = await newMinistry();
  const { send } = server.transport;
  server.transport.send = async (call) => {
    const response = await send(call);
    if (call.route === "verifyCode") server.offline = true;
    return response;
  };
  await launch(server);
  await type("Email", "hannah@example.org");
  await tap("Send code");
  await type("Code", server.db.codes.get("hannah@example.org"));
  await screen.findByText(/You're offline/);

  server.db.codes.clear();
  server.offline = false;
  await tap("Sign in");
  expect(await screen.findByRole("heading", { name: /^Good / })).toBeOnTheScreen();
});
