const DOUBLE_TAP_INTERVAL_MS = 320;
const DOUBLE_TAP_DISTANCE = 40;
const TAP_DISTANCE = 10;
const TAP_DURATION_MS = 300;

function getPoint(touch) {
  return { x: touch.clientX, y: touch.clientY };
}

function getDistance(first, second) {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

function measurePinch(touches) {
  const [first, second] = [...touches].map(getPoint);
  const center = { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
  return { center, distance: Math.max(getDistance(first, second), 1) };
}

/** Calls `onPinchStart(center)`, which returns `onPinch(scaleFactor, center)`. */
export function watchPinch(element, { onPinchStart, onPinchEnd }) {
  let pinch = null;

  function handleStart(event) {
    if (event.touches.length !== 2) return;
    if (event.cancelable) event.preventDefault();
    const { center, distance } = measurePinch(event.touches);
    pinch = { distance, onPinch: onPinchStart(center) };
  }

  function handleMove(event) {
    if (!pinch || event.touches.length !== 2) return;
    if (event.cancelable) event.preventDefault();
    const { center, distance } = measurePinch(event.touches);
    pinch.onPinch(distance / pinch.distance, center);
  }

  function handleEnd(event) {
    if (!pinch || event.touches.length >= 2) return;
    pinch = null;
    onPinchEnd();
  }

  element.addEventListener('touchstart', handleStart, { passive: false });
  element.addEventListener('touchmove', handleMove, { passive: false });
  element.addEventListener('touchend', handleEnd);
  element.addEventListener('touchcancel', handleEnd);
}

export function watchDoubleTap(element, onDoubleTap) {
  let press = null;
  let previousTap = null;

  const isNear = (earlier, later, distance, intervalMs) =>
    earlier !== null &&
    getDistance(earlier, later) < distance &&
    later.time - earlier.time < intervalMs;
  const describeTouch = (event) => ({
    ...getPoint(event.changedTouches[0]),
    time: event.timeStamp,
  });

  element.addEventListener(
    'touchstart',
    (event) => (press = event.touches.length === 1 ? describeTouch(event) : null),
    { passive: true },
  );

  element.addEventListener('touchend', (event) => {
    const tap = describeTouch(event);
    if (!isNear(press, tap, TAP_DISTANCE, TAP_DURATION_MS)) {
      previousTap = null;
    } else if (isNear(previousTap, press, DOUBLE_TAP_DISTANCE, DOUBLE_TAP_INTERVAL_MS)) {
      previousTap = null;
      // Otherwise the second tap selects a word.
      if (event.cancelable) event.preventDefault();
      onDoubleTap(tap);
    } else {
      previousTap = tap;
    }
  });
}
