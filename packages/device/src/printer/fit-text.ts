import { deburr, range, sumBy } from "es-toolkit";

export const lineHeight = 1.15;
const more = "… MORE: see leader";

/** In ems, as bold Helvetica and Arial draw them. */
const widths = new Map(
  Object.entries({
    0.28: " ,./\\|'’·Iijl",
    0.34: "!()-:;[]`ft",
    0.39: "r*{}",
    0.56: '0123456789aceksvxyzJ#$_–"',
    0.61: "bdghnopquFLTZ?+<=>~^",
    0.67: "EPSVXY",
    0.78: "GOQw",
    0.89: "Mm%",
    0.98: "W@",
  }).flatMap(([width, letters]) => [...letters].map((letter) => [letter, Number(width)] as const)),
);

/** Other capitals and alphabets are about as wide as an H. Ideographs and emoji are square. */
export function emsOf(text: string): number {
  return sumBy([...deburr(text)], (letter) => widths.get(letter) ?? (letter < "\u1100" ? 0.72 : 1.05));
}

/** The longest start of the text that fits. */
function startOf(text: string, ems: number): string {
  let used = 0;
  return [...text].filter((letter) => (used += emsOf(letter)) <= ems).join("");
}

/** Breaks after a space or hyphen where it can, and gives up once there are more lines than `most`. */
function wrap(text: string, ems: number, most: number): string[] {
  if (most === 0 || emsOf(text) <= ems) return [text];
  const start = startOf(text, ems);
  const line = /^.*[ -]/.exec(start)?.[0] ?? start;
  return [line.trimEnd(), ...wrap(text.slice(line.length).trimStart(), ems, most - 1)];
}

export interface TextRoom {
  width: number;
  height: number;
  largest: number;
  smallest: number;
}

/** The largest size at which all of the text fits. Where none does, the last line says that there is more. */
export function fitText(
  typed: string,
  { width, height, largest, smallest }: TextRoom,
): { size: number; lines: string[] } {
  const text = typed
    .trim()
    .replace(/\s*\n\s*/g, " · ")
    .replace(/[\s\p{Cc}]+/gu, " ");
  const linesAt = (size: number): number => Math.floor(height / (size * lineHeight));

  for (const size of range(largest, smallest - 1, -1)) {
    const lines = wrap(text, width / size, linesAt(size));
    if (lines.length <= linesAt(size)) return { size, lines };
  }
  const lines = wrap(text, width / smallest, linesAt(smallest) - 1);
  const [last] = wrap(lines.pop() ?? "", width / smallest - emsOf(more), 1);
  return { size: smallest, lines: [...lines, `${last}${more}`] };
}
