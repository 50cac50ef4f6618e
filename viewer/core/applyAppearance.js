/** `variables` holds the app's palette as CSS variables; `bottomInset` is in CSS pixels. */
export function applyAppearance({ variables, isDark, language, bottomInset }) {
  const root = document.documentElement;
  root.lang = language;
  root.style.colorScheme = isDark ? 'dark' : 'light';
  root.style.setProperty('--bottom-inset', `${bottomInset}px`);
  Object.entries(variables).forEach(([name, value]) => root.style.setProperty(name, value));
}
