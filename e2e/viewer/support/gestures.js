async function dispatchTouches(page, steps) {
  const devtools = await page.context().newCDPSession(page);
  // Explicit times keep a gesture the same on a slow machine.
  const startTime = Date.now() / 1000;
  for (const [index, [type, touchPoints]] of steps.entries()) {
    const timestamp = startTime + index * 0.04;
    await devtools.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp });
  }
}

/** Spreads two fingers around `{ x, y }` to `scaleFactor` times their distance. */
export function pinch(page, { x, y }, scaleFactor) {
  const listPoints = (scale) => [-1, 1].map((side, id) => ({ id, x: x + side * 30 * scale, y }));
  const moves = [0.25, 0.5, 0.75, 1].map((progress) => [
    'touchMove',
    listPoints(1 + (scaleFactor - 1) * progress),
  ]);
  return dispatchTouches(page, [['touchStart', listPoints(1)], ...moves, ['touchEnd', []]]);
}

export function doubleTap(page, point) {
  const tap = [
    ['touchStart', [point]],
    ['touchEnd', []],
  ];
  return dispatchTouches(page, [...tap, ...tap]);
}
