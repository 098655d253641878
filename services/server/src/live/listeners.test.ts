import { expect, test, vi } from "vitest";
import { Listeners } from "./listeners";

const buildCaller = (ministryId) => ({ ministry: { id: ministryId }, grants: ["staff"] });

test("a sign-out that arrives while a change of ministry is being checked closes the socket", async () => {
  const identify = vi.fn().mockResolvedValueOnce(buildCaller("grace"));
  const socket = { send: vi.fn(), once: vi.fn(), close: vi.fn() };
  const listeners = new Listeners({ identify });
  listeners.add(socket, "token");
  await expect.poll(() => socket.send).toHaveBeenCalled();

  identify.mockResolvedValueOnce(buildCaller("hope")).mockResolvedValueOnce(undefined);
  listeners.tell({ ministryId: "grace", topics: ["access"] });
  listeners.tell({ ministryId: "hope", topics: ["access"] });
  await expect.poll(() => socket.close).toHaveBeenCalled();
});
