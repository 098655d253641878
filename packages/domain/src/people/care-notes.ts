export const careFields = ["allergies", "specialNeeds"] as const;
export type CareField = (typeof careFields)[number];

const meansNone = /^(none|n\/a|no|nka|[-–—])?\.?$/i;

/** "None" typed as a note must not raise an alarm, or leaders learn to ignore alarms. */
export function careNoteOf(typed: string): string | null {
  const note = typed.trim();
  return meansNone.test(note) ? null : note;
}
