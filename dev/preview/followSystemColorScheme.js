import { colorScheme } from 'nativewind';

/** NativeWind follows the system theme on a phone, but a browser needs the `dark` class. */
export function followSystemColorScheme() {
  const darkQuery = window.matchMedia('(prefers-color-scheme: dark)');

  function applyColorScheme() {
    document.documentElement.classList.toggle('dark', darkQuery.matches);
    colorScheme.set(darkQuery.matches ? 'dark' : 'light');
  }

  applyColorScheme();
  darkQuery.addEventListener('change', applyColorScheme);
}
