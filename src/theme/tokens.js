// CommonJS, because tailwind.config.js and app.config.js read these tokens in Node.

const light = {
  background: '#F3F5EF',
  surface: '#FFFFFF',
  surfaceMuted: '#E7EBE1',
  surfaceRaised: '#FFFFFF',
  text: '#12291F',
  textMuted: '#566359',
  accent: '#C5EE5B',
  onAccent: '#12291F',
  accentText: '#3D6510',
  accentContainer: '#E9F8C4',
  surfaceInverse: '#12291F',
  onSurfaceInverse: '#F3F5EF',
  onSurfaceInverseMuted: '#B9C4B9',
  trackInverse: '#3A4D43',
  selected: '#12291F',
  onSelected: '#F3F5EF',
  success: '#176B45',
  successContainer: '#DFF3E7',
  warning: '#8A4B00',
  warningContainer: '#FFEBCB',
  danger: '#B3261E',
  dangerContainer: '#FCE5E1',
  inputOutline: '#84907F',
  switchTrack: '#3D6510',
  switchThumb: '#FFFFFF',
  scrim: '#0C161199',
};

const dark = {
  background: '#0C1611',
  surface: '#17241D',
  surfaceMuted: '#23332A',
  surfaceRaised: '#23332A',
  text: '#EEF3E8',
  textMuted: '#A3B1A5',
  accent: '#C5EE5B',
  onAccent: '#12291F',
  accentText: '#C5EE5B',
  accentContainer: '#2A3D18',
  surfaceInverse: '#2C4636',
  onSurfaceInverse: '#EEF3E8',
  onSurfaceInverseMuted: '#C2CEC1',
  trackInverse: '#4B6253',
  selected: '#EEF3E8',
  onSelected: '#12291F',
  success: '#7FDCAB',
  successContainer: '#143625',
  warning: '#FFC470',
  warningContainer: '#3D2B0E',
  danger: '#FF9E94',
  dangerContainer: '#431B17',
  inputOutline: '#68796C',
  switchTrack: '#6FA021',
  switchThumb: '#FFFFFF',
  scrim: '#000000B3',
};

/** The colors of the mark, which are the same in both themes. */
const brand = { tile: light.text, arc: light.accent, dot: light.background };

const fontFamilies = {
  light: 'Manrope_300Light',
  medium: 'Manrope_500Medium',
  semibold: 'Manrope_600SemiBold',
  bold: 'Manrope_700Bold',
};

const sizes = { pageMargin: 16, icon: 20, tabBar: 64, addButton: 56, narrowScreen: 360 };

const shadows = { floating: '0 8px 24px rgba(12, 22, 17, 0.16)' };

module.exports = { palettes: { light, dark }, brand, fontFamilies, sizes, shadows };
