import type { CountedEvent, EventType, Input, StreakReport } from "@lambkin/contract";
import {
  boundsIn,
  chosenRange,
  dateIn,
  driftLookBack,
  driftOf,
  gatheringsOf,
  instantIn,
  marksOf,
  needsPriorStreak,
  shiftDate,
  streakCounter,
  trimTimeline,
  type Instant,
  type Marks,
  type PriorStreak,
  type RangeChoice,
} from "@lambkin/domain";
import { Injectable } from "@nestjs/common";
import { eq, not, type SQL } from "drizzle-orm";
import { now } from "../database/columns";
import { Database } from "../database/database";
import { ownRows } from "../database/scope";
import { found } from "../http/refusal";
import { eventTypes } from "../setup/setup.tables";
import { PresenceRecords, type InMinistry, type KidPresence } from "./presence-records";

/** An event type's events up to a range's end, split into those that a report carries and those before them. */
interface EventHistory {
  timeline: Omit<StreakReport, "items">;
  priorEvents: CountedEvent[];
}

/** Allows for cancelled weeks in a weekly event type. */
const marginWeeks = 4;

/** One step of reading back from a timeline's first event. */
interface PriorPage {
  gatheringCount: number;
  /** How many marks of that timeline a device can correct offline. */
  correctionCount: number;
}

const firstPriorPage: PriorPage = { gatheringCount: 10, correctionCount: 1 };
const pageGrowthFactor = 4;

function splitHistory(untrimmed: EventHistory["timeline"], lookBack: number): EventHistory {
  const events = trimTimeline(untrimmed, lookBack);
  const priorEvents = untrimmed.events.slice(0, untrimmed.events.length - events.length);
  return { timeline: { ...untrimmed, events }, priorEvents };
}

@Injectable()
export class StreaksService {
  constructor(
    private readonly db: Database,
    private readonly records: PresenceRecords,
  ) {}

  async report(
    caller: InMinistry,
    { eventTypeId, by, ...range }: Input<"listStreaks">,
  ): Promise<StreakReport> {
    const type = await this.type(caller, eventTypeId);
    const history = await this.loadHistory(caller, { ...type, streaksBy: by ?? type.streaksBy }, range);
    return this.buildReport(
      caller,
      history,
      await this.records.listPresences(caller, history.timeline.events),
    );
  }

  async drifting(caller: InMinistry): Promise<StreakReport[]> {
    const reports = [];
    for (const type of await this.types(caller, not(eventTypes.archived))) {
      const timeline = await this.loadRecentTimeline(caller, type, { period: "12-weeks" }, driftLookBack);
      // Without a gathering in the range the type is out of season, and its last misses would be reported forever.
      if (!timeline.events.some(({ date }) => date >= timeline.from)) continue;
      const gatherings = gatheringsOf(timeline);
      const kids = await this.records.listPresences(caller, timeline.events);
      const driftingKids = kids.filter(({ presence }) => driftOf(marksOf(presence, gatherings)) > 0);
      // A drifting kid has both attended and missed within `timeline`, so no prior event affects their figures.
      const history = { timeline, priorEvents: [] };
      if (driftingKids.length > 0) reports.push(await this.buildReport(caller, history, driftingKids));
    }
    return reports;
  }

  async ofKid(caller: InMinistry, kidId: string): Promise<StreakReport[]> {
    const reports = [];
    for (const type of await this.types(caller, not(eventTypes.archived))) {
      const history = await this.loadHistory(caller, type, { period: "12-months" });
      const kids = await this.records.listPresences(caller, history.timeline.events, [kidId]);
      reports.push(await this.buildReport(caller, history, kids));
    }
    return reports.filter(({ items }) => items[0]?.lastSeen);
  }

  /** Each kid's marks up to today: at least the last `count` finished gatherings. */
  async recentMarks(caller: InMinistry, eventTypeId: string, count: number): Promise<Map<string, Marks>> {
    const type = await this.type(caller, eventTypeId);
    const timeline = await this.loadRecentTimeline(caller, type, { period: "4-weeks" }, count);
    const gatherings = gatheringsOf(timeline);
    const kids = await this.records.listPresences(caller, timeline.events);
    return new Map(kids.map(({ personId, presence }) => [personId, marksOf(presence, gatherings)]));
  }

  /** Reads `count` weeks and a margin, and the whole history only if they hold too few finished gatherings. */
  private async loadRecentTimeline(
    caller: InMinistry,
    type: EventType,
    range: RangeChoice,
    count: number,
  ): Promise<EventHistory["timeline"]> {
    const { timezone } = caller.ministry;
    const firstDate = shiftDate(dateIn(timezone, now()), { weeks: -(count + marginWeeks) });
    const recent = await this.loadHistory(
      caller,
      type,
      range,
      count,
      instantIn(timezone, firstDate, "00:00"),
    );
    const finishedCount = gatheringsOf(recent.timeline).filter(({ ended }) => ended).length;
    const history = finishedCount >= count ? recent : await this.loadHistory(caller, type, range, count);
    return history.timeline;
  }

  private async loadHistory(
    caller: InMinistry,
    { id: eventTypeId, streaksBy: by }: EventType,
    choice: RangeChoice,
    lookBack = driftLookBack,
    since?: Instant,
  ): Promise<EventHistory> {
    const { timezone } = caller.ministry;
    const asOf = now();
    const [range, today] = [chosenRange(choice, asOf, caller.ministry), dateIn(timezone, asOf)];
    const all = await this.records.listEvents(caller, eventTypeId, boundsIn(timezone, range).end, since);
    // A day still to come counts for nobody, unless a kid is somehow checked in to it already.
    const events = all.filter(({ date, empty }) => date <= today || !empty);
    return splitHistory({ ...range, eventTypeId, by, asOf, events }, lookBack);
  }

  private async buildReport(
    caller: InMinistry,
    history: EventHistory,
    kids: KidPresence[],
    priorPage = firstPriorPage,
  ): Promise<StreakReport> {
    const priorByKid = await this.loadPriorStreaks(caller, history, kids, priorPage);
    const countStreak = streakCounter(history.timeline);
    const items = kids.map(({ personId, presence }) => {
      const prior = priorByKid.get(personId);
      return { personId, presence, prior, ...countStreak(presence, prior) };
    });
    return { ...history.timeline, items };
  }

  /**
   * Reads the last `gatheringCount` gatherings of `priorEvents`, only for the kids whose figures can depend on them.
   * `buildReport` then recurses to older pages for the few kids that one page doesn't settle.
   */
  private async loadPriorStreaks(
    caller: InMinistry,
    { timeline, priorEvents }: EventHistory,
    kids: KidPresence[],
    { gatheringCount, correctionCount }: PriorPage,
  ): Promise<Map<string, PriorStreak>> {
    const gatherings = gatheringsOf(timeline);
    const kidIds = kids
      .filter(({ presence }) => needsPriorStreak(marksOf(presence, gatherings), correctionCount))
      .map(({ personId }) => personId);
    if (priorEvents.length === 0 || kidIds.length === 0) return new Map();

    const page = splitHistory({ ...timeline, events: priorEvents }, gatheringCount);
    const presences = await this.records.listPresences(caller, page.timeline.events, kidIds);
    const nextPage = { gatheringCount: gatheringCount * pageGrowthFactor, correctionCount: 0 };
    const { items } = await this.buildReport(caller, page, presences, nextPage);
    return new Map(
      items.map(({ personId, overall, lastSeen }) => [personId, { current: overall, lastSeen }]),
    );
  }

  private async type(caller: InMinistry, id: string): Promise<EventType> {
    return found(await this.types(caller, eq(eventTypes.id, id)), "event type");
  }

  private types(caller: InMinistry, condition: SQL): Promise<EventType[]> {
    return this.db.orm
      .select()
      .from(eventTypes)
      .where(ownRows(caller, eventTypes, condition))
      .orderBy(eventTypes.position);
  }
}
