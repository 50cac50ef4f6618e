const { PNG } = require('pngjs');

const SIZE = 640;
const SKY = [246, 232, 208];
const SUN = [214, 104, 66];
// From the farthest hill to the nearest. Distances are fractions of the picture's size.
const HILLS = [
  { color: [176, 172, 122], top: 0.58, phase: 0.5 },
  { color: [104, 126, 84], top: 0.7, phase: 3 },
  { color: [48, 72, 58], top: 0.84, phase: 5.2 },
];

/** Paints `color` over the pixel, with a soft edge where `depth` inside the shape is near zero. */
function blendPixel(data, offset, color, depth) {
  const opacity = Math.min(depth * SIZE, 1);
  if (opacity <= 0) return;
  for (let channel = 0; channel < 3; channel += 1) {
    data[offset + channel] += (color[channel] - data[offset + channel]) * opacity;
  }
}

/** Returns the bytes of a label illustration: a sun over hills. */
function buildArtworkPng() {
  const data = Buffer.alloc(SIZE * SIZE * 3, Buffer.from(SKY));
  for (let column = 0; column < SIZE; column += 1) {
    const x = column / SIZE;
    const tops = HILLS.map(({ top, phase }) => top + 0.05 * Math.sin(5 * x + phase));
    for (let row = 0; row < SIZE; row += 1) {
      const y = row / SIZE;
      const offset = (row * SIZE + column) * 3;
      blendPixel(data, offset, SUN, 0.19 - Math.sqrt((x - 0.62) ** 2 + (y - 0.4) ** 2));
      HILLS.forEach(({ color }, index) => blendPixel(data, offset, color, y - tops[index]));
    }
  }
  const options = { colorType: 2, inputColorType: 2, inputHasAlpha: false, filterType: 1 };
  return PNG.sync.write({ width: SIZE, height: SIZE, data }, options);
}

module.exports = { buildArtworkPng };
