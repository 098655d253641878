export const roles = ["admin", "staff", "parent"] as const;
export type Role = (typeof roles)[number];

export const roleNames: Record<Role, string> = { admin: "Admin", staff: "Volunteer", parent: "Parent" };

export const memberStatuses = ["invited", "active", "disabled"] as const;
export type MemberStatus = (typeof memberStatuses)[number];

/** What a caller holds. `account` is any verified email, whether or not it has a ministry. */
export type Grant = "account" | "staff" | "texter" | "admin" | "parent" | "kiosk";

interface Standing {
  role: Role;
  status: MemberStatus;
  canText: boolean;
  /** A parent's record links to this member. It is apart from the role, so a volunteer can have both. */
  hasPortal: boolean;
}

/** Empty when the member has no access left. */
export function grantsOf({ role, status, canText, hasPortal }: Standing): Grant[] {
  const grants: Grant[] = hasPortal ? ["parent"] : [];
  if (role === "parent" || status === "disabled") return grants;
  if (role === "admin") return [...grants, "staff", "texter", "admin"];
  return canText ? [...grants, "staff", "texter"] : [...grants, "staff"];
}
