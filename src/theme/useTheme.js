import { createContext, useContext } from 'react';

import { palettes } from './tokens';

export const ThemeNameContext = createContext('light');

export function useIsDarkTheme() {
  return useContext(ThemeNameContext) === 'dark';
}

/** Returns the current palette, for the props that take a color and no class name. */
export function useColors() {
  return palettes[useContext(ThemeNameContext)];
}
