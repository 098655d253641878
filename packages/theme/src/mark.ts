import { palettes } from "./colors";

const { card, clay, ink, "clay-deep": clayDeep, "clay-wash": clayWash } = palettes.light;
const blush = palettes.dark.clay;

const curls = (spots: number[][], fill: string): string =>
  spots.map(([x, y, r]) => `<circle cx="${x}" cy="${y}" r="${r}" fill="${fill}"/>`).join("");

const fleece = Array.from({ length: 10 }, (_, curl) => {
  const turn = (curl * Math.PI) / 5;
  return [60 + Math.round(26 * Math.sin(turn)), 60 - Math.round(27 * Math.cos(turn)), 13];
});
const fringe = [
  [47, 42, 9],
  [60, 42, 11],
  [73, 42, 9],
];
const side =
  `<path d="M43 49C31 44 17 52 13 66c12 5 26 0 31-9z" fill="${clayWash}" stroke="${blush}" stroke-width="1.5" stroke-linejoin="round"/>` +
  `<path d="M38 54c-7-1-14 3-18 9 7 1 14-2 18-9z" fill="${blush}"/>`;
const cheek = curls([[46, 72, 4]], blush) + curls([[50.5, 63.5, 2.9]], ink);
const mirrored = (half: string): string => `${half}<g transform="matrix(-1 0 0 1 120 0)">${half}</g>`;

/** The lamb's head as SVG shapes on a 120 by 120 canvas, to be laid on clay. */
export const lambShapes =
  curls([...fleece, [60, 60, 28]], card) +
  mirrored(side) +
  `<path d="M39 54c0-20 42-20 42 0 3 22-8 35-21 35S36 76 39 54z" fill="${clayWash}" stroke="${blush}" stroke-width="1.5"/>` +
  curls(fringe, card) +
  mirrored(cheek) +
  `<path d="M56.500 73h7L60 76.500zM60 76v3m-5 1q2.500 3 5-1 2.500 4 5 1" fill="none" stroke="${clayDeep}" stroke-width="2" stroke-linecap="round" stroke-linejoin="round"/>`;

/** The mark: the lamb on a clay disc. */
export const markSvg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 120 120">${curls([[60, 60, 60]], clay)}${lambShapes}</svg>`;
