import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { colorScheme } from 'nativewind';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { ThemeScope } from './ThemeScope';
import { palettes } from './tokens';
import { ThemeNameContext } from './useTheme';

/** `preference` is 'system', 'light' or 'dark'. */
export function ThemeProvider({ preference, children }) {
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const themeName = preference === 'system' ? systemThemeName : preference;
  const barContentStyle = themeName === 'dark' ? 'light' : 'dark';

  // Keyboards and native pickers follow the platform's appearance, not the palette.
  useEffect(() => {
    colorScheme.set(preference);
  }, [preference]);

  useEffect(() => {
    setBackgroundColorAsync(palettes[themeName].background);
  }, [themeName]);

  return (
    <ThemeNameContext.Provider value={themeName}>
      <StatusBar style={barContentStyle} />
      <NavigationBar style={barContentStyle} />
      <ThemeScope>{children}</ThemeScope>
    </ThemeNameContext.Provider>
  );
}
