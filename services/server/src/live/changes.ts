import type { Change } from "@lambkin/contract";
import { Injectable } from "@nestjs/common";
import { chunk } from "es-toolkit";
import { Database } from "../database/database";
import type { Scope } from "../database/scope";

export const changeChannel = "lambkin_changes";

export interface Notice extends Change {
  ministryId: string;
  /** Where given, these members hear it and nobody else does. */
  memberIds?: readonly string[];
}

/** A NOTIFY holds under 8,000 bytes. */
const membersPerNotice = 150;

@Injectable()
export class Changes {
  constructor(private readonly db: Database) {}

  /**
   * Tells the ministry's open devices, on every server process, once the current transaction commits.
   * A route's own `topics` are announced for it; call this for anything more.
   */
  async announce({ ministry }: Scope, change: Change, memberIds?: readonly string[]): Promise<void> {
    for (const batch of memberIds ? chunk(memberIds, membersPerNotice) : [undefined]) {
      const notice: Notice = { ...change, ministryId: ministry.id, memberIds: batch };
      await this.db.sendNotification(changeChannel, JSON.stringify(notice));
    }
  }
}
