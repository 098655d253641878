import { counted, type ClaimTag, type NameTag, type PaperTag } from "@lambkin/domain";
import { escape } from "es-toolkit";
import { renderSVG } from "uqr";
import { emsOf, fitText, lineHeight } from "./fit-text";
import { labelSizes, type LabelSize } from "./label-sizes";

// Every label is drawn 400 units wide, in the black and white of a thermal printer. Only the height differs.
const tagWidth = 400;
const margin = 16;
const right = tagWidth - margin;
/** About 8 points. */
const smallest = 11;

interface TextBox {
  x: number;
  y: number;
  width: number;
  height: number;
  largest: number;
  anchor?: "start" | "middle" | "end";
}

/** Centred from top to bottom in its box. */
function fitted(words: string, box: TextBox): { svg: string; top: number; height: number } {
  const { size, lines } = fitText(words, { ...box, smallest });
  const height = lines.length * size * lineHeight;
  const top = box.y + (box.height - height) / 2;
  const svg = lines.map((line, index) => {
    const length = emsOf(line) * size;
    // Holds a long line inside its box on a device that has only a wider font.
    const held = length > 0.75 * box.width ? ` textLength="${length}" lengthAdjust="spacingAndGlyphs"` : "";
    const y = top + size * (index * lineHeight + 0.92);
    return `<text x="${box.x}" y="${y}" font-size="${size}" text-anchor="${box.anchor ?? "start"}"${held}>${escape(line)}</text>`;
  });
  return { svg: svg.join(""), top, height };
}

const text = (words: string, box: TextBox): string => fitted(words, box).svg;

function lettersBox(letters: string, y: number): string {
  return (
    `<rect x="${right - 86}" y="${y}" width="85" height="44" rx="9" fill="none" stroke="black" stroke-width="3"/>` +
    text(letters, { x: right - 43.5, y, width: 72, height: 44, largest: 27, anchor: "middle" })
  );
}

function allergyBand(allergies: string, y: number, height: number): string {
  const width = right - margin;
  const words = fitted(`ALLERGY: ${allergies}`, { x: margin + 9, y, width: width - 18, height, largest: 16 });
  return (
    `<rect x="${margin}" y="${words.top - 5}" width="${width}" height="${words.height + 10}"/>` +
    `<g fill="white">${words.svg}</g>`
  );
}

/** A small diamond, which means something only to leaders. */
const specialNeedsMark = `<path d="M${right - 43.5} 64l7 7-7 7-7-7z"/>`;

function nameTag(tag: NameTag, height: number): (string | false)[] {
  const foot = { y: height - 35, height: 26, largest: 16 };
  return [
    text(tag.first, { x: margin, y: 8, width: 272, height: 67, largest: 58 }),
    text(tag.last, { x: margin, y: 73, width: 250, height: 26, largest: 22 }),
    lettersBox(tag.letters, 15),
    tag.hasSpecialNeeds && specialNeedsMark,
    tag.hasPickupAlert &&
      text("Pickup: see leader", { x: right, y: 81, width: 112, height: 16, largest: 12, anchor: "end" }),
    tag.allergies !== null && allergyBand(tag.allergies, 107, height - 148),
    text(tag.room, { ...foot, x: margin, width: 172 }),
    text(tag.when, { ...foot, x: right, width: 188, anchor: "end" }),
  ];
}

function claimTag(tag: ClaimTag, height: number): string[] {
  const head = { y: 10, height: 26, largest: 15 };
  const middle = { y: 42, height: height - 110 };
  const side = Math.min(middle.height, 116);
  const foot = { x: margin, width: 270, height: 21, largest: 16 };
  return [
    text("CLAIM TAG · keep for pickup", { ...head, x: margin, width: 212 }),
    text(tag.ministry, { ...head, x: right, width: 148, anchor: "end" }),
    text(tag.code, { x: margin, y: 30, width: 236, height: height - 80, largest: 102 }),
    `<svg x="${right - side}" y="${middle.y + (middle.height - side) / 2}" width="${side}" height="${side}">${renderSVG(tag.code, { ecc: "H", border: 0 })}</svg>`,
    text(counted(tag.kids, "kid"), { ...foot, y: height - 55 }),
    text(tag.when, { ...foot, y: height - 34 }),
    lettersBox(tag.letters, height - 55),
  ];
}

/** The one layout, for paper and for the screen alike. */
export function tagSvg(tag: PaperTag, size: LabelSize): string {
  const height = Math.floor((tagWidth * labelSizes[size].height) / labelSizes[size].width);
  const parts = tag.kind === "name" ? nameTag(tag, height) : claimTag(tag, height);
  return (
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${tagWidth} ${height}" font-family="Helvetica, Arial, sans-serif" font-weight="bold">` +
    `<rect width="${tagWidth}" height="${height}" fill="white"/>${parts.filter(Boolean).join("")}</svg>`
  );
}
