import { expect, test } from "vitest";
import { useSite } from "../../test/site";
import { Jobs } from "./jobs";

const site = useSite();

async function addLockedJob(workerId, lockAge) {
  const [{ id }] = await site.query("select id from graphile_worker.add_job('unregistered-task')");
  await site.query(
    "update graphile_worker._private_jobs set locked_by = $1, locked_at = now() - $2::interval where id = $3",
    [workerId, lockAge, id],
  );
}

test("only a job whose lock has timed out is unlocked", async () => {
  await addLockedJob("killed-worker", "4 minutes");
  await addLockedJob("running-worker", "20 seconds");
  await site.server.get(Jobs).unlockStaleJobs();
  expect(await site.query("select locked_by from graphile_worker.jobs order by id")).toEqual([
    { locked_by: null },
    { locked_by: "running-worker" },
  ]);
});
