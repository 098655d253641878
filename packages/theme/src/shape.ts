export const radii = { field: 16, card: 24, sheet: 36 } as const;

/** From this window width, tabs become a side rail and lists sit beside their detail. */
export const wideFrom = 900;
