export const pinLengths = { shortest: 4, longest: 8 } as const;

const freeTries = 3;

/** After three wrong PINs each try waits twice as long as the last, up to five minutes. */
export function pinPauseSeconds(wrongTries: number): number {
  return wrongTries < freeTries ? 0 : Math.min(15 * 2 ** (wrongTries - freeTries), 300);
}
