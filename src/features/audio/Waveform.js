import { memo } from 'react';
import { View } from 'react-native';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 26;

/** One bar for each of `levels` (0 to 1). The first `filledCount` have `color`. */
export const Waveform = memo(function Waveform({ levels, filledCount, color, trackColor }) {
  return (
    <View pointerEvents="none" className="flex-row items-center justify-between">
      {levels.map((level, index) => (
        <View
          key={index}
          style={{
            width: 3,
            borderRadius: 2,
            height: MIN_BAR_HEIGHT + level * (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT),
            backgroundColor: index < filledCount ? color : trackColor,
          }}
        />
      ))}
    </View>
  );
});
