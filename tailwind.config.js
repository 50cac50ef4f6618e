const { fontFamilies, palettes } = require('./src/theme/tokens');

function toKebabCase(name) {
  return name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}

function buildVariables(palette) {
  return Object.fromEntries(
    Object.entries(palette).map(([name, color]) => [`--${toKebabCase(name)}`, color]),
  );
}

const colorNames = Object.keys(palettes.light).map(toKebabCase);

module.exports = {
  content: { relative: true, files: ['./app/**/*.js', './src/**/*.js', './dev/preview/**/*.js'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Each Manrope weight is its own font family, so `font-bold` selects a family.
  corePlugins: { fontWeight: false },
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(colorNames.map((name) => [name, `var(--${name})`])),
    },
    fontFamily: fontFamilies,
    extend: { borderRadius: { field: '14px', card: '22px', highlight: '26px' } },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': buildVariables(palettes.light),
        '.dark:root': buildVariables(palettes.dark),
      }),
  ],
};
