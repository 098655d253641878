import { hash, randomBytes } from "node:crypto";

export const tokenPrefixes = { session: "lks_", kiosk: "lkk_" } as const;

/** Codes and tokens are stored only like this, so that a copy of the database signs nobody in. */
export function hashOf(secret: string): string {
  return hash("sha256", secret, "base64url");
}

export function newToken(kind: keyof typeof tokenPrefixes): { token: string; tokenHash: string } {
  const token = tokenPrefixes[kind] + randomBytes(32).toString("base64url");
  return { token, tokenHash: hashOf(token) };
}
