import { useMemo } from 'react';
import { Text as NativeText } from 'react-native';

import { fontFamilies } from '../theme/tokens';
import { useColors } from '../theme/useTheme';

const { light, medium, semibold, bold } = fontFamilies;

// iOS clips the accent of a capital, as in Á, when Manrope's line height is under 1.28 em.
const VARIANTS = {
  display: { fontFamily: bold, fontSize: 32, lineHeight: 41, letterSpacing: -1 },
  displayLight: { fontFamily: light, fontSize: 32, lineHeight: 41, letterSpacing: -1.2 },
  title: { fontFamily: bold, fontSize: 28, lineHeight: 36, letterSpacing: -0.8 },
  heading: { fontFamily: bold, fontSize: 21, lineHeight: 27, letterSpacing: -0.4 },
  cardTitle: { fontFamily: bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.3 },
  rowTitle: { fontFamily: semibold, fontSize: 16, lineHeight: 22, letterSpacing: -0.2 },
  body: { fontFamily: medium, fontSize: 15, lineHeight: 21 },
  button: { fontFamily: semibold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: medium, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: bold, fontSize: 12, lineHeight: 16 },
  micro: { fontFamily: semibold, fontSize: 11, lineHeight: 15 },
  label: {
    fontFamily: bold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
};

const LARGE_VARIANTS = ['display', 'displayLight', 'title'];

/**
 * `color` names a palette token and `weight` a font family; use `className` for layout only.
 * `isTabular` aligns the digits of amounts and times.
 */
export function Text({ variant = 'body', color = 'text', weight, isTabular, style, ...props }) {
  const colors = useColors();
  // NativeWind renders an element twice whenever its style changes identity.
  const textStyle = useMemo(
    () => ({
      ...VARIANTS[variant],
      color: colors[color],
      ...(weight && { fontFamily: fontFamilies[weight] }),
      ...(isTabular && { fontVariant: ['tabular-nums'] }),
      ...style,
    }),
    [variant, colors, color, weight, isTabular, style],
  );

  return (
    <NativeText
      maxFontSizeMultiplier={LARGE_VARIANTS.includes(variant) ? 1.3 : 1.8}
      style={textStyle}
      {...props}
    />
  );
}
