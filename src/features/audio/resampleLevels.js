/** Reduces or stretches `values` to `barCount` peaks, scaled so that the loudest is 1. */
export function resampleLevels(values, barCount) {
  const loudest = Math.max(...values) || 1;
  return Array.from({ length: barCount }, (_, index) => {
    const start = Math.floor((index * values.length) / barCount);
    const end = Math.max(start + 1, Math.floor(((index + 1) * values.length) / barCount));
    return Math.max(...values.slice(start, end)) / loudest;
  });
}
