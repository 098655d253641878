import { limits } from "@lambkin/domain";
import { Injectable } from "@nestjs/common";
import { differenceInHours } from "date-fns";
import { eq, sql } from "drizzle-orm";
import { now } from "../database/columns";
import { Database } from "../database/database";
import { kiosks } from "../kiosk/kiosk.tables";
import { members } from "../members/members.tables";
import { ministries } from "../setup/ministries.tables";
import { sessions } from "./auth.tables";
import type { Caller } from "./caller";
import { membershipColumns, membershipOf, ministryColumns } from "./memberships";
import { hashOf, tokenPrefixes } from "./secrets";

/** Turns a token into a caller. Nothing is cached, so lost access holds from the very next request. */
@Injectable()
export class Callers {
  private readonly sessionByToken;
  private readonly kioskByToken;

  constructor(private readonly db: Database) {
    const tokenHash = sql.placeholder("tokenHash");
    this.sessionByToken = db.prepared((orm) =>
      orm
        .select({
          sessionId: sessions.id,
          email: sessions.email,
          lastUsedAt: sessions.lastUsedAt,
          ...membershipColumns,
        })
        .from(sessions)
        .leftJoin(members, eq(members.id, sessions.memberId))
        .leftJoin(ministries, eq(ministries.id, members.ministryId))
        .where(eq(sessions.tokenHash, tokenHash))
        .prepare("session_by_token"),
    );
    this.kioskByToken = db.prepared((orm) =>
      orm
        .select({ kiosk: { id: kiosks.id }, ministry: ministryColumns })
        .from(kiosks)
        .innerJoin(ministries, eq(ministries.id, kiosks.ministryId))
        .where(eq(kiosks.tokenHash, tokenHash))
        .prepare("kiosk_by_token"),
    );
  }

  identify(token: string): Promise<Caller | undefined> {
    const tokenHash = hashOf(token);
    return token.startsWith(tokenPrefixes.kiosk) ? this.kiosk(tokenHash) : this.account(tokenHash);
  }

  private async kiosk(tokenHash: string): Promise<Caller | undefined> {
    const [row] = await this.kioskByToken().execute({ tokenHash });
    return row && { ...row, grants: ["kiosk"] };
  }

  private async account(tokenHash: string): Promise<Caller | undefined> {
    const [row] = await this.sessionByToken().execute({ tokenHash });
    if (!row) return undefined;
    const { sessionId, email, lastUsedAt, member, ministry, hasPortal } = row;
    const thisSession = eq(sessions.id, sessionId);

    const idleHours = differenceInHours(new Date(), lastUsedAt);
    const access =
      member && ministry ? membershipOf({ member, ministry, hasPortal }) : { grants: ["account" as const] };
    if (!access || idleHours >= limits.sessionIdleDays * 24) {
      await this.db.orm.delete(sessions).where(thisSession);
      return undefined;
    }
    // Once an hour is often enough, and keeps reads from becoming writes.
    if (idleHours >= 1) await this.db.orm.update(sessions).set({ lastUsedAt: now() }).where(thisSession);
    return { sessionId, email, ...access };
  }
}
