import { once, range } from "es-toolkit";

export const claimCodeLength = 4;

/** Every code that may go on a tag. No parent at church wants to be handed 666. */
export const allClaimCodes: () => readonly string[] = once(() =>
  range(10 ** claimCodeLength)
    .map((code) => String(code).padStart(claimCodeLength, "0"))
    .filter((code) => !code.includes("666")),
);

const consonants = "BCDFGHJKLMNPRSTVXZ";

/** The three letters on both tags of a check-in, for matching paper to paper. None repeats. */
export function matchLetters(checkInId: string): string {
  const unused = [...consonants];
  const digits = checkInId.slice(-12);
  return [0, 4, 8]
    .flatMap((at) => unused.splice(parseInt(digits.slice(at, at + 4), 16) % unused.length, 1))
    .join("");
}
