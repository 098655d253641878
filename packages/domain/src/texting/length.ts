import { maxBy, memoize, partition } from "es-toolkit";
import { SegmentedMessage } from "sms-segments-calculator";

/** How many texts a carrier counts. One emoji or "ë" cuts each from 160 characters to 70. */
export function lengthInTexts(body: string): number {
  return new SegmentedMessage(body).segmentsCount;
}

const isGsmCharacter = memoize(
  (character: string) => new SegmentedMessage(character).encodingName === "GSM-7",
);

function isGsmEncoded(body: string): boolean {
  return (body.match(/[^\w ]/gu) ?? []).every((character) => isGsmCharacter(character));
}

/** The highest segment count in `bodies`. Counting is slow, so only the longest body of each encoding is counted. */
export function longestInTexts(bodies: readonly string[]): number {
  const longestBodies = partition(bodies, isGsmEncoded).flatMap(
    (group) => maxBy(group, (body) => body.length) ?? [],
  );
  return Math.max(0, ...longestBodies.map(lengthInTexts));
}
