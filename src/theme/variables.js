// CommonJS, because tailwind.config.js names its colors after these variables.

function toKebabCase(name) {
  return name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}

/** Converts `{ textMuted: color }` to `{ '--text-muted': color }`. */
function buildCssVariables(palette) {
  return Object.fromEntries(
    Object.entries(palette).map(([name, color]) => [`--${toKebabCase(name)}`, color]),
  );
}

module.exports = { buildCssVariables };
