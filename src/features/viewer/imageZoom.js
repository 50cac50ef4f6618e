export const MAX_ZOOM = 8;
export const DOUBLE_TAP_ZOOM = 2.5;

/** Returns the size of `image` when it is fitted inside `frame`. */
export function getFittedSize(image, frame) {
  const scale = Math.min(frame.width / image.width, frame.height / image.height);
  return { width: image.width * scale, height: image.height * scale };
}

/** How far the image may move from the center on each axis without uncovering the frame. */
export function getPanLimits(zoom, { image, frame }) {
  'worklet';
  return {
    x: Math.max((image.width * zoom - frame.width) / 2, 0),
    y: Math.max((image.height * zoom - frame.height) / 2, 0),
  };
}

export function clampOffset(offset, zoom, sizes) {
  'worklet';
  const limits = getPanLimits(zoom, sizes);
  return {
    x: Math.min(Math.max(offset.x, -limits.x), limits.x),
    y: Math.min(Math.max(offset.y, -limits.y), limits.y),
  };
}

/** Returns `{ zoom, x, y }` after zooming to `requestedZoom` with the frame's `point` held still. */
export function zoomAround(view, requestedZoom, point, sizes) {
  'worklet';
  const zoom = Math.min(Math.max(requestedZoom, 1), MAX_ZOOM);
  const ratio = zoom / view.zoom;
  const pointX = point.x - sizes.frame.width / 2;
  const pointY = point.y - sizes.frame.height / 2;
  const offset = { x: pointX - (pointX - view.x) * ratio, y: pointY - (pointY - view.y) * ratio };
  return { zoom, ...clampOffset(offset, zoom, sizes) };
}
