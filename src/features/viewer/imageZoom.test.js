import { clampOffset, getFittedSize, MAX_ZOOM, zoomAround } from './imageZoom';

const frame = { width: 400, height: 800 };
const sizes = { frame, image: getFittedSize({ width: 2000, height: 1000 }, frame) };
const UNZOOMED = { zoom: 1, x: 0, y: 0 };

test('keeps the tapped point still', () => {
  expect(zoomAround(UNZOOMED, 2, { x: 300, y: 400 }, sizes)).toMatchObject({ zoom: 2, x: -100 });
});

test('stops at the largest zoom', () => {
  expect(zoomAround(UNZOOMED, 50, { x: 0, y: 0 }, sizes).zoom).toBe(MAX_ZOOM);
});

test('pans to the edge of the image, and not along an axis where it fits', () => {
  expect(clampOffset({ x: 900, y: 900 }, 2, sizes)).toEqual({ x: 200, y: 0 });
});
