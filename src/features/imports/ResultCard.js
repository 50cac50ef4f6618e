import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { IconCircle } from '../../components/IconCircle';
import { Text } from '../../components/Text';
import { useFormatters } from '../../settings/hooks';
import { useColors } from '../../theme/useTheme';

/** The counts of a dry run, or with `isDone` of the import itself. */
export function ResultCard({ result, isDone = false, isUpdating = false }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const colors = useColors();
  const { createdCount, createdContactCount, updatedCount, duplicateCount, errors } = result;
  const badges = [
    { key: 'imports:counts.contacts', count: createdContactCount, tone: 'accent' },
    { key: 'imports:counts.updated', count: updatedCount, tone: 'accent' },
    { key: 'imports:counts.duplicates', count: duplicateCount, tone: 'neutral' },
    { key: 'imports:counts.unusable', count: errors.length - duplicateCount, tone: 'warning' },
  ].filter(({ count }) => count > 0);

  return (
    <Card tone="inverse" className="gap-3" aria-live="polite" aria-busy={isUpdating}>
      <View className="flex-row items-start gap-3 px-1">
        <View className="flex-1">
          <Text variant="display" color="onSurfaceInverse" isTabular>
            {formatNumber(createdCount)}
          </Text>
          <Text color="onSurfaceInverse">
            {t(isDone ? 'imports:counts.added' : 'imports:counts.new', { count: createdCount })}
          </Text>
        </View>
        {isUpdating && <ActivityIndicator color={colors.accent} />}
        {isDone && <IconCircle icon={CircleCheck} tone="accent" />}
      </View>
      {badges.length > 0 && (
        <View className="flex-row flex-wrap gap-2 px-1">
          {badges.map(({ key, count, tone }) => (
            <Badge key={key} tone={tone} label={t(key, { count })} />
          ))}
        </View>
      )}
    </Card>
  );
}
