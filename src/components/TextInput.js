import { Platform, TextInput as NativeTextInput } from 'react-native';

import { useColors, useIsDarkTheme } from '../theme/useTheme';

/** A text input in the theme's font and colors, with no frame. */
export function TextInput({ className = '', ...props }) {
  const colors = useColors();

  return (
    <NativeTextInput
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.accentText}
      // Colors the cursor on iOS. Android would paint it opaque behind the selected text.
      selectionColor={Platform.select({ ios: colors.accentText })}
      keyboardAppearance={useIsDarkTheme() ? 'dark' : 'light'}
      maxFontSizeMultiplier={1.8}
      className={`min-w-0 font-medium text-[16px] text-text ${className}`}
      {...props}
    />
  );
}
