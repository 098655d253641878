import type { Moment } from "@lambkin/contract";

/** Masks a sensitive `body` on summary screens, which are often visible to people nearby. */
export function getMomentPreview({ body, sensitive }: Pick<Moment, "body" | "sensitive">): string {
  return sensitive ? "Sensitive. Read it on the kid's page." : body;
}
