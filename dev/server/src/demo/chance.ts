import { hash } from "node:crypto";

/** From 0 up to 1, and the same for the same words, so that everyone's demo looks alike. */
export function chance(...words: (string | number)[]): number {
  return hash("sha1", words.join(), "buffer").readUInt32BE() / 2 ** 32;
}

export function oneOf(choices: readonly string[], ...words: (string | number)[]): string {
  return choices[Math.floor(chance(...words) * choices.length)] ?? "";
}
