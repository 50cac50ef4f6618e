const {
  AndroidConfig: { Colors, Styles },
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  withPlugins,
} = require('expo/config-plugins');

function buildColorsMod(palette) {
  const colors = { colorAccent: palette.accentText, activityBackground: palette.background };
  return (config) => {
    for (const [name, value] of Object.entries(colors)) {
      config.modResults = Colors.assignColorValue(config.modResults, { name, value });
    }
    return config;
  };
}

function addAccentToTheme(config) {
  config.modResults = Styles.assignStylesValue(config.modResults, {
    add: true,
    parent: Styles.getAppThemeGroup(),
    name: 'colorAccent',
    value: '@color/colorAccent',
  });
  return config;
}

/** Colors what Android draws itself: the window, the date and time dialogs, and text selection. */
module.exports = function withAndroidThemeColors(config, { light, dark }) {
  return withPlugins(config, [
    [withAndroidColors, buildColorsMod(light)],
    [withAndroidColorsNight, buildColorsMod(dark)],
    [withAndroidStyles, addAccentToTheme],
  ]);
};
