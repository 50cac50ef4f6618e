import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useFormatters } from '../../settings/hooks';
import { useColors } from '../../theme/useTheme';
import { resampleLevels } from './resampleLevels';
import { Waveform } from './Waveform';

const BAR_PITCH = 5.5;
const STEP_SEC = 5;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

function Track({ fraction, color, trackColor }) {
  const filledWidth = `${fraction * 100}%`;
  return (
    <View pointerEvents="none" className="mx-1.5 justify-center">
      <View className="h-1 rounded-full" style={{ backgroundColor: trackColor }}>
        <View className="h-1 rounded-full" style={{ width: filledWidth, backgroundColor: color }} />
      </View>
      <View
        className="absolute -ml-1.5 h-3 w-3 rounded-full"
        style={{ left: filledWidth, backgroundColor: color }}
      />
    </View>
  );
}

/** Shows the position in a clip, on its `waveform` if it has one. A tap or a drag seeks. */
export function SeekBar({ positionSec, durationSec, waveform, isInverse, onSeek }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const barCount = Math.floor(width / BAR_PITCH);
  const levels = useMemo(
    () => (waveform?.length > 0 ? resampleLevels(waveform, barCount) : null),
    [waveform, barCount],
  );
  const fraction = durationSec > 0 ? Math.min(positionSec / durationSec, 1) : 0;
  const color = isInverse ? colors.accent : colors.accentText;
  const trackColor = isInverse ? colors.onSurfaceInverseMuted : colors.inputOutline;

  const seekWithinClip = (seconds) => onSeek(Math.min(Math.max(seconds, 0), durationSec));
  const seekToTouch = ({ x }) => width > 0 && seekWithinClip((x / width) * durationSec);
  const gesture = Gesture.Race(
    Gesture.Pan().runOnJS(true).activeOffsetX([-6, 6]).failOffsetY([-12, 12]).onUpdate(seekToTouch),
    Gesture.Tap().runOnJS(true).onStart(seekToTouch),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        collapsable={false}
        role="slider"
        aria-label={t('chat:audio.position')}
        aria-valuetext={`${formatDuration(positionSec)} / ${formatDuration(durationSec)}`}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
          seekWithinClip(positionSec + (actionName === 'increment' ? STEP_SEC : -STEP_SEC))
        }
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        className="h-11 flex-1 justify-center"
      >
        {levels ? (
          <Waveform
            levels={levels}
            filledCount={Math.ceil(fraction * barCount)}
            color={color}
            trackColor={trackColor}
          />
        ) : (
          <Track fraction={fraction} color={color} trackColor={trackColor} />
        )}
      </View>
    </GestureDetector>
  );
}
