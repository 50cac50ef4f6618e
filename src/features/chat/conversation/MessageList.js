import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, View } from 'react-native';

import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Notice } from '../../../components/Notice';
import { useColors } from '../../../theme/useTheme';
import { MessageRow } from './MessageRow';

const FOLLOW_DISTANCE = 120;
const SCROLL_BUTTON_DISTANCE = 500;
const FIXED_ANCHOR = { minIndexForVisible: 0 };
// A new message scrolls into view near the end, and leaves the position alone further up.
const FOLLOWING_ANCHOR = { ...FIXED_ANCHOR, autoscrollToTopThreshold: FOLLOW_DISTANCE };
// The list is inverted, so this starts a short conversation at the top of the screen.
const CONTENT_STYLE = { flexGrow: 1, justifyContent: 'flex-end', paddingTop: 4 };

const getRowKey = (row) => row.message.id;

function OlderPageStatus({ olderPage }) {
  const { t } = useTranslation();
  const colors = useColors();

  if (!olderPage.isError) {
    return <ActivityIndicator color={colors.textMuted} style={{ height: 56 }} />;
  }
  return (
    <Notice
      tone="neutral"
      message={t('chat:history.olderFailed')}
      action={{ label: t('common:actions.retry'), onPress: () => olderPage.mutate() }}
      className="mx-4 my-1.5"
    />
  );
}

function NewerButton({ onPress }) {
  const { t } = useTranslation();
  return (
    <Button
      isSmall
      tone="neutral"
      label={t('chat:history.showNewer')}
      onPress={onPress}
      className="mb-1 mt-3 self-center"
    />
  );
}

/** An inverted FlatList, which keeps the newest row at the composer while the keyboard moves. */
export function MessageList({
  shownRows: rows,
  hasOlder,
  olderPage,
  hasNewer,
  showNewer,
  showLatest,
  highlightedId,
  onShowMenu,
}) {
  const { t } = useTranslation();
  const listRef = useRef(null);
  const [isScrolledUp, setIsScrolledUp] = useState(false);
  const [listKey, setListKey] = useState(0);
  const newestMessage = rows[0].message;
  const sendingId = newestMessage.isLocal ? newestMessage.id : null;

  const scrollToEnd = useCallback(() => listRef.current?.scrollToOffset({ offset: 0 }), []);
  const renderRow = useCallback(
    ({ item }) => (
      <MessageRow
        {...item}
        isHighlighted={item.message.id === highlightedId}
        onShowMenu={onShowMenu}
      />
    ),
    [highlightedId, onShowMenu],
  );

  useEffect(() => {
    if (sendingId) scrollToEnd();
  }, [sendingId, scrollToEnd]);

  // The mounted list would keep its position when the rows that were left out arrive.
  function restartAtLatest() {
    showLatest();
    setIsScrolledUp(false);
    setListKey(listKey + 1);
  }

  return (
    <View className="flex-1">
      <FlatList
        key={listKey}
        ref={listRef}
        testID="message-list"
        inverted
        data={rows}
        keyExtractor={getRowKey}
        renderItem={renderRow}
        ListFooterComponent={hasOlder ? <OlderPageStatus olderPage={olderPage} /> : null}
        ListHeaderComponent={hasNewer ? <NewerButton onPress={showNewer} /> : null}
        onEndReached={() => hasOlder && !olderPage.isPending && olderPage.mutate()}
        onEndReachedThreshold={1}
        onScroll={({ nativeEvent }) =>
          setIsScrolledUp(nativeEvent.contentOffset.y > SCROLL_BUTTON_DISTANCE)
        }
        initialNumToRender={15}
        windowSize={7}
        maintainVisibleContentPosition={hasNewer ? FIXED_ANCHOR : FOLLOWING_ANCHOR}
        contentContainerStyle={CONTENT_STYLE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
      {(isScrolledUp || hasNewer) && (
        <View className="absolute bottom-2 right-4">
          <IconButton
            icon={ChevronDown}
            tone="neutral"
            label={t('chat:history.scrollToLatest')}
            onPress={hasNewer ? restartAtLatest : scrollToEnd}
          />
        </View>
      )}
    </View>
  );
}
