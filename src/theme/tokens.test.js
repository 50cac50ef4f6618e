import { palettes } from './tokens';

const MIN_TEXT_CONTRAST = 4.5;

const BACKGROUNDS_BY_TEXT_COLOR = {
  text: ['background', 'surface', 'surfaceMuted', 'surfaceRaised', 'accentContainer'],
  textMuted: ['background', 'surface', 'surfaceMuted', 'accentContainer'],
  accentText: ['background', 'surface', 'accentContainer'],
  onAccent: ['accent'],
  onSelected: ['selected'],
  accent: ['surfaceInverse'],
  onSurfaceInverse: ['surfaceInverse'],
  onSurfaceInverseMuted: ['surfaceInverse'],
  success: ['surface', 'successContainer'],
  warning: ['surface', 'warningContainer'],
  danger: ['background', 'surface', 'dangerContainer'],
};

// The relative luminance of WCAG 2.
function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((digits) => {
    const value = parseInt(digits, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...colors) {
  const levels = colors.map((color) => getLuminance(color) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

test.each(Object.entries(palettes))('text is readable in the %s theme', (_, palette) => {
  const unreadablePairs = Object.entries(BACKGROUNDS_BY_TEXT_COLOR)
    .flatMap(([text, backgrounds]) => backgrounds.map((background) => [text, background]))
    .filter((pair) => getContrast(...pair.map((name) => palette[name])) < MIN_TEXT_CONTRAST);

  expect(unreadablePairs).toEqual([]);
});
