import type { Group } from "@lambkin/contract";
import { isAttendanceRule } from "@lambkin/domain";
import { Injectable } from "@nestjs/common";
import { getTableColumns } from "drizzle-orm";
import type { MemberCaller } from "../auth/caller";
import { Database } from "../database/database";
import { Links } from "../database/links";
import { ownRow, ownRows } from "../database/scope";
import { AttendanceMatcher } from "./attendance-matcher";
import { checklistItems, groupMembers, groups } from "./groups.tables";

const pickedFor = new Links(groupMembers, groupMembers.groupId, groupMembers.personId);

@Injectable()
export class GroupMembership {
  constructor(
    private readonly db: Database,
    private readonly matcher: AttendanceMatcher,
  ) {}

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
