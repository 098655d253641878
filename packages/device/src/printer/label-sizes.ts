const perInch = 72;
const perMillimetre = perInch / 25.4;

/** In points, the way up that a tag is read. */
export const labelSizes = {
  "4x2": { name: "4 × 2 in", width: 4 * perInch, height: 2 * perInch },
  "62x100": { name: "62 × 100 mm", width: 100 * perMillimetre, height: 62 * perMillimetre },
  dymo30256: { name: "Dymo 30256", width: 288, height: 167 },
} as const;

export type LabelSize = keyof typeof labelSizes;
