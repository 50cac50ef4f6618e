import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { RefreshControl } from 'react-native';

import { DownloadGate } from './DownloadGate';
import { useListPadding } from './useBottomSpace';
import { useRefreshProps } from './useRefreshProps';

// Otherwise a record that sorts first would be inserted above the viewport, out of sight.
const KEEP_SCROLL_OFFSET = { disabled: true };

function getRecordKey(record) {
  return record.id;
}

/**
 * A virtualized list that syncs when pulled down. `empty` shows after the first download. The list
 * returns to its top when `scrollResetKey`, such as a filter, changes.
 */
export function RecordList({
  header,
  footer,
  empty,
  hasTabBar,
  scrollResetKey,
  onRefresh,
  ...props
}) {
  const listRef = useRef(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      keyExtractor={getRecordKey}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={<DownloadGate>{empty}</DownloadGate>}
      contentContainerStyle={useListPadding(hasTabBar)}
      refreshControl={<RefreshControl {...useRefreshProps(onRefresh)} />}
      maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      {...props}
    />
  );
}
