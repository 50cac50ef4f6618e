import { DarkTheme, DefaultTheme } from 'expo-router';
import { useMemo } from 'react';

import { useColors, useIsDarkTheme } from '../theme/useTheme';

/** The navigators paint this background behind their screens, and a transition uncovers it. */
export function useNavigationTheme() {
  const { background } = useColors();
  const baseTheme = useIsDarkTheme() ? DarkTheme : DefaultTheme;

  return useMemo(
    () => ({ ...baseTheme, colors: { ...baseTheme.colors, background } }),
    [baseTheme, background],
  );
}
