import type { Person } from "@lambkin/contract";
import { oneOf } from "./chance";

const skins = ["#F6D7BD", "#EDC39C", "#D39E70", "#A9704A", "#7A4B2E"];
const fairHair = ["#C98F45", "#A5502A", "#6B4527"];
const darkHair = ["#2B211C", "#3D2A1E"];
const shirts = ["#C8622F", "#5F8A4E", "#3F77A8", "#E0A630", "#8B5E9C", "#D9776B", "#3E8C88"];
const backdrops = ["#CFE3F2", "#DCE8C4", "#F8E2A8", "#F8D3BC"];
const ink = "#2B211C";

/** Each has the shape behind the head and the one over the brow, around a face of radius 40. */
const hairstyles: Record<string, [string, string]> = {
  long: ["M-46 0a46 50 0 0 1 92 0l4 58q-50 16-100 0z", "M-42 2a42 46 0 0 1 84 0q-26-6-36-28q-14 24-48 28z"],
  bob: ["M-47 0a47 50 0 0 1 94 0v24q0 14-14 14h-66q-14 0-14-14z", "M-42-6a42 41 0 0 1 84 0q-42-20-84 0z"],
  bunches: [
    "M-60-30a18 18 0 1 0 0-.1zM24-30a18 18 0 1 0 0-.1z",
    "M-42 0a42 46 0 0 1 84 0q-30-6-42-28q-12 22-42 28z",
  ],
  parted: ["", "M-41 2q-10-50 38-50q54-4 44 50q-6-10-9-24q-28 12-60 2q-8 8-13 22z"],
  curly: [
    "",
    "M-40 0a14 14 0 0 1 0-26a16 16 0 0 1 22-19a20 20 0 0 1 36 0a16 16 0 0 1 22 19a14 14 0 0 1 0 26q-4-24-40-24t-40 24z",
  ],
};

/** Head and shoulders, with the middle of the face at the origin. */
function bust({ first, last }: Person, complexion: number, longHair: boolean): string {
  const skin = skins[complexion];
  const hair = oneOf(complexion === 0 ? fairHair : darkHair, first);
  const style = oneOf(longHair ? ["long", "bob", "bunches"] : ["parted", "curly"], first, last);
  const [behind, over] = hairstyles[style] ?? [];
  const pair = (x: number, rest: string): string => `<circle cx="${-x}" ${rest}/><circle cx="${x}" ${rest}/>`;
  return `<path d="${behind}" fill="${hair}"/>
    <path d="M-60 260V100q0-48 48-50h24q48 2 48 50v160z" fill="${oneOf(shirts, first)}"/>
    <rect x="-13" y="30" width="26" height="33" rx="13" fill="${skin}"/>
    ${pair(39, `cy="6" r="8" fill="${skin}"`)}
    <ellipse rx="39" ry="42" fill="${skin}"/>
    <path d="${over}" fill="${hair}"/>
    ${pair(14, `cy="4" r="3.6" fill="${ink}"`)}
    ${pair(24, `cy="17" r="6.5" fill="#E2694F" opacity=".28"`)}
    <path d="M-11 20q11 12 22 0" fill="none" stroke="${ink}" stroke-width="3" stroke-linecap="round"/>`;
}

/** Parents have no gender on record, and each household lists the mother first. */
const hasLongHair = (person: Person, family: Person[]): boolean =>
  person.gender === "f" || person === family[0];

const svg = (width: number, height: number, body: string): string =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${body}</svg>`;

export function drawPerson(person: Person, family: Person[], complexion: number): string {
  return svg(
    400,
    400,
    `<rect width="400" height="400" fill="${oneOf(backdrops, person.first, "backdrop")}"/>
    <g transform="translate(200 190) scale(2.7)">${bust(person, complexion, hasLongHair(person, family))}</g>`,
  );
}

/** On a hillside, with the kids between their parents. */
export function drawFamily(family: Person[], complexion: number): string {
  const [mother, father] = family.filter((person) => person.kind === "parent");
  const line = [mother, ...family.filter((person) => person.kind === "kid"), father].filter(Boolean);
  const figures = family.map((person) => {
    const x = 400 + (line.indexOf(person) - (line.length - 1) / 2) * 108;
    const place =
      person.kind === "parent" ? `translate(${x} 205) scale(1.3)` : `translate(${x} 255) scale(1.08)`;
    return `<g transform="${place}">${bust(person, complexion, hasLongHair(person, family))}</g>`;
  });
  return svg(
    800,
    500,
    `<rect width="800" height="500" fill="${oneOf(backdrops, family[0]?.last ?? "")}"/>
    <circle cx="110" cy="190" r="44" fill="#FFF6DF"/>
    <path d="M0 290q170-90 400-20t400-40v270H0z" fill="#B4CB8E"/>
    <path d="M0 350q260-70 480-10t320-20v180H0z" fill="#96B572"/>${figures.join("")}`,
  );
}
