import { vars } from 'nativewind';
import { useMemo } from 'react';
import { View } from 'react-native';

import { useColors } from './useTheme';
import { buildCssVariables } from './variables';

/** Gives the color classes below it their values. The root of each modal needs one. */
export function ThemeScope({ children }) {
  const colors = useColors();
  const variables = useMemo(() => vars(buildCssVariables(colors)), [colors]);

  return (
    <View className="flex-1" style={variables}>
      {children}
    </View>
  );
}
