import { splitExtension } from './filePaths';

export const JPEG_QUALITY = 0.8;

/** Fits `width` and `height` within `maxSize` pixels, keeping the ratio and never enlarging. */
export function getScaledSize({ width, height }, maxSize) {
  const scale = Math.min(maxSize / Math.max(width, height), 1);
  return {
    width: Math.max(Math.round(width * scale), 1),
    height: Math.max(Math.round(height * scale), 1),
  };
}

/** Returns the `name` and `mime` that the file called `originalName` has as a JPEG. */
export function describeJpeg(originalName) {
  return { name: `${splitExtension(originalName).stem}.jpg`, mime: 'image/jpeg' };
}
