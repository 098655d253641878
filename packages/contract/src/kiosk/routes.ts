import { z } from "zod";
import { checkInAnswer } from "../attendance";
import { changePage, sinceRevision } from "../families";
import { id, instant, listOf, requiredName, text } from "../fields";
import { route } from "../route";
import { kioskCheckInFields } from "./check-in";
import { kioskPlan, kioskTurnout, pairedKiosk, rosterFamily, strayCheckIn } from "./records";

const forAdmins = { callers: ["admin"], topics: ["kiosks"] } as const;
const callers = ["kiosk"] as const;
/** "Access" makes the server check the kiosk's token again, and cut its socket. */
const ending = { topics: ["kiosks", "access"] } as const;

export const kioskRoutes = {
  addKiosk: route("POST /kiosks", {
    ...forAdmins,
    /** `replacesId` is the kiosk that this device was before, which may have been unlocked with no network. */
    input: z.object({ name: requiredName("Name this kiosk, such as Lobby."), replacesId: id.optional() }),
    output: z.object({ id: text, token: text }),
    // So that the token is never stored as the answer to a replay.
    ownTransactions: true,
  }),
  listKiosks: route("GET /kiosks", { ...forAdmins, output: listOf(pairedKiosk) }),
  revokeKiosk: route("DELETE /kiosks/:id", { ...forAdmins, ...ending, input: z.object({ id }) }),
  listStrayCheckIns: route("GET /stray-check-ins", { ...forAdmins, output: listOf(strayCheckIn) }),
  dismissStrayCheckIn: route("DELETE /stray-check-ins/:id", { ...forAdmins, input: z.object({ id }) }),

  syncRoster: route("GET /kiosk/roster", {
    callers,
    input: sinceRevision,
    output: changePage.extend({ items: z.array(rosterFamily) }),
    topics: ["families"],
    timeoutMs: 30_000,
  }),
  getKioskPlan: route("GET /kiosk/plan", {
    callers,
    output: kioskPlan,
    topics: ["events", "setup", "access"],
  }),
  getKioskTurnout: route("GET /kiosk/turnout", { callers, output: kioskTurnout, topics: ["attendance"] }),
  kioskCheckIn: route("POST /kiosk/events/:eventId/check-ins", {
    callers,
    input: kioskCheckInFields,
    output: checkInAnswer,
    topics: ["attendance"],
  }),
  kioskReprint: route("POST /kiosk/events/:eventId/reprints", {
    callers,
    input: z.object({ eventId: id, checkInId: id, at: instant }),
    topics: ["attendance"],
  }),
  unlockKiosk: route("POST /kiosk/unlock", { callers, ...ending }),
};
