import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useStore } from 'zustand';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormatters } from '../../settings/hooks';
import { useColors } from '../../theme/useTheme';
import { SeekBar } from './SeekBar';
import { usePlayback } from './usePlayback';

function PlayButton({ status, onPlay, onPause }) {
  const { t } = useTranslation();
  const { onAccent } = useColors();
  const isRunning = status === 'playing' || status === 'loading';

  return (
    <Touchable
      aria-label={isRunning ? t('chat:audio.pause') : t('chat:audio.play')}
      onPress={isRunning ? onPause : onPlay}
      className="h-11 w-11 items-center justify-center rounded-full bg-accent"
    >
      {status === 'loading' ? (
        <ActivityIndicator color={onAccent} />
      ) : (
        <Icon icon={isRunning ? Pause : Play} color="onAccent" fill={onAccent} size={16} />
      )}
    </Touchable>
  );
}

function RateButton({ rate, color, onPress }) {
  const { t } = useTranslation();
  const rateText = `${useFormatters().formatNumber(rate)}×`;

  return (
    <Touchable
      aria-label={t('chat:audio.rate', { rate: rateText })}
      onPress={onPress}
      className="-mx-2 h-11 w-11 items-center justify-center"
    >
      <Text variant="badge" color={color} maxFontSizeMultiplier={1.3}>
        {rateText}
      </Text>
    </Touchable>
  );
}

/**
 * Play, seek and speed for one clip. It holds no native player, and only the playing clip renders
 * again. `trailing` ends the line that shows the time; `isInverse` suits a dark background.
 */
export function AudioControls({ attachmentId, durationSec, waveform, isInverse, trailing }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const playback = usePlayback();
  const clip = useStore(playback.store, (state) => (state.id === attachmentId ? state : null));
  const totalSec = durationSec || clip?.durationSec || 0;
  const hasFailed = clip?.status === 'failed';
  const isSelected = Boolean(clip) && !hasFailed;
  const color = isInverse ? 'onSurfaceInverseMuted' : 'textMuted';
  const shownTimes = [isSelected && clip.positionSec, totalSec > 0 && totalSec]
    .filter((seconds) => seconds !== false)
    .map(formatDuration);

  return (
    <View>
      <View className="flex-row items-center gap-2.5">
        <PlayButton
          status={clip?.status}
          onPlay={() => playback.play(attachmentId)}
          onPause={playback.pause}
        />
        <SeekBar
          positionSec={clip?.positionSec ?? 0}
          durationSec={totalSec}
          waveform={waveform}
          isInverse={isInverse}
          onSeek={(positionSec) => playback.seekTo(attachmentId, positionSec)}
        />
        {isSelected && <RateButton rate={clip.rate} color={color} onPress={playback.cycleRate} />}
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 pl-[54px]">
        <Text variant="badge" weight="medium" color={color} isTabular className="shrink">
          {hasFailed ? t('chat:audio.failed') : shownTimes.join(' / ')}
        </Text>
        {trailing}
      </View>
    </View>
  );
}
