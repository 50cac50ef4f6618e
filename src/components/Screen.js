import { RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useListPadding } from './useBottomSpace';
import { useRefreshProps } from './useRefreshProps';

/** The page of every screen. Its content starts below the status bar. */
export function Screen({ children, testID }) {
  const insets = useSafeAreaInsets();

  return (
    <View testID={testID} className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      {children}
    </View>
  );
}

/** The scrolling body of a screen with a bounded number of rows. Pulling it down syncs. */
export function ScrollContent({ children, hasTabBar = false, onRefresh, ...props }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={useListPadding(hasTabBar)}
      refreshControl={<RefreshControl {...useRefreshProps(onRefresh)} />}
      {...props}
    >
      {children}
    </ScrollView>
  );
}
