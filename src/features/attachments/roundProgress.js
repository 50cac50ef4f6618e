/** Rounds down to whole percents, so that a transfer renders at most 100 times. */
export function roundProgress(fraction) {
  return Math.floor(fraction * 100) / 100;
}
