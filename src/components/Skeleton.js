import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { RowGroup } from './Card';

const TITLE_WIDTHS = ['62%', '45%', '74%', '52%', '68%'];

/** Pulsing rows that stand for a list while it loads. */
export function Skeleton({ rowCount = TITLE_WIDTHS.length }) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View accessible aria-label={t('common:loading')} style={pulseStyle}>
      <RowGroup className="mt-2">
        {TITLE_WIDTHS.slice(0, rowCount).map((width) => (
          <View key={width} className="flex-row items-center gap-3 px-4 py-3">
            <View className="h-11 w-11 rounded-full bg-surface-muted" />
            <View className="flex-1 gap-2">
              <View className="h-3.5 rounded-full bg-surface-muted" style={{ width }} />
              <View className="h-2.5 w-1/3 rounded-full bg-surface-muted" />
            </View>
          </View>
        ))}
      </RowGroup>
    </Animated.View>
  );
}
