/** Whether a streak counts days, on which any service will do, or every service. */
export const streakCountings = ["day", "service"] as const;
export type StreakCounting = (typeof streakCountings)[number];
