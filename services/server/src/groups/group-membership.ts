import type { Group } from "@lambkin/contract";
import { dateIn, isAttendanceRule, peopleInGroup, type GroupPeople } from "@lambkin/domain";
import { Injectable } from "@nestjs/common";
import { getTableColumns } from "drizzle-orm";
import type { MemberCaller } from "../auth/caller";
import { Database } from "../database/database";
import { Links } from "../database/links";
import { ownRow, ownRows } from "../database/scope";
import { FamilyRecords } from "../families/family-records";
import { found } from "../http/refusal";
import { AttendanceMatcher } from "./attendance-matcher";
import { checklistItems, groupMembers, groups } from "./groups.tables";

const pickedFor = new Links(groupMembers, groupMembers.groupId, groupMembers.personId);

@Injectable()
export class GroupMembership {
  constructor(
    private readonly db: Database,
    private readonly records: FamilyRecords,
    private readonly matcher: AttendanceMatcher,
  ) {}

  /** A group's kids and the parents who may know of them, as of now, without the archived. */
  async peopleIn(caller: MemberCaller, groupId: string): Promise<GroupPeople> {
    const group = found(await this.definitions(caller, groupId), "group");
    const today = dateIn(caller.ministry.timezone, new Date());
    return peopleInGroup(group, await this.records.load(caller), today);
  }

  /** Every group, or one, with all that `peopleInGroup` needs besides the families. */
  async definitions(caller: MemberCaller, groupId?: string): Promise<Group[]> {
    const { orm } = this.db;
    const rows = await orm
      .select({ ...getTableColumns(groups), pickedIds: pickedFor.idsOf(groups.id) })
      .from(groups)
      .where(groupId ? ownRow(caller, groups, groupId) : ownRows(caller, groups));
    const items = await orm
      .select()
      .from(checklistItems)
      .where(ownRows(caller, checklistItems))
      .orderBy(checklistItems.position);
    const kidsMeeting = await this.matcher.prepare(
      caller,
      rows.flatMap((row) => row.rules).filter(isAttendanceRule),
    );

    return rows.map((row) => {
      const rules = row.rules.filter(isAttendanceRule);
      return {
        ...row,
        attendanceMatches: rules.length > 0 ? kidsMeeting(rules) : null,
        checklist: items.filter((item) => item.groupId === row.id),
      };
    });
  }
}
