const LOCALES = { en: 'en-GB', es: 'es-ES' };

const SCREENS = {
  390: { viewport: { width: 390, height: 844 }, safeAreaInsets: { top: 47, bottom: 34 } },
  320: { viewport: { width: 320, height: 640 }, safeAreaInsets: { top: 20, bottom: 0 } },
};

/** Returns the Playwright options of a variant that is named `<theme>-<language>-<width>`. */
export function buildVariantOptions(name) {
  const [colorScheme, language, width] = name.split('-');
  return { colorScheme, locale: LOCALES[language], ...SCREENS[width] };
}
