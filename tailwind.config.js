const { fontFamilies, palettes } = require('./src/theme/tokens');
const { buildCssVariables } = require('./src/theme/variables');

// ThemeScope gives each variable the value of the current theme.
const variableNames = Object.keys(buildCssVariables(palettes.light));

module.exports = {
  content: { relative: true, files: ['./app/**/*.js', './src/**/*.js', './dev/preview/**/*.js'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Each Manrope weight is its own font family, so `font-bold` selects a family.
  corePlugins: { fontWeight: false },
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(variableNames.map((name) => [name.slice(2), `var(${name})`])),
    },
    fontFamily: fontFamilies,
    extend: { borderRadius: { field: '14px', card: '22px', highlight: '26px' } },
  },
};
