import type { Membership } from "@lambkin/contract";
import { grantsOf } from "@lambkin/domain";
import { sql } from "drizzle-orm";
import { people } from "../families/families.tables";
import { members } from "../members/members.tables";
import { ministries } from "../setup/ministries.tables";

const { id, name, timezone, country } = ministries;
export const ministryColumns = { id, name, timezone, country };

/** To select from members joined to their ministries. */
export const membershipColumns = {
  ministry: ministryColumns,
  member: {
    id: members.id,
    name: members.name,
    phone: members.phone,
    role: members.role,
    status: members.status,
    canText: members.canText,
  },
  hasPortal: sql<boolean>`exists (select from ${people} where ${people.portalMemberId} = ${members.id})`,
};

interface MembershipRow {
  ministry: Membership["ministry"];
  member: Pick<typeof members.$inferSelect, keyof typeof membershipColumns.member>;
  hasPortal: boolean;
}

/** Nothing, where the member has no access left. */
export function membershipOf({ ministry, member, hasPortal }: MembershipRow): Membership | undefined {
  const grants = grantsOf({ ...member, hasPortal });
  return grants.length > 0 ? { ministry, member, grants: ["account", ...grants] } : undefined;
}
