import { View } from 'react-native';

import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useFormatters } from '../../settings/hooks';

export function CategoryRow({ total, type, currency }) {
  const { formatMoney, formatPercent } = useFormatters();
  const { category, amount, percent } = total;

  return (
    <View accessible className="gap-1.5 px-4 py-3">
      <View className="flex-row items-center gap-3">
        <Text variant="rowTitle" numberOfLines={1} className="flex-1">
          {category}
        </Text>
        <Text weight="bold" isTabular>
          {formatMoney(amount, currency)}
        </Text>
      </View>
      <View className="flex-row items-center gap-2">
        <ProgressBar
          className="flex-1"
          percent={percent}
          label={category}
          color={type === 'income' ? 'success' : 'textMuted'}
        />
        <Text variant="caption" color="textMuted" isTabular className="min-w-10 text-right">
          {formatPercent(percent)}
        </Text>
      </View>
    </View>
  );
}
