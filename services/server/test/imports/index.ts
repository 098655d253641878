import { readFileSync } from "node:fs";

/** The same two invented families, as each system writes them. */
export const sampleNames = [
  "hand-made",
  "planning-center",
  "breeze",
  "churchcrm",
  "church-community-builder",
  "b1",
];

export const sampleText = (name) => readFileSync(new URL(`${name}.csv`, import.meta.url), "utf8");

/** A list of kids that needs two answers and earns a few warnings. */
export const untidyList = `Wednesday club 2026

Child's Name,DOB,Grade,Allergies,Parent Name,Parent Phone,Address,Custody notes,T-shirt
Nell Whitaker,3/4/2018,3rd,Peanuts. EpiPen in her bag.,Joanna Whitaker,901-555-0121,12 Larch Way,,M
Otis Whitaker,6/9/2021,K,none,Joanna and Pete Whitaker,901-555-0121,12 Larch Way,,S
Priya Raman,1/2/2017,Grade 4,,Deepa Raman,555-0133,7 Kiln Court,Only Mom may collect,M
Hugo Lindqvist,8/8/2019,teens,Dairy,Maja Lindqvist,901-555-0164,,,S
`;
