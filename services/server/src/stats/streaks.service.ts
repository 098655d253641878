import type { EventType, Input, StreakReport } from "@lambkin/contract";
import {
  boundsIn,
  chosenRange,
  dateIn,
  driftLookBack,
  gatheringsOf,
  marksOf,
  streakCounter,
  streakTests,
  trimTimeline,
  type Marks,
  type RangeChoice,
} from "@lambkin/domain";
import { Injectable } from "@nestjs/common";
import { eq, not, type SQL } from "drizzle-orm";
import { now } from "../database/columns";
import { Database } from "../database/database";
import { ownRows } from "../database/scope";
import { found } from "../http/refusal";
import { eventTypes } from "../setup/setup.tables";
import { PresenceRecords, type InMinistry } from "./presence-records";

type ReportTimeline = Omit<StreakReport, "items">;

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
    return this.count(
      caller,
      await this.timeline(caller, { ...type, streaksBy: by ?? type.streaksBy }, range),
    );
  }

  async drifting(caller: InMinistry): Promise<StreakReport[]> {
    return (await this.eachType(caller, { period: "12-weeks" }))
      .map((report) => ({ ...report, items: report.items.filter(streakTests.drifting) }))
      .filter(({ items }) => items.length > 0);
  }

  async ofKid(caller: InMinistry, kidId: string): Promise<StreakReport[]> {
    const reports = await this.eachType(caller, { period: "12-months" }, kidId);
    return reports.filter(({ items }) => items[0]?.lastSeen);
  }

  /** Each kid's marks up to today: enough for `attendedOfLast(marks, count)`, and for `driftOf(marks)`. */
  async recentMarks(caller: InMinistry, eventTypeId: string, count = 0): Promise<Map<string, Marks>> {
    const timeline = await this.timeline(
      caller,
      await this.type(caller, eventTypeId),
      { period: "4-weeks" },
      count,
    );
    const gatherings = gatheringsOf(timeline);
    const kids = await this.records.kids(caller, timeline.events);
    return new Map(kids.map(({ personId, presence }) => [personId, marksOf(presence, gatherings)]));
  }

  private async eachType(
    caller: InMinistry,
    range: RangeChoice,
    onlyKidId?: string,
  ): Promise<StreakReport[]> {
    const reports = [];
    for (const type of await this.types(caller, not(eventTypes.archived)))
      reports.push(await this.count(caller, await this.timeline(caller, type, range), onlyKidId));
    return reports;
  }

  private async timeline(
    caller: InMinistry,
    { id: eventTypeId, streaksBy: by }: EventType,
    choice: RangeChoice,
    lookBack = 0,
  ): Promise<ReportTimeline> {
    const { timezone } = caller.ministry;
    const asOf = now();
    const [range, today] = [chosenRange(choice, asOf, caller.ministry), dateIn(timezone, asOf)];
    const all = await this.records.events(caller, { eventTypeId, before: boundsIn(timezone, range).end });
    // A day still to come counts for nobody, unless a kid is somehow checked in to it already.
    const events = all.filter(({ date, empty }) => date <= today || !empty);
    const whole = { ...range, eventTypeId, by, asOf, events };
    return { ...whole, events: trimTimeline(whole, Math.max(lookBack, driftLookBack)) };
  }

  private async count(
    caller: InMinistry,
    timeline: ReportTimeline,
    onlyKidId?: string,
  ): Promise<StreakReport> {
    const { eventTypeId, events } = timeline;
    const streakOf = streakCounter(timeline);
    const kids = await this.records.kids(caller, events, onlyKidId);
    const items = kids.map((kid) => Object.assign(streakOf(kid.presence), kid));

    const before = events[0]?.startsAt;
    const unseen = before ? items.filter(({ lastSeen }) => !lastSeen) : [];
    const seenEarlier = await this.records.lastSeen(
      caller,
      { eventTypeId, before },
      unseen.map(({ personId }) => personId),
    );
    for (const kid of unseen) kid.lastSeen = seenEarlier.get(kid.personId) ?? null;
    return { ...timeline, items };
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
