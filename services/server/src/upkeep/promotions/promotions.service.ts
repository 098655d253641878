import type { Input, Output, Promotion } from "@lambkin/contract";
import { dateIn, formatDate, isSameSchoolYear, planSchoolYear } from "@lambkin/domain";
import { Injectable } from "@nestjs/common";
import { count, desc, eq, getTableColumns, isNull, sql } from "drizzle-orm";
import type { MemberCaller } from "../../auth/caller";
import { now } from "../../database/columns";
import { Database } from "../../database/database";
import { ownRow, ownRows } from "../../database/scope";
import { Directory } from "../../families/directory";
import { families, people } from "../../families/families.tables";
import { Refusal } from "../../http/refusal";
import { gradeMoves, promotions } from "./promotions.tables";

const theirMove = eq(people.id, gradeMoves.personId);
const unchangedSince = sql`${people.grade} is not distinct from ${gradeMoves.toGrade}`;

@Injectable()
export class PromotionsService {
  constructor(
    private readonly db: Database,
    private readonly directory: Directory,
  ) {}

  async last(caller: MemberCaller): Promise<Promotion | undefined> {
    const [last] = await this.db.orm
      .select({
        ...getTableColumns(promotions),
        moved: count(people.id),
        archived: sql`count(*) filter (where ${gradeMoves.archived})`.mapWith(Number),
        undoable: sql`count(${people.id}) filter (where ${unchangedSince})`.mapWith(Number),
      })
      .from(promotions)
      .leftJoin(gradeMoves, eq(gradeMoves.promotionId, promotions.id))
      .leftJoin(people, theirMove)
      .where(ownRows(caller, promotions))
      .groupBy(promotions.id)
      .orderBy(desc(promotions.ranAt))
      .limit(1);
    return last;
  }

  promote(caller: MemberCaller, { id, again, ...choices }: Input<"promoteGrades">): Promise<void> {
    const { id: ministryId, timezone } = caller.ministry;
    return this.directory.edit(caller, async () => {
      const { orm } = this.db;
      const [last, ranAt] = [await this.last(caller), now()];
      // A second try after a lost answer.
      if (last?.id === id) return [];
      const lastRun = last && dateIn(timezone, last.ranAt);
      if (lastRun && !again && isSameSchoolYear(lastRun, dateIn(timezone, ranAt))) {
        const when = formatDate(lastRun, "withYear");
        throw new Refusal(
          "choice_needed",
          `Grades already moved up on ${when}. Confirm that they should move again.`,
        );
      }

      const kids = await orm
        .select({ id: people.id, grade: people.grade })
        .from(people)
        .where(ownRows(caller, people, eq(people.kind, "kid"), isNull(people.archivedAt)));
      await orm
        .insert(promotions)
        .values({ id, ministryId, ranAt, memberId: caller.member.id, topGrade: choices.topGrade });
      await this.db.insertAll(
        gradeMoves,
        planSchoolYear(kids, choices).map((move) => ({ ...move, ministryId, promotionId: id })),
      );
      const moved = await orm
        .update(people)
        .set({
          grade: gradeMoves.toGrade,
          archivedAt: sql`case when ${gradeMoves.archived} then ${ranAt}::timestamptz end`,
        })
        .from(gradeMoves)
        .where(ownRows(caller, people, theirMove, eq(gradeMoves.promotionId, id)))
        .returning({ familyId: people.familyId });
      return moved.map(({ familyId }) => familyId);
    });
  }

  async undo(caller: MemberCaller, id: string): Promise<Output<"undoPromotion">> {
    let restored: { familyId: string }[] = [];
    await this.directory.edit(caller, async () => {
      const { orm } = this.db;
      const last = await this.last(caller);
      if (last?.id !== id) throw new Refusal("conflict", "Only the latest move up can be undone.");

      // Whoever was archived later for another reason, alone or with their family, stays archived.
      const familyArchivedAt = sql`(select ${families.archivedAt} from ${families} where ${families.id} = ${people.familyId})`;
      restored = await orm
        .update(people)
        .set({
          grade: gradeMoves.fromGrade,
          archivedAt: sql`coalesce(nullif(${people.archivedAt}, ${last.ranAt}), ${familyArchivedAt})`,
        })
        .from(gradeMoves)
        .where(ownRows(caller, people, theirMove, eq(gradeMoves.promotionId, id), unchangedSince))
        .returning({ familyId: people.familyId });
      await orm.delete(promotions).where(ownRow(caller, promotions, id));
      return restored.map(({ familyId }) => familyId);
    });
    return { restored: restored.length };
  }
}
