import { randomUUID as uuid } from "node:crypto";
import { saveSession } from "@lambkin/api";
import { addMinutes } from "date-fns";
import { launch, newMinistry, tap, type } from "./app";
import { testDevice } from "./device";

const pin = "2468";

/** An event that starts now in the Loft, and Mia Alvarez, whose parent's phone ends in 0142. */
export async function seedMinistry() {
  const { server, admin } = await newMinistry();
  const [roomId, eventTypeId] = [uuid(), uuid()];
  await admin.addRoom({ id: roomId, name: "Loft" });
  await admin.addEventType({ id: eventTypeId, name: "Sunday" });
  await admin.addFamily({
    id: uuid(),
    people: [
      { id: uuid(), kind: "parent", first: "Rosa", last: "Alvarez", phone: "615-555-0142" },
      { id: uuid(), kind: "kid", first: "Mia", last: "Alvarez", allergies: "Peanuts" },
    ],
  });

  async function addEvent(minutesFromNow) {
    const startsAt = addMinutes(new Date(), minutesFromNow).toISOString();
    const endsAt = addMinutes(startsAt, 75).toISOString();
    const event = { id: uuid(), eventTypeId, roomIds: [roomId], startsAt, endsAt };
    await admin.addEvent(event);
    return event;
  }

  return { server, admin, addEvent, event: await addEvent(0) };
}

/** Starts from a stored kiosk session, which skips the setup screen. The device has a printer and no PIN. */
export async function launchLockedKiosk({ server, admin, event }, kioskOverrides = {}) {
  const device = testDevice();
  const { token } = await admin.addKiosk({ name: "Lobby" });
  Object.assign(server.db.sessions.get(token).kiosk, kioskOverrides);
  const { email, current } = await admin.getAccount();
  await saveSession(device, { kind: "kiosk", token, event, ministry: current.ministry, lockedBy: email });
  await device.printer.setPairing({ name: "Brother QL", size: "4x2" });
  return launch(server, { device });
}

/** Locks through the setup screen. The device has a PIN and no printer. */
export async function lockFromSetupScreen({ server, admin }) {
  const device = await launch(server, { as: admin, path: "kiosk" });
  await tap("Lock as a kiosk");
  await type("PIN", pin);
  await type("PIN again", pin);
  await tap("Save and lock");
  return device;
}

export async function enterDigits(digits) {
  for (const digit of digits) await tap(digit);
}

export async function openLeaderMenu() {
  await tap("Leaders");
  await enterDigits(pin);
  await tap("Open the menu");
}
