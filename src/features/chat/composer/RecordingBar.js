import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../settings/hooks';
import { useColors } from '../../../theme/useTheme';
import { Waveform } from '../../audio/Waveform';

const BAR_COUNT = 20;
const SILENCE = Array(BAR_COUNT).fill(0);

function Hint({ icon, children }) {
  return (
    <View className="flex-row items-center justify-center">
      {icon && <Icon icon={icon} color="textMuted" size={16} />}
      <Text variant="caption" color="textMuted" numberOfLines={2} className="shrink">
        {children}
      </Text>
    </View>
  );
}

/** Covers the text field while a voice note is recorded. `store` is that of the voice recorder. */
export function RecordingBar({ store }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { accentText } = useColors();
  const { status, isHeld, durationSec, levels } = useStore(store);
  const isStopped = status === 'stopped';

  return (
    <View className="absolute inset-0 flex-row items-center gap-2 rounded-3xl bg-surface px-4">
      <View className={`h-2.5 w-2.5 ${isStopped ? 'bg-text-muted' : 'rounded-full bg-danger'}`} />
      <Text role="timer" weight="semibold" isTabular>
        {formatDuration(durationSec)}
      </Text>
      <View className="flex-1 pl-1">
        {isHeld && <Hint icon={ChevronLeft}>{t('chat:recording.slideToCancel')}</Hint>}
        {isStopped && <Hint>{t('chat:recording.stopped')}</Hint>}
        {!isHeld && !isStopped && (
          <Waveform
            levels={[...SILENCE, ...levels.slice(-BAR_COUNT)].slice(-BAR_COUNT)}
            filledCount={BAR_COUNT}
            color={accentText}
          />
        )}
      </View>
    </View>
  );
}
