const prefixLength = 13;

/**
 * The first 48 bits of `checkInId`: enough for a kiosk to recognise its own check-ins. Kiosks never receive a full id,
 * because replaying one returns its claim code, and the tags' match letters come from its last 48 bits.
 */
export function getCheckInIdPrefix(checkInId: string): string {
  return checkInId.slice(0, prefixLength);
}
