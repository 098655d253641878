import type { Role } from "../access";

/** Volunteers change their own moments and connections. Admins change anyone's. */
export function mayActFor(member: { id: string; role: Role }, ownerId: string): boolean {
  return member.role === "admin" || member.id === ownerId;
}
