/** A browser's camera scanner fetches its decoder from a CDN. A keyboard-style scanner types into the field. */
export function CodeScanner(): null {
  return null;
}
