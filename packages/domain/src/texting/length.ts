import { groupBy, maxBy } from "es-toolkit";
import { SegmentedMessage } from "sms-segments-calculator";

/** How many texts a carrier counts. One emoji or "ë" cuts each from 160 characters to 70. */
export function lengthInTexts(body: string): number {
  return new SegmentedMessage(body).segmentsCount;
}

/** The most that any of them takes. Counting is slow, so of those with the same accents only the longest is counted. */
export function longestInTexts(bodies: readonly string[]): number {
  const alike = Object.values(groupBy(bodies, (body) => body.replace(/[ -~]+/g, "")));
  return Math.max(0, ...alike.map((group) => lengthInTexts(maxBy(group, (body) => body.length) ?? "")));
}
