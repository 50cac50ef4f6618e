import { useRuntime } from '../sync/RuntimeContext';
import { useColors } from '../theme/useTheme';
import { usePendingAction } from './usePendingAction';

/** The props of a RefreshControl that syncs, and also awaits `onRefresh` when it is given. */
export function useRefreshProps(onRefresh) {
  const { sync } = useRuntime();
  const colors = useColors();
  const [refresh, isRefreshing] = usePendingAction(() => Promise.all([sync.run(), onRefresh?.()]));

  return {
    refreshing: isRefreshing,
    onRefresh: refresh,
    tintColor: colors.accentText,
    colors: [colors.accentText],
    progressBackgroundColor: colors.surface,
  };
}
