import { randomUUID as uuid } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { clientFor } from "@lambkin/server/test/client";
import { queryOnce } from "@lambkin/server/test/databases";
import { kid, newMinistry } from "@lambkin/server/test/ministry";
import { expect, test } from "../support/hosting";
import { signInOnScreen } from "../support/production";

const cutConnections =
  "select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()";

test("in a rush, a killed server and cut database connections lose and double nothing, and the room catches up", async ({
  hosting,
  open,
}) => {
  const database = await hosting.database();
  const [lasting, doomed] = await Promise.all([
    hosting.start(database, { LOG_LEVEL: "silent" }),
    hosting.start(database),
  ]);
  const ministry = await newMinistry(lasting);
  const event = await ministry.addEvent();
  const [roomId] = event.roomIds;
  const families = await Promise.all(
    [0, 1, 2, 3].map((family) =>
      ministry.addFamily(Array.from({ length: 30 }, (_, at) => kid(`Kid ${family}.${at}`))),
    ),
  );
  const queue = families.flatMap((family) => family.people);

  const room = await open(null, lasting.url);
  await signInOnScreen(room, lasting, ministry.adminEmail);
  await room.getByRole("heading", { name: /^Good / }).waitFor();
  await room.goto(`${lasting.url}/events/${event.id}/rooms/${roomId}`);
  await expect(room.getByRole("group", { name: "Kids" })).toContainText("0");

  const clients = [lasting, doomed].map((server) => clientFor(server.url, ministry.admin.token));
  const acknowledged = [];
  // As a device would: the same uuid again, at either server, until there is an answer.
  async function checkIn({ id: personId }, id = uuid(), tries = 0) {
    const answer = await clients[(queue.length + tries) % 2]
      .checkIn({ id, eventId: event.id, kids: [{ personId, roomId }] })
      .catch((error) => {
        if (error.status < 500 || tries > 200) throw error;
      });
    if (!answer) return sleep(50).then(() => checkIn({ id: personId }, id, tries + 1));
    const count = acknowledged.push({ person_id: personId, claim_code: answer.claimCode });
    if (count === 25) await doomed.stop("SIGKILL");
    if (count === 60 || count === 110) await queryOnce(database, cutConnections);
  }
  await Promise.all(
    Array.from({ length: 20 }, async () => {
      while (queue.length > 0) await checkIn(queue.pop());
    }),
  );

  const stored = await queryOnce(
    database,
    "select person_id, claim_code from attendance full join check_ins c on c.id = check_in_id",
  );
  expect(stored).toHaveLength(120);
  expect(stored).toEqual(expect.arrayContaining(acknowledged));
  await expect(room.getByRole("group", { name: "Kids" })).toContainText("120");
});
