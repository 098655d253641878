import { dateIn } from "@lambkin/domain";
import type { Database } from "@lambkin/server";
import { clientFor } from "@lambkin/server/test/client";
import logins from "../../../logins.json";
import type { Demo } from "./demo";
import { addFamilies, addRecordChanges } from "./families";
import { addGroups } from "./groups";
import { addHistory } from "./history";
import { addKiosks } from "./kiosks";
import { addMoments } from "./moments";
import { ensureOpenEvent } from "./open-event";
import { addPhotos } from "./photos";
import { addPortal } from "./portal";
import { addSetup } from "./setup";
import { addTexts } from "./texting";
import { addDuplicates } from "./upkeep";

const steps: ((demo: Demo) => Promise<void>)[] = [
  // Each may use what the ones before it made.
  addSetup,
  addFamilies,
  addPhotos,
  addHistory,
  addKiosks,
  addGroups,
  addMoments,
  addTexts,
  addPortal,
  addRecordChanges,
  addDuplicates,
];

interface Site {
  url: string;
  db: Database;
  signIn: (email: string) => Promise<string>;
}

/** Makes the demo ministry once, and on every start brings its history up to date and opens an event. */
export async function prepareDemo({ url, db, signIn }: Site): Promise<void> {
  const as: Demo["as"] = async (email) => clientFor(url, await signIn(email));

  async function run(step: (demo: Demo) => Promise<void>): Promise<void> {
    const admin = await as(logins.admin);
    const ministry = (await admin.getAccount()).current?.ministry;
    // Whoever deleted the demo meant to.
    if (!ministry) return;
    const [setup, { items: families }] = [await admin.getSetup(), await admin.syncDirectory()];
    await step({ admin, as, db, ministry, setup, families, today: dateIn(ministry.timezone, new Date()) });
  }

  const finished = await db.pool.query("select from pg_namespace where nspname = 'demo_is_seeded'");
  if (finished.rowCount === 0) {
    // What an interrupted start left behind goes first.
    await db.pool.query(
      "delete from ministries where id in (select ministry_id from members where email = $1)",
      [logins.admin],
    );
    const machineZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
    const timezone = machineZone.includes("UTC") ? "America/Chicago" : machineZone;
    await (
      await as(logins.admin)
    ).createMinistry({ name: "Grace Kids", adminName: "Hannah Reed", timezone, country: "US" });
    for (const step of steps) await run(step);
    await db.pool.query("create schema demo_is_seeded");
  } else {
    await run(addHistory);
  }
  await run(ensureOpenEvent);
}
